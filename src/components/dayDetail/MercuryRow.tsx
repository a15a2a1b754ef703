import { useTranslation } from 'react-i18next';

import { getMercuryRetrogradePeriod } from '@/domain/almanac';
import { getJapanDate, type IsoDate } from '@/domain/time';

import { useDateRangeFormat } from './useDateRangeFormat';
import { ValueRow } from './ValueRow';

export function MercuryRow({ date }: { date: IsoDate }) {
  const { t } = useTranslation();
  const formatDateRange = useDateRangeFormat();
  const period = getMercuryRetrogradePeriod(date);
  const mercury = t('dayDetail.sky.mercury');

  return (
    <ValueRow
      topic={{ kind: 'mercury' }}
      category={{ ruby: mercury, label: mercury }}
      value={t(period ? 'dayDetail.sky.retrograde' : 'dayDetail.sky.direct')}
      detail={
        period
          ? formatDateRange({ startDate: getJapanDate(period.start), endDate: getJapanDate(period.end) })
          : undefined
      }
    />
  );
}
