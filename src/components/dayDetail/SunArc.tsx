import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { useTheme } from '@/context/ThemeContext';
import type { SunTimes } from '@/domain/almanac';
import { MS_PER_MINUTE } from '@/domain/time';
import { useAlmanacTerms } from '@/hooks/useAlmanacTerms';
import { formatJapanTime } from '@/locales/formats';
import { SIZES } from '@/theme';

import { TermButton } from './TermButton';

const WIDTH = 220;
const HEIGHT = 84;
const HORIZON_Y = HEIGHT - 1;
const SUN_RADIUS = 9;
/** The daylight that fills the drawing; the longest day in Japan is a little shorter. */
const FULL_SCALE_MINUTES = 16 * 60;
const MAX_TEXT_SCALE = 1.3;

/** The Sun's path, which grows with the length of the day, above its rising and setting times. */
export function SunArc(sunTimes: SunTimes) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { categories } = useAlmanacTerms();

  // Each time is rounded first, so that the length is the difference of the two times shown.
  const daylightMinutes =
    Math.round(sunTimes.sunset.getTime() / MS_PER_MINUTE) -
    Math.round(sunTimes.sunrise.getTime() / MS_PER_MINUTE);
  const scale = Math.min(1, daylightMinutes / FULL_SCALE_MINUTES);
  const arcWidth = WIDTH * scale;
  const arcHeight = (HORIZON_Y - SUN_RADIUS) * scale;

  return (
    <View style={styles.container}>
      <Svg
        aria-hidden
        width="100%"
        height={HEIGHT}
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
        preserveAspectRatio="xMidYMax"
      >
        <Path
          d={`M ${(WIDTH - arcWidth) / 2} ${HORIZON_Y} q ${arcWidth / 2} ${-2 * arcHeight} ${arcWidth} 0`}
          fill="none"
          stroke={colors.sun}
          strokeWidth={2}
          strokeDasharray="0.1 6"
          strokeLinecap="round"
        />
        <Line x2={WIDTH} y1={HORIZON_Y} y2={HORIZON_Y} stroke={colors.surfaceRaised} strokeWidth={2} />
        <Circle cx={WIDTH / 2} cy={HORIZON_Y - arcHeight} r={SUN_RADIUS} fill={colors.sun} />
      </Svg>
      <View style={styles.times}>
        {(['sunrise', 'sunset'] as const).map((kind) => (
          <TermButton
            key={kind}
            topic={{ kind, instant: sunTimes[kind] }}
            labelParts={[categories[kind].label, formatJapanTime(sunTimes[kind])]}
            style={styles.time}
          >
            <AppText variant="bodyBold" maxScale={MAX_TEXT_SCALE}>
              {formatJapanTime(sunTimes[kind])}
            </AppText>
            <AppText variant="small" color="textMuted" maxScale={MAX_TEXT_SCALE}>
              {categories[kind].label}
            </AppText>
          </TermButton>
        ))}
      </View>
      <AppText variant="small" color="textMuted" align="center" maxScale={1} style={styles.daylight}>
        {t('dayDetail.sky.daylight', {
          hours: Math.floor(daylightMinutes / 60),
          minutes: daylightMinutes % 60,
        })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, maxWidth: WIDTH },
  times: { flexDirection: 'row', justifyContent: 'space-between' },
  time: {
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  daylight: { position: 'absolute', left: 0, right: 0, top: HORIZON_Y - 19 },
});
