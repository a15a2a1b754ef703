import type {
  Choku,
  DayFlag,
  Era,
  Holiday,
  LunarDate,
  Mansion,
  Microseason,
  MinorFlag,
  MonthName,
  MoonPhase,
  NineStar,
  Rokuyo,
  Season,
  SolarTerm,
  Zassetsu,
} from '@/domain/almanac';
import type { Branch, Pillar, Stem } from '@/domain/sexagenary';

import type { Term } from './term';

/** A kind of almanac value (六曜), or a value that is its own kind (八専). */
export type AlmanacCategory =
  | 'solarTerm'
  | 'microseason'
  | 'zassetsu'
  | 'lunarDate'
  | 'leapMonth'
  | 'monthName'
  | 'era'
  | 'holiday'
  | 'rokuyo'
  | 'selectedDay'
  | 'pillar'
  | 'yearPillar'
  | 'monthPillar'
  | 'dayPillar'
  | 'hourPillar'
  | 'hassen'
  | 'hassenMabi'
  | 'doyo'
  | 'doyoMabi'
  | 'mabi'
  | 'tenchusatsu'
  | 'choku'
  | 'mansion'
  | 'nineStar'
  | 'yearStar'
  | 'monthStar'
  | 'dayStar'
  | 'moonPhase'
  | 'moonAge'
  | 'voidOfCourse'
  | 'mercuryRetrograde'
  | 'mercuryDirect'
  | 'sunrise'
  | 'sunset';

/** The names of the almanac's values in one language, keyed by the domain's ids. */
export interface AlmanacTerms {
  categories: Record<AlmanacCategory, Term>;
  stems: Record<Stem, Term>;
  branches: Record<Branch, Term>;
  getPillarTerm: (pillar: Pillar) => Term;
  solarTerms: Record<SolarTerm, Term>;
  getMicroseasonTerm: (microseason: Microseason) => Term;
  seasons: Record<Season, Term>;
  doyo: Record<Season, Term>;
  zassetsu: Record<Zassetsu, Term>;
  getLunarDateTerm: (lunarDate: LunarDate) => Term;
  monthNames: Record<MonthName, Term>;
  eras: Record<Era, Term>;
  moonPhases: Record<MoonPhase, Term>;
  holidays: Record<Holiday, Term>;
  /** For month cells: at most 5 Japanese or 9 Latin characters. */
  holidayShortLabels: Record<Holiday, string>;
  rokuyo: Record<Rokuyo, Term>;
  flags: Record<DayFlag | MinorFlag, Term>;
  choku: Record<Choku, Term>;
  mansions: Record<Mansion, Term>;
  nineStars: Record<NineStar, Term>;
}
