import type { Pillar } from '../sexagenary';
import type {
  ElementCounts,
  FiveElement,
  LifePathNumber,
  MainStar,
  MajorStar,
  PalaceName,
  PersonalNumber,
  SubordinateStar,
  TransformedStars,
  ZodiacSign,
} from './identifiers';

/** Two signs when the birth time is unknown and the sign changes during the birth date. */
export type BirthSigns = [ZodiacSign] | [ZodiacSign, ZodiacSign];

/** Every value that a writer can receive. None is the birth date, the birth time or the name. */
export interface FortuneValues {
  yearPillar: Pillar;
  monthPillar: Pillar;
  dayPillar: Pillar;
  hourPillar: Pillar;
  elementCounts: ElementCounts;
  centerStar: MainStar;
  northStar: MainStar;
  southStar: MainStar;
  eastStar: MainStar;
  westStar: MainStar;
  youthStar: SubordinateStar;
  middleAgeStar: SubordinateStar;
  oldAgeStar: SubordinateStar;
  /** No, one or two major stars. */
  lifePalaceStars: MajorStar[];
  /** Present for an empty life palace, which borrows the stars of the opposite palace. */
  oppositePalaceStars: MajorStar[];
  bodyPalace: PalaceName;
  transformedStars: TransformedStars;
  sunSigns: BirthSigns;
  moonSigns: BirthSigns;
  lifePathNumber: LifePathNumber;
  personalYear: PersonalNumber;
  personalDay: PersonalNumber;
  personTotal: number;
  earthTotal: number;
  outerTotal: number;
  wholeTotal: number;
  /** 三才: the elements of 天格, 人格 and 地格. */
  nameElements: [FiveElement, FiveElement, FiveElement];
  todayPillar: Pillar;
  todayMoonSign: ZodiacSign;
  /** The birth chart's palace at today's branch. */
  todayPalace: PalaceName;
}

type MethodInputs<
  Method,
  RequiredKey extends keyof FortuneValues,
  OptionalKey extends keyof FortuneValues = never,
> = { method: Method } & Pick<FortuneValues, RequiredKey | 'todayPillar'> &
  Partial<Pick<FortuneValues, OptionalKey>>;

/** The zi wei values that need a birth time. */
type PalaceKey = 'lifePalaceStars' | 'oppositePalaceStars' | 'bodyPalace' | 'todayPalace';
type MainStarKey = 'centerStar' | 'northStar' | 'southStar' | 'eastStar' | 'westStar';
type SubordinateStarKey = 'youthStar' | 'middleAgeStar' | 'oldAgeStar';
type NameKey = 'wholeTotal' | 'personTotal' | 'earthTotal' | 'outerTotal' | 'nameElements';

export interface FortuneInputsByMethod {
  combined: MethodInputs<
    'combined',
    'dayPillar' | 'centerStar' | 'eastStar' | 'westStar' | 'elementCounts' | 'transformedStars',
    PalaceKey
  >;
  sun: MethodInputs<'sun', 'sunSigns' | 'todayMoonSign'>;
  moon: MethodInputs<'moon', 'moonSigns' | 'todayMoonSign'>;
  fourPillars: MethodInputs<
    'fourPillars',
    'dayPillar' | 'yearPillar' | 'monthPillar' | 'elementCounts',
    'hourPillar'
  >;
  numerology: MethodInputs<'numerology', 'lifePathNumber' | 'personalYear' | 'personalDay'>;
  sanmeigaku: MethodInputs<'sanmeigaku', 'dayPillar' | MainStarKey | SubordinateStarKey>;
  nameAnalysis: MethodInputs<'nameAnalysis', NameKey>;
  ziwei: MethodInputs<'ziwei', 'transformedStars', PalaceKey>;
}

export type FortuneInputs = FortuneInputsByMethod[keyof FortuneInputsByMethod];
