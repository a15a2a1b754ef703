import { useTranslation } from 'react-i18next';

import { useLanguage } from '@/context/LanguageContext';
import type { DateRange } from '@/domain/almanac';
import type { DirectionSystem } from '@/domain/direction';
import { getPointTerm } from '@/locales/directionTerms';
import { getShortPointName } from '@/locales/getShortPointName';

import { useFormats } from './useFormats';

/** More directions than this are counted, not named. */
const MAX_NAMED_DIRECTION_COUNT = 3;

export function useDirectionFormats() {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatList, formatDate, formatMonthDay } = useFormats();

  const formatDirections = (system: DirectionSystem, directionIndexes: readonly number[]) =>
    formatList(directionIndexes.map((index) => getPointTerm(language, system, index).label));

  const formatSystem = (system: DirectionSystem) =>
    system === 'nineStar'
      ? t('map.directions.nineStarSystem')
      : t('map.directions.pointSystem', { pointCount: system });

  return {
    formatSystem,
    formatDirections,
    /** 8方位：南西・北西; 24 points: 5 directions */
    formatSelection: (system: DirectionSystem, directionIndexes: readonly number[]) => {
      const selectedCount = directionIndexes.length;
      const directions =
        selectedCount > MAX_NAMED_DIRECTION_COUNT
          ? t('map.directions.selectedCount', { selectedCount })
          : formatList(directionIndexes.map((index) => getShortPointName(t, system, index)));
      return t('map.directions.selection', { system: formatSystem(system), directions });
    },
    /** The year is written once where both dates share it: first in Japanese, last in English. */
    formatDateRange: ({ startDate, endDate }: DateRange) => {
      const isOneYear = startDate.slice(0, 4) === endDate.slice(0, 4);
      return t('personalDirections.dateRange', {
        startDate: isOneYear && language === 'en' ? formatMonthDay(startDate) : formatDate(startDate),
        endDate: isOneYear && language === 'ja' ? formatMonthDay(endDate) : formatDate(endDate),
      });
    },
  };
}
