import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { getVoidPeriods, type VoidPeriod } from '@/domain/almanac';
import { getJapanDate, type IsoDate } from '@/domain/time';
import { useDeferredResult } from '@/hooks/useDeferredResult';
import { useFormats } from '@/hooks/useFormats';
import { formatJapanTime } from '@/locales/formats';

import { ValueRow } from './ValueRow';

export function VoidRow({ date }: { date: IsoDate }) {
  const { t } = useTranslation();
  const { formatShortMonthDay } = useFormats();
  const periods = useDeferredResult(useCallback(() => getVoidPeriods(date), [date]));

  if (periods === undefined) {
    return <ValueRow topic={null} category="voidOfCourse" value={t('dayDetail.sky.computing')} />;
  }

  const formatInstant = (instant: Date) => {
    const instantDate = getJapanDate(instant);
    const time = formatJapanTime(instant);
    return instantDate === date ? time : `${formatShortMonthDay(instantDate)} ${time}`;
  };
  const formatPeriod = ({ start, end }: VoidPeriod) =>
    t('dayDetail.range', { start: formatInstant(start), end: formatInstant(end) });

  return (
    <ValueRow
      topic={{ kind: 'voidOfCourse', periods }}
      category="voidOfCourse"
      value={periods.length === 0 ? t('dayDetail.sky.noVoid') : periods.map(formatPeriod).join('\n')}
    />
  );
}
