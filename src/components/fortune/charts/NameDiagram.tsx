import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { rateNameTotal, type CountedName, type NameTotal } from '@/domain/fortune';
import { useFortuneColors } from '@/hooks/useFortuneColors';
import { useFortuneTexts } from '@/hooks/useFortuneTexts';
import { SPACING } from '@/theme';

import { ChartCell, gridStyles } from './ChartCell';
import { getNameLayout, type NameRow, type RowSpan } from './getNameLayout';
import { useChartScale } from './useChartScale';

const MIN_WIDTH = 248;
const ROW_HEIGHT = 60;
/** Between two brackets that end on the same row. */
const BRACKET_GAP = 8;

function useTotalTexts({ totals }: CountedName, name: NameTotal) {
  const { terms } = useFortuneTexts();
  return {
    title: terms.nameTotals[name].label,
    total: totals[name],
    rating: name === 'heaven' ? undefined : terms.nameRatings[rateNameTotal(totals[name])],
  };
}

function CharacterRow({ character, strokeCount }: NameRow) {
  const { t } = useTranslation();
  const scale = useChartScale(MIN_WIDTH);
  return (
    <View style={[styles.characterRow, { height: ROW_HEIGHT * scale }]}>
      <AppText
        variant={character === null ? 'small' : 'headline'}
        color={character === null ? 'textMuted' : 'text'}
        maxScale={scale}
      >
        {character ?? t('fortune.chart.addedStroke')}
      </AppText>
      <AppText
        aria-label={t('fortune.chart.strokeCount', { total: strokeCount })}
        variant="caption"
        color="textMuted"
        maxScale={scale}
      >
        {strokeCount}
      </AppText>
    </View>
  );
}

interface TotalBracketProps {
  chart: CountedName;
  name: NameTotal;
  span: RowSpan;
  side: 'left' | 'right';
}

function TotalBracket({ chart, name, span: { firstIndex, lastIndex }, side }: TotalBracketProps) {
  const colors = useFortuneColors();
  const { title, total, rating } = useTotalTexts(chart, name);
  const scale = useChartScale(MIN_WIDTH);
  const rowHeight = ROW_HEIGHT * scale;
  const isLeft = side === 'left';
  const textProps = { align: isLeft ? 'right' : 'left', maxScale: scale } as const;
  const bounds = {
    top: (firstIndex + 0.5) * rowHeight + BRACKET_GAP / 2,
    height: (lastIndex - firstIndex) * rowHeight - BRACKET_GAP,
  };

  return (
    <View style={[styles.total, bounds, isLeft && styles.leftTotal]}>
      <View style={[styles.bracket, isLeft && styles.leftBracket, { borderColor: colors.fortune }]} />
      <View accessible style={gridStyles.equalShare}>
        <AppText {...textProps} variant="caption" color={colors.fortune}>
          {title}{' '}
          <AppText variant="term" maxScale={scale}>
            {total}
          </AppText>
        </AppText>
        {rating !== undefined && (
          <AppText {...textProps} variant="small" color="textMuted">
            {rating}
          </AppText>
        )}
      </View>
    </View>
  );
}

/** The name from top to bottom, with a bracket beside the characters of each total. */
export function NameDiagram({ chart }: { chart: CountedName }) {
  const { rows, spans } = getNameLayout(chart);
  const scale = useChartScale(MIN_WIDTH);
  const whole = useTotalTexts(chart, 'whole');
  return (
    <>
      <View style={gridStyles.row}>
        <View style={gridStyles.equalShare}>
          <TotalBracket chart={chart} name="outer" span={spans.outer} side="left" />
        </View>
        <View>
          {rows.map((row, index) => (
            <CharacterRow key={index} {...row} />
          ))}
        </View>
        <View style={gridStyles.equalShare}>
          {(['heaven', 'person', 'earth'] as const).map((name) => (
            <TotalBracket key={name} chart={chart} name={name} span={spans[name]} side="right" />
          ))}
        </View>
      </View>
      <View style={gridStyles.row}>
        <ChartCell
          heading={whole.title}
          value={String(whole.total)}
          caption={whole.rating}
          variant="title"
          scale={scale}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  characterRow: {
    paddingHorizontal: 2,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 4,
  },
  total: {
    position: 'absolute',
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.tight,
  },
  leftTotal: { flexDirection: 'row-reverse' },
  bracket: {
    alignSelf: 'stretch',
    width: 10,
    borderWidth: 1.5,
    borderLeftWidth: 0,
    borderTopRightRadius: 6,
    borderBottomRightRadius: 6,
  },
  leftBracket: { transform: [{ scaleX: -1 }] },
});
