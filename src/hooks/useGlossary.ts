import { useLanguage } from '@/context/LanguageContext';
import { getGlossary } from '@/locales/glossary';
import type { Glossary } from '@/types/glossary';

export function useGlossary(): Glossary {
  return getGlossary(useLanguage());
}
