import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Path, Text } from 'react-native-svg';

import { getTranslucentColor } from '@/components/map/mapStyle';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { useTheme } from '@/context/ThemeContext';
import { getSectors, type DestinationCheck } from '@/domain/direction';
import { formatAngle, formatDistance } from '@/locales/mapFormats';
import { FONTS, SPACING } from '@/theme';

import { getDialOffset, getDialViewBox, getSectorPath } from './dialGeometry';

const DIAL_SIZE = 124;
const FACE_RADIUS = 47;

/** The bearing and distance, beside a needle on the nine-star sectors. */
export function BearingCard({ check }: { check: DestinationCheck }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const needleTip = getDialOffset(check.bearingDeg, FACE_RADIUS);

  return (
    <Card style={styles.card}>
      <Svg aria-hidden width={DIAL_SIZE} height={DIAL_SIZE} viewBox={getDialViewBox(DIAL_SIZE)}>
        <Circle r={FACE_RADIUS} fill={colors.background} />
        {getSectors('nineStar').map((sector, index) => (
          <Path
            key={sector.centerDeg}
            d={getSectorPath(sector, FACE_RADIUS)}
            fill={
              index === check.positions.nineStar.directionIndex ? getTranslucentColor(colors.accent) : 'none'
            }
            stroke={colors.surfaceRaised}
          />
        ))}
        <Text
          y={-FACE_RADIUS - 6}
          fill={colors.textMuted}
          fontFamily={FONTS.sansBold}
          fontSize={10}
          textAnchor="middle"
        >
          {t('map.directions.compassLabels.north')}
        </Text>
        <Line x2={needleTip.x} y2={needleTip.y} stroke={colors.accent} strokeWidth={2} />
        <Circle cx={needleTip.x} cy={needleTip.y} r={5} fill={colors.accent} />
        <Circle r={5} fill={colors.text} />
      </Svg>
      <View style={styles.values}>
        <AppText variant="caption" color="textMuted">
          {t('map.place.bearing')}
        </AppText>
        <AppText variant="headline" color="accent">
          {formatAngle(check.displayedBearingDeg)}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {t('map.place.distance')}
        </AppText>
        <AppText variant="title">{formatDistance(check.distanceKm)}</AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: SPACING.gap,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    gap: 4,
  },
  values: { flexShrink: 1 },
});
