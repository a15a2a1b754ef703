import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { StyledSector } from '@/components/map/types';
import { useTheme } from '@/context/ThemeContext';
import { getCyclicItem } from '@/domain/cycle';
import { getSector, type DirectionSystem } from '@/domain/direction';
import { getShortPointName } from '@/locales/getShortPointName';
import { SECTOR_COLORS } from '@/theme';

/** The selected sectors, coloured in the order of selection, so that adding one recolours none. */
export function useStyledSectors(
  system: DirectionSystem,
  directionIndexes: readonly number[],
): StyledSector[] {
  const { t } = useTranslation();
  const { scheme } = useTheme();

  return useMemo(
    () =>
      directionIndexes.map((directionIndex, selectionIndex) => ({
        ...getSector(system, directionIndex),
        color: getCyclicItem(SECTOR_COLORS[scheme], selectionIndex),
        name: getShortPointName(t, system, directionIndex),
      })),
    [system, directionIndexes, scheme, t],
  );
}
