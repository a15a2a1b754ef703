import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Polygon } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { PERSONAL_NUMBERS, type LifePathNumber, type PersonalNumbers } from '@/domain/fortune';
import { useFortuneColors } from '@/hooks/useFortuneColors';
import { useFortuneTexts } from '@/hooks/useFortuneTexts';

import { ChartCell, gridStyles } from './ChartCell';
import { useChartScale } from './useChartScale';

const MIN_WIDTH = 210;
const SIZE = 196;
const RADIUS = 92;
const PERIODS = ['year', 'month', 'day'] as const;

/** A nine-pointed star: every second of nine points on the circle, from the top. */
function getStarPoints(): { x: number; y: number }[] {
  return PERSONAL_NUMBERS.map((_, index) => {
    const angleRad = ((2 * index) / PERSONAL_NUMBERS.length) * 2 * Math.PI;
    return { x: RADIUS * Math.sin(angleRad), y: -RADIUS * Math.cos(angleRad) };
  });
}

interface NumberDiagramProps {
  lifePathNumber: LifePathNumber;
  personalNumbers: PersonalNumbers;
}

export function NumberDiagram({ lifePathNumber, personalNumbers }: NumberDiagramProps) {
  const { t } = useTranslation();
  const colors = useFortuneColors();
  const { labels } = useFortuneTexts().inputs;
  const scale = useChartScale(MIN_WIDTH);
  const points = getStarPoints();

  return (
    <>
      <View style={styles.emblem}>
        <Svg
          aria-hidden
          width={SIZE}
          height={SIZE}
          viewBox={`${-SIZE / 2} ${-SIZE / 2} ${SIZE} ${SIZE}`}
          style={StyleSheet.absoluteFill}
        >
          <Circle r={RADIUS} fill="none" stroke={colors.fortuneRaised} strokeWidth={2} />
          <Polygon
            points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
            fill="none"
            stroke={colors.fortune}
          />
          {points.map(({ x, y }, index) => (
            <Circle key={index} cx={x} cy={y} r={3.5} fill={colors.fortune} />
          ))}
        </Svg>
        <AppText variant="display" style={styles.number}>
          {lifePathNumber}
        </AppText>
      </View>
      <AppText variant="term" align="center">
        {labels.lifePathNumber}
      </AppText>
      <View style={gridStyles.row}>
        {PERIODS.map((period) => (
          <ChartCell
            key={period}
            heading={t(`fortune.chart.personalNumbers.${period}`)}
            value={String(personalNumbers[period])}
            variant="title"
            scale={scale}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  emblem: { width: SIZE, height: SIZE, alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  // The font's digits sit below the middle of their line.
  number: { marginBottom: 10 },
});
