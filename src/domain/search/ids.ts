import type { DayFlag, MinorFlag, Rokuyo } from '../almanac';

export const PURPOSES = ['wedding', 'moving', 'business', 'wallet', 'building', 'travel', 'shrine'] as const;
export type Purpose = (typeof PURPOSES)[number];

/**
 * What a search rule can name about a day. `buildingChoku` is one of the 十二直 建 満 平 定 成 開, `doyo` is a
 * doyō day other than its 間日, and `tenchusatsu` is a day of the user's 天中殺.
 */
export type DayMark = Rokuyo | DayFlag | MinorFlag | 'buildingChoku' | 'doyo' | 'tenchusatsu';
