import { useLanguage } from '@/context/LanguageContext';
import { getAlmanacTerms } from '@/locales/almanacTerms';
import type { AlmanacTerms } from '@/types/almanacTerms';

export function useAlmanacTerms(): AlmanacTerms {
  return getAlmanacTerms(useLanguage());
}
