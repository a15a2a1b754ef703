import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { getVoidPeriods } from '@/domain/almanac';
import type { IsoDate } from '@/domain/time';
import { useDeferredResult } from '@/hooks/useDeferredResult';
import { useFormats } from '@/hooks/useFormats';
import { useVoidPeriodFormat } from '@/hooks/useVoidPeriodFormat';

import { ValueRow } from './ValueRow';

export function VoidRow({ date }: { date: IsoDate }) {
  const { t } = useTranslation();
  const { formatShortMonthDay } = useFormats();
  const formatPeriod = useVoidPeriodFormat(date, formatShortMonthDay);
  const periods = useDeferredResult(useCallback(() => getVoidPeriods(date), [date]));

  if (periods === undefined) {
    return <ValueRow topic={null} category="voidOfCourse" value={t('dayDetail.sky.computing')} />;
  }

  return (
    <ValueRow
      topic={{ kind: 'voidOfCourse', periods }}
      category="voidOfCourse"
      value={periods.length === 0 ? t('dayDetail.sky.noVoid') : periods.map(formatPeriod).join('\n')}
    />
  );
}
