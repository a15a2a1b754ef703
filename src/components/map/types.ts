import type { Sector } from '@/domain/direction';
import type { SectorResult } from '@/domain/places';
import type { HexColor } from '@/theme';

export interface StyledSector extends Sector {
  color: HexColor;
  /** Where sectors are named, a result carries its sector's name and colour, and not its category's colour. */
  name?: string;
}

export interface ResultAppearance {
  color: HexColor;
  sectorName?: string;
}

export type GetResultAppearance = (result: SectorResult) => ResultAppearance;
