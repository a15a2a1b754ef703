import type { Branch, Pillar, Stem } from '@/domain/sexagenary';

import type { Term } from './term';

/** The names of the almanac's values in one language, keyed by the domain's ids. */
export interface AlmanacTerms {
  stems: Record<Stem, Term>;
  branches: Record<Branch, Term>;
  getPillarTerm: (pillar: Pillar) => Term;
}
