import type { NineStar } from '@/domain/almanac';
import { getBranch } from '@/domain/sexagenary';
import type { CycleRules } from '@/types/ruleSentences';

import { almanacTerms as terms } from '../almanacTerms';
import {
  formatBranches,
  formatDate,
  formatMonthDay,
  formatPillar,
  formatSolarMonth,
  joinItems,
} from './phrases';

function formatStar(star: NineStar): string {
  return terms.nineStars[star].ruby;
}

function describeDayStarStep(star: NineStar, previousStar: NineStar | null): string {
  if (previousStar === null) return `この日は${formatStar(star)}です。`;
  if (previousStar === star) return `この日は折り返しにあたり、前日と同じ${formatStar(star)}です。`;
  return `前日は${formatStar(previousStar)}で、この日は${formatStar(star)}です。`;
}

export const cycleRules: CycleRules = {
  describeYearPillar: (pillar, risshunDate) =>
    `この日は${formatDate(risshunDate)}の{立春|りっしゅん}から始まる年に含まれるので、${formatPillar(pillar)}です。`,

  describeMonthPillar: ({ yearPillar, monthPillar }, month) =>
    `${formatSolarMonth(month)}は、${formatPillar(yearPillar)}の年の${month.solarMonth}番目の月で、${formatPillar(monthPillar)}です。`,

  describeDayPillar: (pillar, ordinal, cycleStartDate) =>
    `{甲子|きのえね}の日（${formatMonthDay(cycleStartDate)}）から数えて${ordinal}日目なので、${formatPillar(pillar)}です。`,

  describeHourPillar: ({ pillar, startHour, endHour }, dayPillar, firstHourPillar) =>
    `${formatPillar(dayPillar)}の日は${formatPillar(firstHourPillar)}の刻から始まり、二時間ごとに次へ進みます。` +
    `${startHour > endHour ? '前日の' : ''}${startHour}時から${endHour}時までは${formatPillar(pillar)}です。`,

  describeChoku: (choku, ordinal, month, { monthPillar, dayPillar }) =>
    `${formatSolarMonth(month)}では、${formatBranches([getBranch(monthPillar)])}の日を1番目の「{建|たつ}」として順に数えます。` +
    `この日は${formatBranches([getBranch(dayPillar)])}の日なので、${ordinal}番目の「${terms.choku[choku].ruby}」です。`,

  describeMansion: (mansion, ordinal) =>
    `「{角|かく}」から一日にひとつずつ進み、二十八日でひと巡りします。この日は${ordinal}番目の「${terms.mansions[mansion].ruby}」です。`,

  describeYearStar: (star, previousStar, risshunDate) =>
    `年の星は毎年ひとつずつ数が減り、一の次は九に戻ります。` +
    `${formatDate(risshunDate)}の{立春|りっしゅん}に、${formatStar(previousStar)}から${formatStar(star)}に替わります。`,

  describeMonthStar: (star, yearStar, firstMonthStar, month) =>
    `${formatStar(yearStar)}の年は、最初の月が${formatStar(firstMonthStar)}で、毎月ひとつずつ数が減ります。` +
    `${formatSolarMonth(month)}は${month.solarMonth}番目なので、${formatStar(star)}です。`,

  describeDayStar: (star, previousStar) =>
    '{冬至|とうじ}に近い{甲子|きのえね}の日からは毎日ひとつずつ数が増え、{夏至|げし}に近い{甲子|きのえね}の日からは減ります（十一年ほどに一度は{甲午|きのえうま}の日に折り返します）。' +
    describeDayStarStep(star, previousStar),

  describeTenchusatsu: (
    { branches, isYear, isMonth, isDay },
    birthPillar,
    { yearPillar, monthPillar, dayPillar },
  ) => {
    const units = [isYear && '年', isMonth && '月', isDay && '日'].filter((unit) => unit !== false);
    return (
      `生まれた日の{干支|かんし}は${formatPillar(birthPillar)}で、それを含む{甲|きのえ}から{癸|みずのと}までの十日には${formatBranches(branches)}がありません。` +
      `この日は${formatPillar(yearPillar)}の年、${formatPillar(monthPillar)}の月、${formatPillar(dayPillar)}の日なので、` +
      (units.length > 0
        ? `${joinItems(units)}が{天中殺|てんちゅうさつ}にあたります。`
        : 'いずれも{天中殺|てんちゅうさつ}にあたりません。')
    );
  },

  describeMissingBirthDate: () =>
    '生まれた日の{干支|かんし}で決まります。設定で生年月日を入力すると表示されます。',
};
