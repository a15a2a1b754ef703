import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { getVoidPeriods, isMercuryRetrograde, type VoidPeriod } from '@/domain/almanac';
import { getJapanDate, type IsoDate } from '@/domain/time';
import { useDeferredResult } from '@/hooks/useDeferredResult';
import { useRelativeTimeFormat } from '@/hooks/useRelativeTimeFormat';

export interface SkyValue {
  label: string;
  /** `undefined` until it has been computed, after the first paint. */
  text: string | undefined;
  isHighlighted?: boolean;
}

export function useSkyValues(date: IsoDate): { mercury: SkyValue; voidOfCourse: SkyValue } {
  const { t } = useTranslation();
  const formatTime = useRelativeTimeFormat(date);
  const sky = useDeferredResult(
    useCallback(
      () => ({ voidPeriods: getVoidPeriods(date), isRetrograde: isMercuryRetrograde(date) }),
      [date],
    ),
  );

  const formatPeriod = ({ start, end }: VoidPeriod) => {
    // "yesterday 5:47–10:43" would read as a period that ended yesterday.
    const isTodayNamed = getJapanDate(start) !== date && getJapanDate(end) === date;
    const endText = isTodayNamed ? t('today.todayAt', { time: formatTime(end) }) : formatTime(end);
    return `${formatTime(start)}–${endText}`;
  };
  const periods = sky?.voidPeriods.map(formatPeriod);

  return {
    mercury: {
      label: t('today.mercury.label'),
      text: sky && t(sky.isRetrograde ? 'today.mercury.retrograde' : 'today.mercury.direct'),
      isHighlighted: sky?.isRetrograde,
    },
    voidOfCourse: {
      label: t('today.voidOfCourse.label'),
      text: periods && (periods.join(', ') || t('today.voidOfCourse.none')),
    },
  };
}
