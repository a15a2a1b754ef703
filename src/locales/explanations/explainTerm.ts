import { assertSupportedDate, type IsoDate } from '@/domain/time';
import type { Language } from '@/types/language';

import { getAlmanacTerms } from '../almanacTerms';
import { getGlossary } from '../glossary';
import {
  explainEra,
  explainLunarDate,
  explainMicroseason,
  explainMonthName,
  explainSolarTerm,
  explainZassetsu,
} from './calendar';
import { createCategoryExplanation } from './createExplanation';
import { explainHoliday } from './holiday';
import { getHolidayNote, getLunarDateNote } from './notes';
import { explainDoyo, explainDoyoMabi, explainHassen, explainHassenMabi } from './periods';
import {
  explainDayPillar,
  explainHourPillar,
  explainMonthPillar,
  explainTenchusatsu,
  explainYearPillar,
} from './pillars';
import {
  explainChoku,
  explainDayStar,
  explainMansion,
  explainMonthStar,
  explainYearStar,
} from './printedAlmanac';
import { explainFlag, explainRokuyo } from './selectedDays';
import { explainMercury, explainMoonAge, explainMoonPhase } from './sky';
import type { DateTopicKind, ExplanationContext, TermExplanation, Topic } from './types';

const DATE_TOPIC_EXPLAINERS: Record<DateTopicKind, (context: ExplanationContext) => TermExplanation> = {
  solarTerm: explainSolarTerm,
  microseason: explainMicroseason,
  zassetsu: explainZassetsu,
  lunarDate: explainLunarDate,
  monthName: explainMonthName,
  era: explainEra,
  rokuyo: explainRokuyo,
  yearPillar: explainYearPillar,
  monthPillar: explainMonthPillar,
  dayPillar: explainDayPillar,
  doyo: explainDoyo,
  doyoMabi: explainDoyoMabi,
  hassen: explainHassen,
  hassenMabi: explainHassenMabi,
  choku: explainChoku,
  mansion: explainMansion,
  yearStar: explainYearStar,
  monthStar: explainMonthStar,
  dayStar: explainDayStar,
  moonPhase: explainMoonPhase,
  moonAge: explainMoonAge,
  mercury: explainMercury,
};

function explainTopic(context: ExplanationContext, topic: Topic): TermExplanation {
  const { rules } = context.glossary;
  switch (topic.kind) {
    case 'flag':
      return explainFlag(context, topic.flag);
    case 'holiday':
      return explainHoliday(context);
    case 'hourPillar':
      return explainHourPillar(context, topic.hourPillar);
    case 'tenchusatsu':
      return explainTenchusatsu(context, topic.birthDate);
    case 'voidOfCourse':
      return createCategoryExplanation(context, topic.kind, rules.describeVoidPeriods(topic.periods));
    case 'sunrise':
    case 'sunset':
      return createCategoryExplanation(
        context,
        topic.kind,
        rules.describeSunEvent(topic.kind, topic.instant),
      );
    default:
      return DATE_TOPIC_EXPLAINERS[topic.kind](context);
  }
}

function getNote(language: Language, topic: Topic, date: IsoDate): string | null {
  if (topic.kind === 'holiday') return getHolidayNote(language, date, topic.today);
  const dependsOnLunarDate =
    topic.kind === 'lunarDate' ||
    topic.kind === 'rokuyo' ||
    (topic.kind === 'flag' && topic.flag === 'fujoju');
  return dependsOnLunarDate ? getLunarDateNote(language, date) : null;
}

/** Explains the value that `topic` has on `date`. Throws a `RangeError` for an unsupported `date`. */
export function explainTerm(language: Language, topic: Topic, date: IsoDate): TermExplanation {
  assertSupportedDate(date);
  const context = { terms: getAlmanacTerms(language), glossary: getGlossary(language), date };
  return { ...explainTopic(context, topic), note: getNote(language, topic, date) };
}
