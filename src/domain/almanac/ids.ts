/** From risshun (315°), every 15° of solar longitude. Even indexes are sectional terms, odd ones principal. */
// prettier-ignore
export const SOLAR_TERMS = [
  'risshun', 'usui', 'keichitsu', 'shunbun', 'seimei', 'kokuu',
  'rikka', 'shoman', 'boshu', 'geshi', 'shousho', 'taisho',
  'risshu', 'shosho', 'hakuro', 'shubun', 'kanro', 'soko',
  'ritto', 'shosetsu', 'taisetsu', 'toji', 'shokan', 'daikan',
] as const;
export type SolarTerm = (typeof SOLAR_TERMS)[number];

export const MICROSEASON_COUNT = 72;
/** 0 (東風解凍, from risshun) to 71. The solar term at index `n` holds microseasons `3n` to `3n + 2`. */
export type Microseason = number;

/** Each season has three solar months, from risshun, and ends with its doyō. */
export const SEASONS = ['spring', 'summer', 'autumn', 'winter'] as const;
export type Season = (typeof SEASONS)[number];

/** In the order of (lunar month + lunar day) mod 6. */
export const ROKUYO = ['taian', 'shakko', 'sensho', 'tomobiki', 'senbu', 'butsumetsu'] as const;
export type Rokuyo = (typeof ROKUYO)[number];

const LUCKY_DAY_FLAGS = ['tenshanichi', 'ichiryu', 'tigerDay', 'snakeDay'] as const;
export const UNLUCKY_DAY_FLAGS = ['fujoju', 'sanrinbo'] as const;
/** The selected days (選日) that a month cell shows. */
export const DAY_FLAGS = [...LUCKY_DAY_FLAGS, ...UNLUCKY_DAY_FLAGS] as const;
export type DayFlag = (typeof DAY_FLAGS)[number];

/** 己巳の日, 甲子の日, 鬼宿日, 大明日, 天恩日, 母倉日, 神吉日. */
// prettier-ignore
const LUCKY_MINOR_FLAGS = [
  'tsuchinotoMi', 'kinoeNe', 'kishuku', 'daimyo', 'tenon', 'boso', 'kamiyoshi',
] as const;
/** 受死日, 十死日. */
const UNLUCKY_MINOR_FLAGS = ['jushi', 'jisshi'] as const;
/** The further selected days of a printed almanac, which month cells leave out. */
export const MINOR_FLAGS = [...LUCKY_MINOR_FLAGS, ...UNLUCKY_MINOR_FLAGS] as const;
export type MinorFlag = (typeof MINOR_FLAGS)[number];

/** The traditional names of months 1 to 12. */
// prettier-ignore
export const MONTH_NAMES = [
  'mutsuki', 'kisaragi', 'yayoi', 'uzuki', 'satsuki', 'minazuki',
  'fumizuki', 'hazuki', 'nagatsuki', 'kannazuki', 'shimotsuki', 'shiwasu',
] as const;
export type MonthName = (typeof MONTH_NAMES)[number];

export const ERAS = ['meiji', 'taisho', 'showa', 'heisei', 'reiwa'] as const;
export type Era = (typeof ERAS)[number];

export type Holiday =
  | 'newYearsDay' // 元日
  | 'comingOfAgeDay' // 成人の日
  | 'foundationDay' // 建国記念の日
  | 'emperorsBirthday' // 天皇誕生日
  | 'vernalEquinoxDay' // 春分の日
  | 'showaDay' // 昭和の日
  | 'constitutionDay' // 憲法記念日
  | 'greeneryDay' // みどりの日
  | 'childrensDay' // こどもの日
  | 'marineDay' // 海の日
  | 'mountainDay' // 山の日
  | 'respectForTheAgedDay' // 敬老の日
  | 'autumnalEquinoxDay' // 秋分の日
  | 'healthAndSportsDay' // 体育の日, until 2019
  | 'sportsDay' // スポーツの日
  | 'cultureDay' // 文化の日
  | 'labourThanksgivingDay' // 勤労感謝の日
  | 'substituteHoliday' // 振替休日
  | 'citizensHoliday' // 国民の休日
  | 'akihitoWedding' // 皇太子明仁親王の結婚の儀, 1959
  | 'showaFuneral' // 昭和天皇の大喪の礼, 1989
  | 'enthronementCeremony' // 即位礼正殿の儀, 1990 and 2019
  | 'naruhitoWedding' // 皇太子徳仁親王の結婚の儀, 1993
  | 'accessionDay'; // 即位の日, 2019

/** 雑節, in date order. The four doyō are `DoyoPeriod`s. */
// prettier-ignore
export const ZASSETSU = [
  'setsubun', 'springHigan', 'hachijuhachiya', 'nyubai', 'hangesho', 'nihyakutoka', 'autumnHigan',
] as const;
export type Zassetsu = (typeof ZASSETSU)[number];

/** 十二直, in the order of (day branch − month branch) mod 12. */
export const CHOKU = ['建', '除', '満', '平', '定', '執', '破', '危', '成', '納', '開', '閉'] as const;
export type Choku = (typeof CHOKU)[number];

/** 二十八宿. */
// prettier-ignore
export const MANSIONS = [
  '角', '亢', '氐', '房', '心', '尾', '箕', '斗', '牛', '女', '虚', '危', '室', '壁',
  '奎', '婁', '胃', '昴', '畢', '觜', '参', '井', '鬼', '柳', '星', '張', '翼', '軫',
] as const;
export type Mansion = (typeof MANSIONS)[number];

/** 九星: 1 is 一白水星 and 9 is 九紫火星. */
export const NINE_STARS = [1, 2, 3, 4, 5, 6, 7, 8, 9] as const;
export type NineStar = (typeof NINE_STARS)[number];

/** A principal phase names only the date that holds its instant; the other four name the dates between. */
// prettier-ignore
export const MOON_PHASES = [
  'newMoon', 'waxingCrescent', 'firstQuarter', 'waxingGibbous',
  'fullMoon', 'waningGibbous', 'lastQuarter', 'waningCrescent',
] as const;
export type MoonPhase = (typeof MOON_PHASES)[number];
