import type {
  Choku,
  DayFlag,
  Holiday,
  HourRange,
  Mansion,
  Microseason,
  MinorFlag,
  MonthName,
  MoonPhase,
  NineStar,
  Rokuyo,
  SolarTerm,
  Zassetsu,
} from '@/domain/almanac';

import type { AlmanacCategory } from './almanacTerms';
import type { CalendarRules, CycleRules, SelectedDayRules, SkyRules } from './ruleSentences';

export interface GlossaryEntry {
  /** One sentence, shown under the term in a list. */
  summary: string;
  explanation: string;
}

/** The almanac's prose in one language, keyed by the domain's ids. Every text is ruby markup. */
export interface Glossary {
  categories: Record<AlmanacCategory, GlossaryEntry>;
  solarTerms: Record<SolarTerm, string>;
  describeMicroseason: (microseason: Microseason) => string;
  zassetsu: Record<Zassetsu, GlossaryEntry>;
  monthNames: Record<MonthName, string>;
  moonPhases: Record<MoonPhase, string>;
  holidays: Record<Holiday, string>;
  rokuyo: Record<Rokuyo, GlossaryEntry>;
  /** @param goodHours A value of `ROKUYO_GOOD_HOURS`. */
  describeGoodHours: (goodHours: readonly HourRange[]) => string;
  flags: Record<DayFlag | MinorFlag, GlossaryEntry>;
  choku: Record<Choku, GlossaryEntry>;
  mansions: Record<Mansion, GlossaryEntry>;
  nineStars: Record<NineStar, GlossaryEntry>;
  notes: { computedLunarDate: string; projectedHoliday: string };
  rules: CalendarRules & CycleRules & SelectedDayRules & SkyRules;
}
