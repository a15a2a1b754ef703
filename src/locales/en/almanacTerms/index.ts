import type { AlmanacTerms } from '@/types/almanacTerms';

import { branches, getPillarTerm, stems } from './sexagenary';

export const almanacTerms: AlmanacTerms = { stems, branches, getPillarTerm };
