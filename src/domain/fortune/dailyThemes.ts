import { getCyclicItem } from '../cycle';
import { getPillarIndex, getStem, type Pillar, type Stem } from '../sexagenary';
import {
  ZODIAC_SIGNS,
  type MainStar,
  type PalaceName,
  type PersonalNumber,
  type ZodiacSign,
} from './identifiers';

/** What a day is about, in the order of the twelve astrological houses. */
// prettier-ignore
const DAILY_THEMES = [
  'self', 'resources', 'conversation', 'home', 'play', 'action',
  'partnership', 'study', 'exploration', 'duty', 'friends', 'rest',
] as const;
export type DailyTheme = (typeof DAILY_THEMES)[number];

export interface DailyFocus {
  theme: DailyTheme;
  /** Differs between consecutive occurrences of the theme, and so selects among its texts. */
  variantIndex: number;
}

// prettier-ignore
const MAIN_STAR_THEMES: Record<MainStar, DailyTheme> = {
  貫索: 'self', 石門: 'friends', 鳳閣: 'play', 調舒: 'rest', 禄存: 'partnership',
  司禄: 'resources', 車騎: 'action', 牽牛: 'duty', 龍高: 'exploration', 玉堂: 'study',
};

// prettier-ignore
const PALACE_THEMES: Record<PalaceName, DailyTheme> = {
  命: 'self', 兄弟: 'conversation', 夫妻: 'partnership', 子女: 'play', 財帛: 'resources', 疾厄: 'action',
  遷移: 'exploration', 奴僕: 'friends', 官禄: 'duty', 田宅: 'home', 福徳: 'rest', 父母: 'study',
};

/** The theme of the star that takes 化禄 under each stem: 廉貞 under 甲, 天機 under 乙, and so on. */
// prettier-ignore
const TRANSFORMATION_THEMES: Record<Stem, DailyTheme> = {
  甲: 'duty', 乙: 'study', 丙: 'rest', 丁: 'home', 戊: 'play',
  己: 'resources', 庚: 'friends', 辛: 'conversation', 壬: 'partnership', 癸: 'exploration',
};

// prettier-ignore
const PERSONAL_DAY_THEMES: Record<PersonalNumber, DailyTheme> = {
  1: 'self', 2: 'partnership', 3: 'play', 4: 'action', 5: 'exploration', 6: 'home', 7: 'study', 8: 'duty', 9: 'rest',
};

/** A theme that follows the stem (10 days) or the branch (12) takes one variant per `periodDays`. */
function createFocus(theme: DailyTheme, todayPillar: Pillar, periodDays: number): DailyFocus {
  return { theme, variantIndex: Math.floor(getPillarIndex(todayPillar) / periodDays) };
}

export function getMainStarFocus(todayStar: MainStar, todayPillar: Pillar): DailyFocus {
  return createFocus(MAIN_STAR_THEMES[todayStar], todayPillar, 10);
}

export function getTransformationFocus(todayPillar: Pillar): DailyFocus {
  return createFocus(TRANSFORMATION_THEMES[getStem(todayPillar)], todayPillar, 10);
}

export function getPalaceFocus(todayPalace: PalaceName, todayPillar: Pillar): DailyFocus {
  return createFocus(PALACE_THEMES[todayPalace], todayPillar, 12);
}

export function getPersonalDayFocus(personalDay: PersonalNumber, todayPillar: Pillar): DailyFocus {
  return createFocus(PERSONAL_DAY_THEMES[personalDay], todayPillar, 1);
}

/** The whole-sign house of today's Moon, counted from `firstHouseSign`. */
export function getMoonFocus(
  firstHouseSign: ZodiacSign,
  todayMoonSign: ZodiacSign,
  todayPillar: Pillar,
): DailyFocus {
  const houseIndex = ZODIAC_SIGNS.indexOf(todayMoonSign) - ZODIAC_SIGNS.indexOf(firstHouseSign);
  return createFocus(getCyclicItem(DAILY_THEMES, houseIndex), todayPillar, 1);
}
