import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { useFontStyle } from '@/components/ui/AppText';
import { getWeekday, type IsoDate } from '@/domain/time';
import { useFormats } from '@/hooks/useFormats';

/** The width of "Wed 22 September". */
const FULL_TITLE_WIDTH_EM = 9.3;
/** The header's three buttons with their margins. */
const HEADER_CONTROLS_WIDTH = 160;

/** Returns a function that writes Wed 22 September, or Wed 22 Sep where the header has no room for that. */
export function useDayTitleFormat(): (date: IsoDate) => string {
  const { t } = useTranslation();
  const { formatMonthDayWithWeekday, formatShortMonthDay, formatShortWeekday } = useFormats();
  const { fontSize } = useFontStyle('header');
  const titleWidth = useWindowDimensions().width - HEADER_CONTROLS_WIDTH;

  if (titleWidth >= FULL_TITLE_WIDTH_EM * fontSize) return formatMonthDayWithWeekday;
  return (date) =>
    t('dayDetail.shortTitle', {
      date: formatShortMonthDay(date),
      weekday: formatShortWeekday(getWeekday(date)),
    });
}
