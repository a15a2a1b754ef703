import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { getDateColor } from '@/components/almanac/getDateColor';
import { AppText, useFontStyle } from '@/components/ui/AppText';
import { RubyText } from '@/components/ui/RubyText';
import { getHoliday, type CalendarDay } from '@/domain/almanac';
import { getDateParts, getWeekday } from '@/domain/time';
import { useAlmanacTerms } from '@/hooks/useAlmanacTerms';
import { useFormats } from '@/hooks/useFormats';
import { SPACING } from '@/theme';

import { RokuyoSeal } from './RokuyoSeal';

const NARROW_WINDOW_WIDTH = 360;
/** A longer month is set smaller, so that its traditional name stays on its line. */
const MAX_TITLE_MONTH_LENGTH = 5;
/** The width of "September". With less room beside the day, the month moves below it. */
const MONTH_WIDTH_EM = 5.4;

export function DateHeader({ calendarDay: { date, monthName, rokuyo } }: { calendarDay: CalendarDay }) {
  const { formatDateWithWeekday, formatEraYear, formatMonth, formatWeekday } = useFormats();
  const { holidays, monthNames } = useAlmanacTerms();
  const { year, month, day } = getDateParts(date);
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
  const monthVariant = isNarrow || formatMonth(month).length > MAX_TITLE_MONTH_LENGTH ? 'term' : 'title';
  const monthWidth = MONTH_WIDTH_EM * useFontStyle(monthVariant).fontSize;
  const holiday = getHoliday(date);
  const dateColor = getDateColor(date);

  return (
    <View style={styles.header}>
      <View style={styles.texts}>
        <AppText variant="caption" color="textMuted">
          {[formatEraYear(date), year].filter((part) => part !== null).join(' · ')}
        </AppText>
        <View style={styles.date}>
          <AppText
            variant="display"
            color={dateColor}
            role="heading"
            aria-label={formatDateWithWeekday(date)}
          >
            {day}
          </AppText>
          <View style={[styles.monthAndWeekday, { flexBasis: monthWidth }]}>
            <View style={styles.month}>
              <AppText variant={monthVariant}>{formatMonth(month)}</AppText>
              <RubyText variant={monthVariant}>{monthNames[monthName].ruby}</RubyText>
            </View>
            <AppText color={dateColor ?? 'textMuted'}>{formatWeekday(getWeekday(date))}</AppText>
          </View>
        </View>
        {holiday !== null && (
          <AppText variant="bodyBold" color="accent">
            {holidays[holiday].label}
          </AppText>
        )}
      </View>
      <RokuyoSeal rokuyo={rokuyo} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: 2, flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.tight },
  texts: { flex: 1 },
  date: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', columnGap: SPACING.gap },
  monthAndWeekday: { flexGrow: 1, paddingBottom: 4 },
  month: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.tight },
});
