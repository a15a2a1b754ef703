import { useWindowDimensions } from 'react-native';

import { useTheme } from '@/context/ThemeContext';
import { SPACING } from '@/theme';

/** From the window's edges to the content of a card. */
const HORIZONTAL_INSETS = 2 * (SPACING.gutter + SPACING.card);

/**
 * The scale of a chart's text and rows: the system's text size, as far as the chart fits the width of a
 * card, and at least 1.
 * @param minWidth The width that the chart's longest texts need at scale 1.
 */
export function useChartScale(minWidth: number): number {
  const { fontScale } = useTheme();
  const cardWidth = useWindowDimensions().width - HORIZONTAL_INSETS;
  return Math.max(1, Math.min(fontScale, cardWidth / minWidth));
}
