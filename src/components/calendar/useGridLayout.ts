import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import { useTheme } from '@/context/ThemeContext';
import { WEEKDAYS } from '@/domain/monthGrid';
import { SIZES, SPACING, TEXT_VARIANTS } from '@/theme';

const ROW_HEIGHT = 78;
const MAX_TEXT_SCALE = 1.35;
const CELL_TEXT_INSET = 3;
/** The widths of the longest texts of either language: "Shakkō", and 天皇誕生日 on its background. */
const ROKUYO_WIDTH_EM = 3.5;
const EVENT_WIDTH_EM = 5.2;

export interface GridLayout {
  pageWidth: number;
  rowHeight: number;
  /** The `maxScale` of each text of a cell, at which it still fits on one line. */
  numeralScale: number;
  rokuyoScale: number;
  eventScale: number;
  /** The text scale at which `small` text that is `widthEm` wide fills a cell. */
  getFittingScale(widthEm: number): number;
}

/** The grid reaches into the gutter, so that a cell is a full touch target on a 320-point screen. */
export function useGridLayout(): GridLayout {
  const { width } = useWindowDimensions();
  const { fontScale } = useTheme();

  return useMemo(() => {
    const pageWidth = Math.max(width - 2 * SPACING.gap, WEEKDAYS.length * SIZES.touchTarget);
    const textWidth = pageWidth / WEEKDAYS.length - CELL_TEXT_INSET;
    const getFittingScale = (widthEm: number) => textWidth / (widthEm * TEXT_VARIANTS.small.fontSize);
    const textScale = Math.min(fontScale, MAX_TEXT_SCALE);
    return {
      pageWidth,
      rowHeight: ROW_HEIGHT * Math.max(textScale, 1),
      numeralScale: textScale,
      rokuyoScale: Math.min(textScale, getFittingScale(ROKUYO_WIDTH_EM)),
      eventScale: Math.min(textScale, getFittingScale(EVENT_WIDTH_EM)),
      getFittingScale,
    };
  }, [width, fontScale]);
}
