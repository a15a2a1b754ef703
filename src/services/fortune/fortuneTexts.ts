import type { FortuneTexts } from '@/types/fortuneTexts';
import type { Language } from '@/types/language';

/** Evaluates one language's terms and templates on first use. */
export function getFortuneTexts(language: Language): FortuneTexts {
  const localeModule: { fortuneTexts: FortuneTexts } =
    language === 'ja' ? require('@/locales/ja/fortuneTexts') : require('@/locales/en/fortuneTexts');
  return localeModule.fortuneTexts;
}
