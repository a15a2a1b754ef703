import { LANGUAGES } from './language';

export const LANGUAGE_SETTINGS = [...LANGUAGES, 'system'] as const;
export const THEME_SETTINGS = ['dark', 'light', 'system'] as const;

export interface Settings {
  isFuriganaVisible: boolean;
  defaultSectorWidthDeg: 15 | 30;
  defaultRadiusKm: number;
  language: (typeof LANGUAGE_SETTINGS)[number];
  theme: (typeof THEME_SETTINGS)[number];
  /** Whether the first visit to a map has offered to set the exact home point. */
  hasOfferedHomePoint: boolean;
}
