import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { getVoidPeriods, isMercuryRetrograde } from '@/domain/almanac';
import type { IsoDate } from '@/domain/time';
import { useDeferredResult } from '@/hooks/useDeferredResult';
import { useRelativeDayFormat } from '@/hooks/useRelativeDayFormat';
import { useVoidPeriodFormat } from '@/hooks/useVoidPeriodFormat';

export interface SkyValue {
  label: string;
  /** `undefined` until it has been computed, after the first paint. */
  text: string | undefined;
  isHighlighted?: boolean;
}

export function useSkyValues(date: IsoDate): { mercury: SkyValue; voidOfCourse: SkyValue } {
  const { t } = useTranslation();
  const formatPeriod = useVoidPeriodFormat(date, useRelativeDayFormat(date));
  const sky = useDeferredResult(
    useCallback(
      () => ({ voidPeriods: getVoidPeriods(date), isRetrograde: isMercuryRetrograde(date) }),
      [date],
    ),
  );
  const periods = sky?.voidPeriods.map(formatPeriod);

  return {
    mercury: {
      label: t('today.mercury.label'),
      text: sky && t(sky.isRetrograde ? 'today.mercury.retrograde' : 'today.mercury.direct'),
      isHighlighted: sky?.isRetrograde,
    },
    voidOfCourse: {
      label: t('today.voidOfCourse.label'),
      text: periods && (periods.join('\n') || t('today.voidOfCourse.none')),
    },
  };
}
