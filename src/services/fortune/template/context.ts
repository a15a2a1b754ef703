import { getAlmanacTerms } from '@/locales/almanacTerms';
import type { AlmanacTerms } from '@/types/almanacTerms';
import type { FortuneTexts } from '@/types/fortuneTexts';
import type { Language } from '@/types/language';

import { getFortuneTexts } from '../fortuneTexts';

/** All the text of one language that a template can use. */
export type TemplateContext = FortuneTexts & Pick<AlmanacTerms, 'stems' | 'getPillarTerm'>;

/** Sentences, before they are joined in the language's way. */
export type Paragraph = string[];

export function createTemplateContext(language: Language): TemplateContext {
  const { stems, getPillarTerm } = getAlmanacTerms(language);
  return { ...getFortuneTexts(language), stems, getPillarTerm };
}
