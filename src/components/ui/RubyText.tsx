import { memo } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from '@/context/ThemeContext';
import { parseRuby, stripRuby, type RubySegment } from '@/locales/ruby';
import { TEXT_VARIANTS, type Color, type TextVariant } from '@/theme';

import { AppText, useFontStyle } from './AppText';
import { splitIntoUnbreakableRuns } from './splitIntoUnbreakableRuns';

interface RubyTextProps {
  /** Ruby markup, such as `{土用|どよう}の{丑|うし}`. Never pass text that the user typed. */
  children: string;
  variant?: TextVariant;
  color?: Color;
  readingColor?: Color;
  align?: 'left' | 'center' | 'right';
  maxScale?: number;
  role?: 'heading';
  /** Gives text without readings the same line pitch, for consecutive paragraphs. */
  hasUniformLinePitch?: boolean;
  style?: StyleProp<ViewStyle>;
}

const JUSTIFY_CONTENT = { left: 'flex-start', center: 'center', right: 'flex-end' } as const;
const LATIN_WIDTH_EM = 0.56;
/** The widest reading that fits a card's row on a 320-point screen. */
const MAX_READING_WIDTH = 210;
/** How far the base text's line box reaches above its glyphs, as a fraction of the leading. */
const LEADING_ABOVE = 0.5;

/**
 * Text with readings above it. A reading takes no part in the baseline, so `alignItems: 'baseline'`
 * levels this with neighbouring text.
 */
export const RubyText = memo(function RubyText({
  children: markup,
  variant = 'body',
  color,
  readingColor = 'textMuted',
  align = 'left',
  maxScale,
  role,
  hasUniformLinePitch,
  style,
}: RubyTextProps) {
  const { isFuriganaVisible } = useTheme();
  const baseFont = useFontStyle(variant, maxScale);
  const segments = parseRuby(markup);
  const readingMaxScale = getReadingMaxScale(segments, maxScale);
  const readingFont = useFontStyle('furigana', readingMaxScale);
  const plainText = stripRuby(markup);
  const textProps = { variant, color, maxScale };
  const leadingAbove = (baseFont.lineHeight - baseFont.fontSize) * LEADING_ABOVE;
  const paddingTop = Math.max(0, readingFont.lineHeight - leadingAbove);

  if (!isFuriganaVisible || plainText === markup) {
    const lineHeight = baseFont.lineHeight + (hasUniformLinePitch && isFuriganaVisible ? paddingTop : 0);
    return (
      <View style={[styles.shrinkable, style]}>
        <AppText {...textProps} align={align} role={role} style={{ lineHeight }}>
          {plainText}
        </AppText>
      </View>
    );
  }

  const isSingleSegment = segments.length === 1;

  const renderSegment = (segment: RubySegment, key: number) => {
    const { text, reading } = segment;
    // A trailing space is not measured on every platform.
    const visibleText = text.replace(/ $/, '\u00A0');
    if (reading === null) {
      return (
        <AppText key={key} {...textProps} style={{ paddingTop }}>
          {visibleText}
        </AppText>
      );
    }
    const readingWidth = getWidthEm(reading) * readingFont.fontSize;
    // As in print, a long reading overhangs a neighbour that has none, by up to half a kana.
    const excessWidth = Math.max(0, readingWidth - text.length * baseFont.fontSize);
    const overhang = Math.min(excessWidth, readingFont.fontSize) / 2;
    const getMargin = (offset: number) =>
      segments[segments.indexOf(segment) + offset]?.reading === null ? -overhang : 0;
    const layout = {
      paddingTop,
      minWidth: readingWidth,
      marginLeft: getMargin(-1),
      marginRight: getMargin(1),
    };
    return (
      <View key={key} style={[styles.segment, layout]}>
        <AppText {...textProps} role={isSingleSegment ? role : undefined}>
          {visibleText}
        </AppText>
        <AppText
          aria-hidden
          variant="furigana"
          color={readingColor}
          maxScale={readingMaxScale}
          align="center"
          numberOfLines={1}
          style={styles.reading}
        >
          {reading}
        </AppText>
      </View>
    );
  };

  return (
    <View style={[styles.shrinkable, style]}>
      <View aria-hidden={!isSingleSegment} style={[styles.lines, { justifyContent: JUSTIFY_CONTENT[align] }]}>
        {splitIntoUnbreakableRuns(segments).map((run, index) =>
          run.length === 1 ? (
            run.map((segment) => renderSegment(segment, index))[0]
          ) : (
            <View key={index} style={styles.run}>
              {run.map(renderSegment)}
            </View>
          ),
        )}
      </View>
      {!isSingleSegment && (
        <AppText variant="furigana" role={role} style={styles.screenReaderText}>
          {plainText}
        </AppText>
      )}
    </View>
  );
});

function getReadingMaxScale(
  segments: RubySegment[],
  maxScale: number = TEXT_VARIANTS.furigana.maxScale,
): number {
  const longestWidthEm = Math.max(0, ...segments.map(({ reading }) => getWidthEm(reading ?? '')));
  return Math.min(maxScale, MAX_READING_WIDTH / (longestWidthEm * TEXT_VARIANTS.furigana.fontSize));
}

function getWidthEm(reading: string): number {
  return reading.length * (/[ぁ-ヿ]/.test(reading) ? 1 : LATIN_WIDTH_EM);
}

const styles = StyleSheet.create({
  shrinkable: { flexShrink: 1 },
  lines: { flexDirection: 'row', flexWrap: 'wrap' },
  run: { flexDirection: 'row' },
  segment: { alignItems: 'center' },
  reading: { position: 'absolute', top: 0, left: -8, right: -8, maxWidth: 999 },
  screenReaderText: { position: 'absolute', inset: 0, overflow: 'hidden', color: 'transparent' },
});
