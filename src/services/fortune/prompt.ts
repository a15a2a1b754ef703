import type { FortuneInputs } from '@/domain/fortune';
import type { Language } from '@/types/language';

import { getFortuneTexts } from './fortuneTexts';
import { DAILY_SECTIONS } from './FortuneWriter';
import { getInputRows } from './inputRows';
import { writeTemplateText } from './templateWriter';

/**
 * The "Inputs used" rows, then their traditional meanings by section, in ruby markup. The meanings are the
 * template's text, so that the model has only to phrase them.
 */
export function createPrompt(inputs: FortuneInputs, language: Language): string {
  const { methods, prompt } = getFortuneTexts(language);
  const meanings = writeTemplateText(inputs, language);
  return [
    `# ${methods[inputs.method].title.label}`,
    `## ${prompt.valuesHeading}`,
    ...getInputRows(inputs, language).map(({ label, value }) => `- ${label}: ${value}`),
    `## ${prompt.meaningsHeading}`,
    ...meanings.nature.map((paragraph) => `- nature: ${paragraph}`),
    ...DAILY_SECTIONS.map((section) => `- ${section}: ${meanings[section]}`),
  ].join('\n');
}
