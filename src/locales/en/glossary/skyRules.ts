import { getJapanDate } from '@/domain/time';
import { formatJapanTime } from '@/locales/formats';
import type { SkyRules } from '@/types/ruleSentences';

import { formatDateRange, formatInstant } from './phrases';

export const skyRules: SkyRules = {
  describePrincipalPhase: (phaseDeg, instant) =>
    `At ${formatJapanTime(instant)} on this day, the moon’s longitude is ${phaseDeg === 0 ? 'the same as' : `${phaseDeg}° ahead of`} the sun’s.`,

  describeIntermediatePhase: (phaseDeg) =>
    `At noon on this day, the moon’s longitude is about ${Math.round(phaseDeg)}° ahead of the sun’s.`,

  describeMoonAge: (ageDays, newMoonInstant) =>
    `At noon on this day, ${ageDays.toFixed(1)} days have passed since the new moon at ${formatInstant(newMoonInstant)}.`,

  describeVoidPeriods: (periods) =>
    'The aspects counted are 0°, 60°, 90°, 120° and 180°, to the sun and to the planets from Mercury to Pluto. ' +
    (periods.length === 0
      ? 'The moon is not void of course on this day.'
      : periods
          .map(
            ({ start, end }) =>
              `The moon makes its last aspect at ${formatInstant(start)}, and the period ends as it enters a new sign at ${formatInstant(end)}.`,
          )
          .join(' ')),

  describeMercury: (period) =>
    period === null
      ? 'Seen from the Earth, Mercury’s longitude increases throughout this day, so it is direct.'
      : `Seen from the Earth, Mercury’s longitude decreases ${formatDateRange({ startDate: getJapanDate(period.start), endDate: getJapanDate(period.end) })}. The two days on which it turns count as retrograde.`,

  describeSunEvent: (event, instant) =>
    instant === null
      ? 'The time depends on where you are. Enter your postal code in Settings to see it.'
      : `At your home, the sun’s upper edge ${event === 'sunrise' ? 'rises above' : 'sinks below'} the horizon at ${formatJapanTime(instant)} on this day.`,
};
