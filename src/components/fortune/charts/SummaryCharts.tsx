import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/context/ThemeContext';
import type { FortuneCharts } from '@/domain/fortune';
import { SPACING } from '@/theme';

import { ElementBars } from './ElementBars';
import { SanmeigakuGrid } from './SanmeigakuGrid';
import { useChartScale } from './useChartScale';

const MIN_ROW_WIDTH = 248;

/** The sanmeigaku grid and the element bars: side by side, or stacked when large text needs the width. */
export function SummaryCharts({ charts }: { charts: FortuneCharts }) {
  const { fontScale } = useTheme();
  const isRow = useChartScale(MIN_ROW_WIDTH) >= fontScale;
  return (
    <View style={[styles.charts, isRow && styles.row]}>
      <View style={isRow && styles.grid}>
        <SanmeigakuGrid chart={charts.sanmeigaku} isCompact />
      </View>
      <View style={isRow && styles.bars}>
        <ElementBars counts={charts.fourPillars.elementCounts} isCompact={isRow} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  charts: { gap: SPACING.gap },
  row: { flexDirection: 'row', alignItems: 'flex-end' },
  grid: { flex: 5 },
  bars: { flex: 3 },
});
