import { useTranslation } from 'react-i18next';

import {
  findZassetsu,
  getCalendarDay,
  getCurrentMicroseason,
  getHoliday,
  getMoon,
  getPrintedAlmanac,
} from '@/domain/almanac';
import type { IsoDate } from '@/domain/time';
import type { AlmanacCategory } from '@/types/almanacTerms';

import { useAlmanacTerms } from './useAlmanacTerms';
import { useDayMarkLabel } from './useDayMarkLabel';
import { useFormats } from './useFormats';

/** A day's almanac as plain text. It depends on the date alone, so it discloses nothing of the profile. */
export function useDayFormats() {
  const { t } = useTranslation();
  const terms = useAlmanacTerms();
  const getMarkLabel = useDayMarkLabel();
  const { formatDateWithWeekday, formatList } = useFormats();

  /** 大安・天赦日・一粒万倍日 */
  const formatDayMarks = (date: IsoDate): string => {
    const { rokuyo, flags } = getCalendarDay(date);
    return formatList([rokuyo, ...flags].map(getMarkLabel));
  };

  /** The date, then one line for each value that the day has. */
  const formatDayAlmanac = (date: IsoDate): string => {
    const day = getCalendarDay(date);
    const { choku, mansion, minorFlags } = getPrintedAlmanac(date);
    const holiday = getHoliday(date);
    const zassetsu = findZassetsu(date);

    const values: [AlmanacCategory, string | null][] = [
      ['holiday', holiday && terms.holidays[holiday].label],
      ['rokuyo', getMarkLabel(day.rokuyo)],
      ['selectedDay', formatList([...day.flags, ...minorFlags].map(getMarkLabel))],
      ['lunarDate', terms.getLunarDateTerm(day).label],
      ['solarTerm', day.solarTerm && terms.solarTerms[day.solarTerm].label],
      ['microseason', terms.getMicroseasonTerm(getCurrentMicroseason(date).index).label],
      ['zassetsu', zassetsu && terms.zassetsu[zassetsu.id].label],
      ['pillar', terms.getPillarTerm(day.dayPillar).label],
      ['choku', terms.choku[choku].label],
      ['mansion', terms.mansions[mansion].label],
      ['moonPhase', terms.moonPhases[getMoon(date).phase].label],
    ];
    const lines = values.flatMap(([category, value]) =>
      value ? t('savedDays.almanacText.line', { label: terms.categories[category].label, value }) : [],
    );
    return [formatDateWithWeekday(date), ...lines, t('savedDays.almanacText.signature')].join('\n');
  };

  return { formatDayMarks, formatDayAlmanac };
}
