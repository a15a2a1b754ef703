import { getCyclicItem } from '@/domain/cycle';
import { getDateParts } from '@/domain/time';
import type { CalendarRules, ZassetsuBase } from '@/types/ruleSentences';

import { almanacTerms as terms } from '../almanacTerms';
import { formatDate, formatDateRange, formatInstant, formatLunarMonth, formatMonthDay } from './phrases';

const MICROSEASON_ORDINALS = ['{初候|しょこう}', '{次候|じこう}', '{末候|まっこう}'];

const ABSENCE_SENTENCES = {
  era: 'この日は明治より前のため、元号は表示していません。',
  holiday: 'この日は祝日ではありません。',
  zassetsu: 'この日にあたる{雑節|ざっせつ}はありません。',
  doyo: 'この日は{土用|どよう}の期間ではありません。',
  hassen: 'この日は{八専|はっせん}の期間ではありません。',
};

function formatBase({ term, date }: ZassetsuBase): string {
  return `${terms.solarTerms[term].ruby}（${formatMonthDay(date)}）`;
}

export const calendarRules: CalendarRules = {
  describeAbsence: (category) => ABSENCE_SENTENCES[category],

  describeSolarTerm: (term) =>
    `太陽の{黄経|こうけい}が${term.longitudeDeg}度になるのは、${formatInstant(term.instant)}です。` +
    `その日から${formatMonthDay(term.endDate)}までが${terms.solarTerms[term.id].ruby}です。`,

  describeMicroseason: (microseason, term, ordinal) =>
    `${terms.solarTerms[term].ruby}の${getCyclicItem(MICROSEASON_ORDINALS, ordinal - 1)}です。` +
    `太陽の{黄経|こうけい}が${microseason.longitudeDeg}度になる${formatDateRange(microseason)}続きます。`,

  describeLunarDate: (lunarDate, newMoonDate, monthName) =>
    `新月の日（${formatMonthDay(newMoonDate)}）から数えて${lunarDate.lunarDay}日目です。` +
    (lunarDate.isLeapMonth
      ? `{冬至|とうじ}の月から次の{冬至|とうじ}の月までが十三か月あるため、月の番号を決める{中気|ちゅうき}を含まないこの月が${formatLunarMonth(lunarDate)}になります。`
      : `{冬至|とうじ}を含む月を11月として数えると、この月は${formatLunarMonth(lunarDate)}（${terms.monthNames[monthName].ruby}）です。`),

  describeMonthName: (month, monthName) =>
    `今の暦の${month}月に、旧暦${month}月の呼び名の${terms.monthNames[monthName].ruby}をあてています。`,

  describeEra: ({ era, year }, eraStartDate, gregorianYear) =>
    `${terms.eras[era].ruby}への改元は${formatDate(eraStartDate)}です。` +
    `${gregorianYear}年のこの日は、${terms.eras[era].ruby}${year === 1 ? '{元年|がんねん}' : `${year}年`}にあたります。`,

  describeZassetsuAtLongitude: (longitudeDeg, instant) =>
    `太陽の{黄経|こうけい}が${longitudeDeg}度になる日です。この年は${formatInstant(instant)}にあたります。`,

  describeZassetsuOnEve: (event, base) =>
    `${formatBase(base)}の前日なので、この年は${formatMonthDay(event.startDate)}です。`,

  describeZassetsuAround: (event, base, sideDayCount) =>
    `${formatBase(base)}とその前後${sideDayCount}日ずつなので、この年は${formatDateRange(event)}です。`,

  describeZassetsuAfter: (event, base, ordinal) =>
    `${formatBase(base)}を1日目として${ordinal}日目なので、この年は${formatMonthDay(event.startDate)}です。`,

  describeFixedHoliday: (date) => `この年は、法令で${formatMonthDay(date)}と定められています。`,

  describeMondayHoliday: (date, nthMonday) =>
    `${getDateParts(date).month}月の第${nthMonday}月曜日と定められていて、この年は${formatMonthDay(date)}です。`,

  describeEquinoxHoliday: (date, longitudeDeg) =>
    `太陽の{黄経|こうけい}が${longitudeDeg}度になる日で、この年は${formatMonthDay(date)}です。`,

  describeSubstituteHoliday: (sundayDate) =>
    `${formatMonthDay(sundayDate)}の祝日が日曜日にあたるため、その後でいちばん近い、祝日でない日が休みになります。`,

  describeCitizensHoliday: (previousDate, nextDate) =>
    `${formatMonthDay(previousDate)}と${formatMonthDay(nextDate)}がどちらも祝日なので、その間の日も休みになります。`,
};
