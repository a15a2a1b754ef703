import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { RubyText } from '@/components/ui/RubyText';
import { useFortuneColors } from '@/hooks/useFortuneColors';
import { RADII, type Color, type TextVariant } from '@/theme';

export const CELL_GAP = 4;

export type CellEmphasis = 'strong' | 'normal' | 'faint';

/** `textMuted` is too faint on `fortuneRaised`, so secondary text there is violet. */
export function useCellColors(): Record<CellEmphasis, Record<'background' | 'primary' | 'secondary', Color>> {
  const { fortune, fortuneRaised, fortuneSurface } = useFortuneColors();
  return {
    strong: { background: fortune, primary: fortuneSurface, secondary: fortuneSurface },
    normal: { background: fortuneRaised, primary: 'text', secondary: fortune },
    faint: { background: fortuneSurface, primary: 'textMuted', secondary: 'textMuted' },
  };
}

interface ChartCellProps {
  /** Ruby markup. */
  value: string;
  /** From `useChartScale`. */
  scale: number;
  heading?: string;
  caption?: string;
  emphasis?: CellEmphasis;
  variant?: TextVariant;
  style?: StyleProp<ViewStyle>;
}

/** One value of a chart. Cells share their row equally. */
export function ChartCell({
  value,
  scale,
  heading,
  caption,
  emphasis = 'normal',
  variant = 'term',
  style,
}: ChartCellProps) {
  const { background, primary, secondary } = useCellColors()[emphasis];
  const renderNote = (text: string | undefined) =>
    text !== undefined && (
      <AppText variant="small" color={secondary} align="center" maxScale={scale}>
        {text}
      </AppText>
    );

  return (
    <View style={[styles.cell, { backgroundColor: background }, style]}>
      {renderNote(heading)}
      <RubyText variant={variant} color={primary} readingColor={secondary} align="center" maxScale={scale}>
        {value}
      </RubyText>
      {renderNote(caption)}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    minHeight: 44,
    paddingVertical: 6,
    borderRadius: RADII.input,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

export const gridStyles = StyleSheet.create({
  column: { gap: CELL_GAP },
  row: { flexDirection: 'row', gap: CELL_GAP },
  equalShare: { flex: 1 },
});
