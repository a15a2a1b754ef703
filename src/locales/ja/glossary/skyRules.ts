import { getJapanDate } from '@/domain/time';
import { formatJapanTime } from '@/locales/formats';
import type { SkyRules } from '@/types/ruleSentences';

import { formatInstant, formatMonthDay } from './phrases';

export const skyRules: SkyRules = {
  describePrincipalPhase: (phaseDeg, instant) =>
    `この日の${formatJapanTime(instant)}に、月と太陽の{黄経|こうけい}の差が${phaseDeg}度になります。`,

  describeIntermediatePhase: (phaseDeg) =>
    `この日の正午、月と太陽の{黄経|こうけい}の差は約${Math.round(phaseDeg)}度です。`,

  describeMoonAge: (ageDays, newMoonInstant) =>
    `${formatInstant(newMoonInstant)}の新月から、この日の正午で${ageDays.toFixed(1)}日になります。`,

  describeVoidPeriods: (periods) =>
    '太陽と、水星から{冥王星|めいおうせい}までの天体に対する、0度、60度、90度、120度、180度の角度を調べています。' +
    (periods.length === 0
      ? 'この日にかかるボイドはありません。'
      : periods
          .map(
            ({ start, end }) =>
              `月は${formatInstant(start)}に最後の角度をとり、${formatInstant(end)}にボイドを終えて次の星座に入ります。`,
          )
          .join('')),

  describeMercury: (period) =>
    period === null
      ? 'この日は、地球から見た水星の{黄経|こうけい}が増え続けるので、{順行|じゅんこう}です。'
      : `地球から見た水星の{黄経|こうけい}が、${formatMonthDay(getJapanDate(period.start))}から${formatMonthDay(getJapanDate(period.end))}まで減り続けます。向きが変わる両日も{逆行|ぎゃっこう}に含めます。`,

  describeSunEvent: (event, instant) =>
    instant === null
      ? '場所によって時刻が変わります。設定で郵便番号を入力すると表示されます。'
      : `自宅の位置では、この日の${formatJapanTime(instant)}に太陽の上の端が地平線${event === 'sunrise' ? 'に現れます' : 'に隠れます'}。`,
};
