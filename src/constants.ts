export const URL_SCHEME = 'hiyori';

export const SECTOR_WIDTHS_DEG = [15, 30] as const;
