import { useLanguage } from '@/context/LanguageContext';
import { getFortuneTexts } from '@/services/fortune';
import type { FortuneTexts } from '@/types/fortuneTexts';

export function useFortuneTexts(): FortuneTexts {
  return getFortuneTexts(useLanguage());
}
