/** In display order. */
export const FORTUNE_METHODS = [
  'combined',
  'sun',
  'moon',
  'fourPillars',
  'numerology',
  'sanmeigaku',
  'nameAnalysis',
  'ziwei',
] as const;
export type FortuneMethod = (typeof FORTUNE_METHODS)[number];

/** Element `e` generates `e + 1` and controls `e + 2`. */
export const FIVE_ELEMENTS = ['木', '火', '土', '金', '水'] as const;
export type FiveElement = (typeof FIVE_ELEMENTS)[number];
export type ElementCounts = Record<FiveElement, number>;

/** From 0° of tropical longitude, 30° each. */
export const ZODIAC_SIGNS = [
  'aries',
  'taurus',
  'gemini',
  'cancer',
  'leo',
  'virgo',
  'libra',
  'scorpio',
  'sagittarius',
  'capricorn',
  'aquarius',
  'pisces',
] as const;
export type ZodiacSign = (typeof ZODIAC_SIGNS)[number];

/** 十大主星: for each element offset from the day stem, the same and then the opposite polarity. */
export const MAIN_STARS = [
  '貫索',
  '石門',
  '鳳閣',
  '調舒',
  '禄存',
  '司禄',
  '車騎',
  '牽牛',
  '龍高',
  '玉堂',
] as const;
export type MainStar = (typeof MAIN_STARS)[number];

/** 十二大従星, in counting order from the day stem's start branch. */
export const SUBORDINATE_STARS = [
  '天貴',
  '天恍',
  '天南',
  '天禄',
  '天将',
  '天堂',
  '天胡',
  '天極',
  '天庫',
  '天馳',
  '天報',
  '天印',
] as const;
export type SubordinateStar = (typeof SUBORDINATE_STARS)[number];

/** In descending branch order from the life palace. */
export const PALACE_NAMES = [
  '命',
  '兄弟',
  '夫妻',
  '子女',
  '財帛',
  '疾厄',
  '遷移',
  '奴僕',
  '官禄',
  '田宅',
  '福徳',
  '父母',
] as const;
export type PalaceName = (typeof PALACE_NAMES)[number];

export const MAJOR_STARS = [
  '紫微',
  '天機',
  '太陽',
  '武曲',
  '天同',
  '廉貞',
  '天府',
  '太陰',
  '貪狼',
  '巨門',
  '天相',
  '天梁',
  '七殺',
  '破軍',
] as const;
export type MajorStar = (typeof MAJOR_STARS)[number];

export const AUSPICIOUS_STARS = ['左輔', '右弼', '文昌', '文曲', '天魁', '天鉞', '禄存'] as const;
export type AuspiciousStar = (typeof AUSPICIOUS_STARS)[number];

export const MALEFIC_STARS = ['擎羊', '陀羅', '火星', '鈴星', '地空', '地劫'] as const;
export type MaleficStar = (typeof MALEFIC_STARS)[number];

export type ZiweiStar = MajorStar | AuspiciousStar | MaleficStar;

export const TRANSFORMATIONS = ['化禄', '化権', '化科', '化忌'] as const;
export type Transformation = (typeof TRANSFORMATIONS)[number];
export type TransformableStar = MajorStar | '左輔' | '右弼' | '文昌' | '文曲';
export type TransformedStars = Record<Transformation, TransformableStar>;

export const PERSONAL_NUMBERS = [1, 2, 3, 4, 5, 6, 7, 8, 9] as const;
export type PersonalNumber = (typeof PERSONAL_NUMBERS)[number];

export const LIFE_PATH_NUMBERS = [...PERSONAL_NUMBERS, 11, 22, 33] as const;
export type LifePathNumber = (typeof LIFE_PATH_NUMBERS)[number];

/** 天格, 人格, 地格, 外格 and 総格. */
export type NameTotal = 'heaven' | 'person' | 'earth' | 'outer' | 'whole';
export type NameRating = 'favourable' | 'mixed' | 'care';
