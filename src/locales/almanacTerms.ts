import type { AlmanacTerms } from '@/types/almanacTerms';
import type { Language } from '@/types/language';

import { almanacTerms as en } from './en/almanacTerms';
import { almanacTerms as ja } from './ja/almanacTerms';

const ALMANAC_TERMS: Record<Language, AlmanacTerms> = { ja, en };

export function getAlmanacTerms(language: Language): AlmanacTerms {
  return ALMANAC_TERMS[language];
}
