import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import { useTheme } from '@/context/ThemeContext';
import { WEEKDAYS } from '@/domain/monthGrid';
import { SIZES, SPACING, TEXT_VARIANTS } from '@/theme';

const ROW_HEIGHT = 78;
const MAX_TEXT_SCALE = 1.35;
const CELL_TEXT_INSET = 3;
/** The widths of the longest texts of either language: "Shakkō" and 天皇誕生日. */
const ROKUYO_WIDTH_EM = 3.5;
const EVENT_WIDTH_EM = 5;

export interface GridLayout {
  pageWidth: number;
  rowHeight: number;
  /** The `maxScale` of each text of a cell, at which it still fits on one line. */
  numeralScale: number;
  rokuyoScale: number;
  eventScale: number;
}

/** The grid reaches into the gutter, so that a cell is a full touch target on a 320-point screen. */
export function useGridLayout(): GridLayout {
  const { width } = useWindowDimensions();
  const { fontScale } = useTheme();

  return useMemo(() => {
    const pageWidth = Math.max(width - 2 * SPACING.gap, WEEKDAYS.length * SIZES.touchTarget);
    const textWidth = pageWidth / WEEKDAYS.length - CELL_TEXT_INSET;
    const getFittingScale = (widthEm: number) =>
      Math.min(MAX_TEXT_SCALE, textWidth / (widthEm * TEXT_VARIANTS.small.fontSize));
    return {
      pageWidth,
      rowHeight: ROW_HEIGHT * Math.min(Math.max(fontScale, 1), MAX_TEXT_SCALE),
      numeralScale: MAX_TEXT_SCALE,
      rokuyoScale: getFittingScale(ROKUYO_WIDTH_EM),
      eventScale: getFittingScale(EVENT_WIDTH_EM),
    };
  }, [width, fontScale]);
}
