import type { Glossary } from '@/types/glossary';

import { monthNames, moonPhases } from './calendar';
import { calendarRules } from './calendarRules';
import { categories } from './categories';
import { choku } from './choku';
import { cycleRules } from './cycleRules';
import { describeGoodHours } from './goodHours';
import { holidays } from './holidays';
import { mansions } from './mansions';
import { describeMicroseason } from './microseasons';
import { nineStars } from './nineStars';
import { notes } from './notes';
import { solarTerms, zassetsu } from './seasons';
import { selectedDayRules } from './selectedDayRules';
import { flags, rokuyo } from './selectedDays';
import { skyRules } from './skyRules';

export const glossary: Glossary = {
  categories,
  solarTerms,
  describeMicroseason,
  zassetsu,
  monthNames,
  moonPhases,
  holidays,
  rokuyo,
  describeGoodHours,
  flags,
  choku,
  mansions,
  nineStars,
  notes,
  rules: { ...calendarRules, ...cycleRules, ...selectedDayRules, ...skyRules },
};
