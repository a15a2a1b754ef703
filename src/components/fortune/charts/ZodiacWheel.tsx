import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { ZODIAC_SIGNS, type BirthSigns, type ZodiacSign } from '@/domain/fortune';
import { useFortuneColors } from '@/hooks/useFortuneColors';
import { useFortuneTexts } from '@/hooks/useFortuneTexts';
import { SPACING } from '@/theme';

import { GLYPH_SIZE, ZODIAC_GLYPHS } from './zodiacGlyphs';

const SIZE = 232;
const RING_WIDTH = 40;
const RING_RADIUS = (SIZE - RING_WIDTH) / 2;

interface GlyphProps {
  sign: ZodiacSign;
  size: number;
  color: string;
  strokeWidth: number;
}

/** Centred on the origin. */
function Glyph({ sign, size, color, strokeWidth }: GlyphProps) {
  const scale = size / GLYPH_SIZE;
  return (
    <Path
      d={ZODIAC_GLYPHS[sign]}
      transform={`translate(${-size / 2} ${-size / 2}) scale(${scale})`}
      fill="none"
      stroke={color}
      strokeWidth={strokeWidth / scale}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

/** The twelve signs, anticlockwise from Aries on the left, with the birth sign or both candidates marked. */
export function ZodiacWheel({ signs }: { signs: BirthSigns }) {
  const colors = useFortuneColors();
  const { terms, inputs } = useFortuneTexts();
  const centerGlyphSize = signs.length === 1 ? 84 : 52;

  return (
    <View style={styles.chart}>
      <Svg aria-hidden width={SIZE} height={SIZE} viewBox={`${-SIZE / 2} ${-SIZE / 2} ${SIZE} ${SIZE}`}>
        <Circle r={RING_RADIUS} fill="none" stroke={colors.fortuneRaised} strokeWidth={RING_WIDTH} />
        {ZODIAC_SIGNS.map((sign, index) => {
          const angleRad = (index / ZODIAC_SIGNS.length) * 2 * Math.PI;
          const x = -RING_RADIUS * Math.cos(angleRad);
          const y = RING_RADIUS * Math.sin(angleRad);
          const isBirthSign = signs.includes(sign);
          return (
            <G key={sign} transform={`translate(${x.toFixed(1)} ${y.toFixed(1)})`}>
              {isBirthSign && <Circle r={RING_WIDTH / 2} fill={colors.fortune} />}
              <Glyph
                sign={sign}
                size={21}
                color={isBirthSign ? colors.fortuneSurface : colors.fortune}
                strokeWidth={1.5}
              />
            </G>
          );
        })}
        {signs.map((sign, index) => (
          <G
            key={sign}
            transform={`translate(${(index - (signs.length - 1) / 2) * (centerGlyphSize + SPACING.tight)} 0)`}
          >
            <Glyph sign={sign} size={centerGlyphSize} color={colors.fortune} strokeWidth={3.5} />
          </G>
        ))}
      </Svg>
      <AppText variant="title" align="center">
        {inputs.joinAlternatives(signs.map((sign) => terms.signs[sign].label))}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { alignItems: 'center', gap: SPACING.gap },
});
