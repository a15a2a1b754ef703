import { memo } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from '@/context/ThemeContext';
import { parseRuby, stripRuby, type RubySegment } from '@/locales/ruby';
import { INVISIBLE_COLOR, type Color, type TextVariant } from '@/theme';

import { AppText, useFontStyle } from './AppText';
import { getReadingMaxScale, getSegmentLayout, type TextAlign } from './rubyLayout';
import { splitIntoUnbreakableRuns } from './splitIntoUnbreakableRuns';

interface RubyTextProps {
  /** Ruby markup, such as `{土用|どよう}の{丑|うし}`. Never pass text that the user typed. */
  children: string;
  variant?: TextVariant;
  color?: Color;
  readingColor?: Color;
  /** `left` or `right` also sets a wide reading at that edge flush with its base text. */
  align?: TextAlign;
  maxScale?: number;
  role?: 'heading';
  /** Gives text without readings the same line pitch, for consecutive paragraphs. */
  hasUniformLinePitch?: boolean;
  style?: StyleProp<ViewStyle>;
}

const FLEX_ALIGNMENTS = { left: 'flex-start', center: 'center', right: 'flex-end' } as const;

/**
 * Text with readings above it. A reading takes no part in the baseline, so `alignItems: 'baseline'`
 * levels this with neighbouring text.
 */
export const RubyText = memo(function RubyText({
  children: markup,
  variant = 'body',
  color,
  readingColor = 'textMuted',
  align,
  maxScale,
  role,
  hasUniformLinePitch,
  style,
}: RubyTextProps) {
  const { isFuriganaVisible } = useTheme();
  const segments = parseRuby(markup);
  const plainText = stripRuby(markup);
  const readingMaxScale = getReadingMaxScale(segments, maxScale);
  const baseFont = useFontStyle(variant, maxScale);
  const readingFont = useFontStyle('furigana', readingMaxScale);
  const textProps = { variant, color, maxScale };
  const leadingAbove = (baseFont.lineHeight - baseFont.fontSize) / 2;
  const readingHeight = Math.max(0, readingFont.lineHeight - leadingAbove);

  if (!isFuriganaVisible || plainText === markup) {
    const lineHeight = baseFont.lineHeight + (hasUniformLinePitch && isFuriganaVisible ? readingHeight : 0);
    return (
      <View style={[styles.shrinkable, style]}>
        <AppText {...textProps} align={align} role={role} style={{ lineHeight }}>
          {plainText}
        </AppText>
      </View>
    );
  }

  // A screen reader gets a single term as it is drawn, and longer text as one transparent copy.
  const isSingleSegment = segments.length === 1;
  const context = { segments, align, baseFontSize: baseFont.fontSize, readingFontSize: readingFont.fontSize };

  const renderSegment = (segment: RubySegment, key: number) => {
    if (segment.reading === null) {
      // A margin, because a native text's baseline ignores its own padding.
      return (
        <AppText key={key} {...textProps} style={{ marginTop: readingHeight }}>
          {/* A trailing space is not measured on every platform. */}
          {segment.text.replace(/ $/, '\u00A0')}
        </AppText>
      );
    }
    const { align: segmentAlign, ...layout } = getSegmentLayout(segment, context);
    return (
      <View
        key={key}
        style={[layout, { paddingTop: readingHeight, alignItems: FLEX_ALIGNMENTS[segmentAlign] }]}
      >
        <AppText {...textProps} role={isSingleSegment ? role : undefined}>
          {segment.text}
        </AppText>
        <AppText
          aria-hidden
          variant="furigana"
          color={readingColor}
          maxScale={readingMaxScale}
          align={segmentAlign}
          style={[styles.reading, segmentAlign !== 'center' && { [segmentAlign]: 0 }]}
        >
          {segment.reading}
        </AppText>
      </View>
    );
  };

  return (
    <View style={[styles.shrinkable, style]}>
      <View
        aria-hidden={!isSingleSegment}
        style={[styles.lines, { justifyContent: FLEX_ALIGNMENTS[align ?? 'left'] }]}
      >
        {splitIntoUnbreakableRuns(segments).map((run, index) =>
          run.length === 1 ? (
            run.map((segment) => renderSegment(segment, index))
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

const styles = StyleSheet.create({
  shrinkable: { flexShrink: 1 },
  lines: { flexDirection: 'row', flexWrap: 'wrap' },
  run: { flexDirection: 'row' },
  // Wider than the segment, because the width of a reading is only estimated.
  reading: { position: 'absolute', top: 0, left: -16, right: -16 },
  screenReaderText: { position: 'absolute', inset: 0, overflow: 'hidden', color: INVISIBLE_COLOR },
});
