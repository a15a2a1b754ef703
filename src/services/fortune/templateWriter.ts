import type { FortuneInputs, FortuneInputsByMethod } from '@/domain/fortune';
import { getStem } from '@/domain/sexagenary';
import type { Language } from '@/types/language';

import type { FortuneText } from './FortuneWriter';
import { createTemplateContext } from './template/context';
import { describeNature } from './template/nature';
import { describeToday } from './template/today';

/** Deterministic: the same inputs and language give the same text. */
export function writeTemplateText(inputs: FortuneInputs, language: Language): FortuneText {
  const context = createTemplateContext(language);
  const { joinSentences } = context.phrases;
  const { introduction, overall, remarks, work, money, relationships } = describeToday(inputs, context);
  return {
    nature: describeNature(inputs, context).map(joinSentences),
    overall: joinSentences([introduction, overall, ...remarks]),
    work,
    money,
    relationships,
  };
}

/** One line of today's combined reading, for the Today screen. */
export function writeTeaser(inputs: FortuneInputsByMethod['combined'], language: Language): string {
  return describeToday(inputs, createTemplateContext(language)).overall;
}

/** The combined reading in brief: the day stem, the central star and the teaser. */
export function writeSummary(inputs: FortuneInputsByMethod['combined'], language: Language): string {
  const { phrases, pillars, sanmeigaku, stems, terms } = createTemplateContext(language);
  const stem = getStem(inputs.dayPillar);
  const nature = phrases.summarizeNature(
    stems[stem],
    pillars.stems[stem].image,
    terms.mainStars[inputs.centerStar],
    sanmeigaku.mainStars[inputs.centerStar].gift,
  );
  return phrases.joinSentences([nature, writeTeaser(inputs, language)]);
}
