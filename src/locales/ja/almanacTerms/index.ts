import type { AlmanacTerms } from '@/types/almanacTerms';

import { eras, getLunarDateTerm, monthNames, moonPhases } from './calendar';
import { categories } from './categories';
import { choku, mansions, nineStars } from './cycles';
import { holidays, holidayShortLabels } from './holidays';
import { getMicroseasonTerm } from './microseasons';
import { doyo, seasons, solarTerms, zassetsu } from './seasons';
import { flags, rokuyo } from './selectedDays';
import { branches, getPillarTerm, stems } from './sexagenary';

export const almanacTerms: AlmanacTerms = {
  categories,
  stems,
  branches,
  getPillarTerm,
  solarTerms,
  getMicroseasonTerm,
  seasons,
  doyo,
  zassetsu,
  getLunarDateTerm,
  monthNames,
  eras,
  moonPhases,
  holidays,
  holidayShortLabels,
  rokuyo,
  flags,
  choku,
  mansions,
  nineStars,
};
