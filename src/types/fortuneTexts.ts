import type {
  DailyTheme,
  ElementRelation,
  FiveElement,
  FortuneMethod,
  FortuneValues,
  InstinctComparison,
  LifePathNumber,
  MainStar,
  MajorStar,
  NameRating,
  NameTotal,
  PalaceName,
  PersonalNumber,
  SubordinateStar,
  TransformableStar,
  Transformation,
  ZiweiStar,
  ZodiacSign,
} from '@/domain/fortune';
import type { Stem } from '@/domain/sexagenary';

import type { Term } from './term';

export type RatedNameTotal = Exclude<NameTotal, 'heaven'>;
export type StarDirection = 'north' | 'south' | 'east' | 'west';
export type LifeStage = 'youth' | 'middleAge' | 'oldAge';

export interface FortuneTerms {
  elements: Record<FiveElement, Term>;
  signs: Record<ZodiacSign, Term>;
  mainStars: Record<MainStar, Term>;
  /** 通変星: the four-pillars names of the same ten relations. */
  tenGods: Record<MainStar, Term>;
  subordinateStars: Record<SubordinateStar, Term>;
  ziweiStars: Record<ZiweiStar, Term>;
  palaces: Record<PalaceName, Term>;
  bureaus: Record<FiveElement, Term>;
  transformations: Record<Transformation, Term>;
  nameTotals: Record<NameTotal, Term>;
  nameRatings: Record<NameRating, string>;
}

export interface MethodTexts {
  title: Term;
  subtitle: string;
  /** What the method is, and which school's rules Hiyori follows. */
  glossary: string;
}

export interface InputTexts {
  /** `transformedStars` has a row for each transformation, labelled by `formatTransformationLabel`. */
  labels: Record<Exclude<keyof FortuneValues, 'transformedStars'>, string>;
  noMajorStar: string;
  formatTerm(term: Term): string;
  formatElementCount(element: Term, count: number): string;
  formatTransformationLabel(transformation: Term): string;
  formatNameTotal(total: number, rating: string): string;
  joinCounts(counts: string[]): string;
  joinValues(values: string[]): string;
  joinAlternatives(values: string[]): string;
}

type Variants = readonly [string, string, string, string];

/** Each `overall` line also stands alone, as the teaser. */
export interface ThemeTexts {
  name: string;
  overall: Variants;
  work: Variants;
  money: Variants;
  relationships: Variants;
}

/** `image` and `trait` are noun phrases; the rest are whole sentences. */
export interface PillarMeanings {
  stems: Record<Stem, { image: string; trait: string; nature: string }>;
  elements: Record<FiveElement, { strong: string; missing: string }>;
  /** For a day whose stem supplies a missing element, or adds to a strong one. */
  dayStems: Record<Stem, { supply: string; surplus: string }>;
  evenBalance: string;
  completeBalance: string;
}

export interface SanmeigakuMeanings {
  mainStars: Record<MainStar, { gift: string; nature: string }>;
  subordinateStars: Record<SubordinateStar, string>;
  directions: Record<StarDirection, string>;
  lifeStages: Record<LifeStage, string>;
}

export interface ZiweiMeanings {
  majorStars: Record<MajorStar, (star: Term) => string>;
  emptyLifePalace: string;
  starTopics: Record<TransformableStar, string>;
  palaceTopics: Record<PalaceName, string>;
  transformations: Record<Transformation, (star: Term, topic: string) => string>;
}

export interface SignMeanings {
  sun: Record<ZodiacSign, string>;
  moon: Record<ZodiacSign, string>;
}

export interface NumberMeanings {
  lifePaths: Record<LifePathNumber, string>;
  personalYears: Record<PersonalNumber, string>;
}

export interface NameMeanings {
  totals: Record<RatedNameTotal, Record<NameRating, (total: number) => string>>;
  personElements: Record<FiveElement, string>;
  elementRatings: Record<NameRating, string>;
}

export interface CombinedMeanings {
  instincts: Record<FiveElement, string>;
  /** By the relation of two instincts, then by the one that generates or controls the other. */
  pairs: Record<ElementRelation, Record<FiveElement, string>>;
  balanceSupport: Record<InstinctComparison['balanceSupport'], string>;
}

interface PillarTrait {
  pillar: Term;
  trait: string;
}

interface StarInstinct {
  star: Term;
  instinct: string;
}

/** The sentences that introduce the meanings and join them. */
export interface FortunePhrases {
  joinSentences(sentences: string[]): string;
  introduceDayStem(stem: Term, image: string): string;
  describeOuterPillars(year: PillarTrait, month: PillarTrait): string;
  describeHourPillar(hour: PillarTrait): string;
  missingHourPillar: string;
  introduceCenterStar(star: Term): string;
  /** @param sentenceIndex From 0; varies the wording within one paragraph. */
  describeDirections(people: string[], star: Term, gift: string, sentenceIndex: number): string;
  introduceLifeStages(stages: string[], star: Term): string;
  introduceLifePalace(stars: Term[]): string;
  introduceBorrowedStars(stars: Term[]): string;
  describeBodyPalace(palace: Term, topic: string): string;
  missingPalaces: string;
  introduceSign(body: 'sun' | 'moon', sign: Term): string;
  introduceSignChange(body: 'sun' | 'moon', before: Term, after: Term): string;
  introduceSignCandidate(sign: Term): string;
  introduceLifePath(lifePathNumber: LifePathNumber): string;
  introducePersonalYear(personalYear: PersonalNumber): string;
  introduceNameElements(elements: Term[]): string;
  compareStars(relation: ElementRelation, sanmeigaku: StarInstinct, ziwei: StarInstinct): string;
  describeMissingInstinct(element: Term, instinct: string): string;
  summarizeNature(stem: Term, image: string, centerStar: Term, gift: string): string;
  introduceStarDay(pillar: Term, star: Term, theme: string): string;
  introduceNameDay(pillar: Term, theme: string): string;
  introducePalaceDay(pillar: Term, palace: Term, theme: string): string;
  introduceTransformationDay(pillar: Term, star: Term, theme: string): string;
  introduceMoonDay(todaySign: Term, birthSign: Term | null, theme: string): string;
  introducePersonalDay(personalDay: PersonalNumber, theme: string): string;
  addAgreeingPalace(palace: Term): string;
  addDifferingPalace(palace: Term, theme: string): string;
}

export interface PromptTexts {
  instructions: string;
  valuesHeading: string;
  meaningsHeading: string;
}

/** Every string may hold ruby markup. */
export interface FortuneTexts {
  terms: FortuneTerms;
  methods: Record<FortuneMethod, MethodTexts>;
  inputs: InputTexts;
  themes: Record<DailyTheme, ThemeTexts>;
  pillars: PillarMeanings;
  sanmeigaku: SanmeigakuMeanings;
  ziwei: ZiweiMeanings;
  signs: SignMeanings;
  numbers: NumberMeanings;
  names: NameMeanings;
  combined: CombinedMeanings;
  phrases: FortunePhrases;
  prompt: PromptTexts;
}
