import type { Branch, Stem } from '../sexagenary';
import type { FiveElement, TransformedStars } from './identifiers';

/** 五行局. */
export interface Bureau {
  element: FiveElement;
  number: number;
}

export const BUREAUS: readonly Bureau[] = [
  { element: '金', number: 4 },
  { element: '水', number: 2 },
  { element: '火', number: 6 },
  { element: '土', number: 5 },
  { element: '木', number: 3 },
];

export const YEAR_STEM_STAR_BRANCHES: Record<Stem, Record<'禄存' | '天魁' | '天鉞', Branch>> = {
  甲: { 禄存: '寅', 天魁: '丑', 天鉞: '未' },
  乙: { 禄存: '卯', 天魁: '子', 天鉞: '申' },
  丙: { 禄存: '巳', 天魁: '亥', 天鉞: '酉' },
  丁: { 禄存: '午', 天魁: '亥', 天鉞: '酉' },
  戊: { 禄存: '巳', 天魁: '丑', 天鉞: '未' },
  己: { 禄存: '午', 天魁: '子', 天鉞: '申' },
  庚: { 禄存: '申', 天魁: '丑', 天鉞: '未' },
  辛: { 禄存: '酉', 天魁: '午', 天鉞: '寅' },
  壬: { 禄存: '亥', 天魁: '卯', 天鉞: '巳' },
  癸: { 禄存: '子', 天魁: '卯', 天鉞: '巳' },
};

export const TRANSFORMED_STARS: Record<Stem, TransformedStars> = {
  甲: { 化禄: '廉貞', 化権: '破軍', 化科: '武曲', 化忌: '太陽' },
  乙: { 化禄: '天機', 化権: '天梁', 化科: '紫微', 化忌: '太陰' },
  丙: { 化禄: '天同', 化権: '天機', 化科: '文昌', 化忌: '廉貞' },
  丁: { 化禄: '太陰', 化権: '天同', 化科: '天機', 化忌: '巨門' },
  戊: { 化禄: '貪狼', 化権: '太陰', 化科: '右弼', 化忌: '天機' },
  己: { 化禄: '武曲', 化権: '貪狼', 化科: '天梁', 化忌: '文曲' },
  庚: { 化禄: '太陽', 化権: '武曲', 化科: '太陰', 化忌: '天同' },
  辛: { 化禄: '巨門', 化権: '太陽', 化科: '文曲', 化忌: '文昌' },
  壬: { 化禄: '天梁', 化権: '紫微', 化科: '左輔', 化忌: '武曲' },
  癸: { 化禄: '破軍', 化権: '巨門', 化科: '太陰', 化忌: '貪狼' },
};

/** The branches at the 子 hour, by year branch modulo 4: 申子辰, 巳酉丑, 寅午戌, 亥卯未. */
export const HOUR_STAR_START_BRANCHES: readonly Record<'火星' | '鈴星', Branch>[] = [
  { 火星: '寅', 鈴星: '戌' },
  { 火星: '卯', 鈴星: '戌' },
  { 火星: '丑', 鈴星: '卯' },
  { 火星: '酉', 鈴星: '戌' },
];
