import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ActionIcon } from '@/components/ui/ActionIcon';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { InlineMessage } from '@/components/ui/InlineMessage';
import { RubyText } from '@/components/ui/RubyText';
import { Touchable } from '@/components/ui/Touchable';
import { getMonthName } from '@/domain/almanac';
import { getYearMonth, MAX_MONTH_INDEX, MIN_MONTH_INDEX, type MonthIndex } from '@/domain/monthGrid';
import { useAlmanacTerms } from '@/hooks/useAlmanacTerms';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFormats } from '@/hooks/useFormats';
import { useSheetState } from '@/hooks/useSheetState';
import { SPACING } from '@/theme';

import { MonthPickerSheet } from './MonthPickerSheet';

/** At this window width and text scale, "September" and its traditional name fit beside the buttons. */
const MIN_FULL_MONTH_WINDOW_WIDTH = 375;
const MAX_MONTH_SCALE = 0.85;

interface MonthBarProps {
  monthIndex: MonthIndex;
  currentMonthIndex: MonthIndex;
  onChange(monthIndex: MonthIndex): void;
}

/** The visible month's name, and every way to another month but the swipe. */
export function MonthBar({ monthIndex, currentMonthIndex, onChange }: MonthBarProps) {
  const { t } = useTranslation();
  const { monthNames } = useAlmanacTerms();
  const { formatMonth, formatShortMonth, formatYear, formatYearMonth } = useFormats();
  const hasRoomForFullMonth = useWindowDimensions().width >= MIN_FULL_MONTH_WINDOW_WIDTH;
  const [openSheet, setOpenSheet] = useSheetState<'picker'>();
  const yearMonth = getYearMonth(monthIndex);
  const month = formatYearMonth(yearMonth);
  const isFirstMonth = monthIndex === MIN_MONTH_INDEX;
  const isLastMonth = monthIndex === MAX_MONTH_INDEX;
  useAnnouncement(month);

  return (
    <View>
      <View style={styles.bar}>
        <Touchable
          label={t('calendar.chooseMonth', { month })}
          style={styles.title}
          onPress={() => setOpenSheet('picker')}
        >
          <View style={styles.year}>
            <AppText variant="captionBold" color="textMuted" maxScale={1.5}>
              {formatYear(yearMonth.year)}
            </AppText>
            <Icon name="chevron-down" size={14} color="textMuted" />
          </View>
          <View style={styles.month}>
            <AppText variant="headline" maxScale={MAX_MONTH_SCALE}>
              {(hasRoomForFullMonth ? formatMonth : formatShortMonth)(yearMonth.month)}
            </AppText>
            <RubyText maxScale={1} variant="term">
              {monthNames[getMonthName(yearMonth.month)].ruby}
            </RubyText>
          </View>
        </Touchable>
        <ActionIcon
          icon="chevron-back"
          label={t('calendar.previousMonth')}
          disabled={isFirstMonth}
          onPress={() => onChange(monthIndex - 1)}
        />
        <ActionIcon
          icon="today-outline"
          label={t('calendar.backToToday')}
          color={monthIndex === currentMonthIndex ? 'text' : 'accent'}
          disabled={monthIndex === currentMonthIndex}
          onPress={() => onChange(currentMonthIndex)}
        />
        <ActionIcon
          icon="chevron-forward"
          label={t('calendar.nextMonth')}
          disabled={isLastMonth}
          onPress={() => onChange(monthIndex + 1)}
        />
      </View>
      {isFirstMonth && <InlineMessage kind="info">{t('calendar.firstMonth', { month })}</InlineMessage>}
      {isLastMonth && <InlineMessage kind="info">{t('calendar.lastMonth', { month })}</InlineMessage>}
      {openSheet === 'picker' && (
        <MonthPickerSheet monthIndex={monthIndex} onSelect={onChange} onClose={() => setOpenSheet(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { marginRight: -10, flexDirection: 'row', alignItems: 'flex-end' },
  title: { flex: 1 },
  year: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  month: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.tight },
});
