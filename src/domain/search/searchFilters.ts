export const DAY_TYPES = ['any', 'workdays', 'daysOff'] as const;
export type DayType = (typeof DAY_TYPES)[number];

/** The optional conditions of a search, as the user sets them. */
export interface SearchFilters {
  dayType: DayType;
  /** 0 (Sunday) to 6, ascending. Empty keeps every day. */
  weekdays: readonly number[];
  excludesCautions: boolean;
  excludesTenchusatsu: boolean;
}

export const NO_FILTERS: SearchFilters = {
  dayType: 'any',
  weekdays: [],
  excludesCautions: false,
  excludesTenchusatsu: false,
};

export function hasActiveFilter(filters: SearchFilters): boolean {
  const { dayType, weekdays, excludesCautions, excludesTenchusatsu } = filters;
  return dayType !== 'any' || weekdays.length > 0 || excludesCautions || excludesTenchusatsu;
}
