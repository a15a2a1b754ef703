import type { Glossary } from '@/types/glossary';
import type { Language } from '@/types/language';

const GLOSSARY_LOADERS: Record<Language, () => { glossary: Glossary }> = {
  ja: () => require('@/locales/ja/glossary'),
  en: () => require('@/locales/en/glossary'),
};

/** Evaluates the glossary of `language` on first use, which keeps it out of start-up. */
export function getGlossary(language: Language): Glossary {
  return GLOSSARY_LOADERS[language]().glossary;
}
