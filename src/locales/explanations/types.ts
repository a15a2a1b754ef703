import type { DayFlag, HourPillar, MinorFlag, VoidPeriod } from '@/domain/almanac';
import type { IsoDate } from '@/domain/time';
import type { AlmanacTerms } from '@/types/almanacTerms';
import type { Glossary, GlossaryEntry } from '@/types/glossary';
import type { Term } from '@/types/term';

/** The topics whose value follows from the date alone. */
export const DATE_TOPIC_KINDS = [
  'solarTerm',
  'microseason',
  'zassetsu',
  'lunarDate',
  'monthName',
  'era',
  'rokuyo',
  'yearPillar',
  'monthPillar',
  'dayPillar',
  'doyo',
  'doyoMabi',
  'hassen',
  'hassenMabi',
  'choku',
  'mansion',
  'yearStar',
  'monthStar',
  'dayStar',
  'moonPhase',
  'moonAge',
  'mercury',
] as const;
export type DateTopicKind = (typeof DATE_TOPIC_KINDS)[number];

/** A term that the user can tap. Values that depend on the profile, or are slow to compute, are passed in. */
export type Topic =
  | { kind: DateTopicKind }
  | { kind: 'flag'; flag: DayFlag | MinorFlag }
  | { kind: 'holiday'; today: IsoDate }
  | { kind: 'hourPillar'; hourPillar: HourPillar }
  | { kind: 'tenchusatsu'; birthDate: IsoDate | null }
  | { kind: 'voidOfCourse'; periods: readonly VoidPeriod[] }
  | { kind: 'sunrise' | 'sunset'; instant: Date | null };

/** Every text is ruby markup. */
export interface TermExplanation extends GlossaryEntry {
  /** The day's value (仏滅), or the category itself (月齢) when the value has no name or is absent. */
  term: Term;
  /** The category of `term` (六曜); `null` when `term` is the category. */
  category: Term | null;
  /** The wider system that the value belongs to; `null` when `explanation` already covers it. */
  background: string | null;
  /** Why the value falls on this date, or that it does not. */
  rule: string;
  /** A caveat on the value's certainty. */
  note: string | null;
  /** The hours that custom holds to be good; rokuyō only. */
  goodHours?: string;
}

export interface ExplanationContext {
  terms: AlmanacTerms;
  glossary: Glossary;
  date: IsoDate;
}
