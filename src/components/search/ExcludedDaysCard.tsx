import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FlagDot } from '@/components/almanac/FlagDot';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import type { ExcludedDay } from '@/domain/search';
import { useDayMarkLabel } from '@/hooks/useDayMarkLabel';
import { useFormats } from '@/hooks/useFormats';
import { SIZES, SPACING } from '@/theme';

/** A longer list starts collapsed, so that it does not push the ranked days off the screen. */
const MAX_COLLAPSED_ROW_COUNT = 3;

/** Each excluded tenshanichi with its reason; nothing when `days` is empty. */
export function ExcludedDaysCard({ days }: { days: readonly ExcludedDay[] }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (days.length === 0) return null;

  const isCollapsed = !isExpanded && days.length > MAX_COLLAPSED_ROW_COUNT;
  const visibleDays = isCollapsed ? days.slice(0, MAX_COLLAPSED_ROW_COUNT - 1) : days;

  return (
    <ListCard>
      <View style={styles.row}>
        <FlagDot flag="tenshanichi" />
        <AppText variant="captionBold" color="tenshanichi" role="heading" style={styles.text}>
          {t('search.excluded.title')}
        </AppText>
      </View>
      {visibleDays.map((day) => (
        <ExcludedDayRow key={day.date} day={day} />
      ))}
      {isCollapsed && (
        <Button
          label={t('search.excluded.showAll', { dayCount: days.length })}
          icon="chevron-down"
          appearance="plain"
          isCompact
          onPress={() => setIsExpanded(true)}
        />
      )}
    </ListCard>
  );
}

function ExcludedDayRow({ day: { date, exclusions } }: { day: ExcludedDay }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getMarkLabel = useDayMarkLabel();
  const { formatDateWithWeekday, formatList } = useFormats();
  const dateLabel = formatDateWithWeekday(date);
  const reason = t('search.excluded.reason', { marks: formatList(exclusions.map(getMarkLabel)) });

  return (
    <Touchable
      label={`${dateLabel}, ${reason}`}
      style={styles.row}
      onPress={() => navigation.navigate('DayDetail', { date })}
    >
      <View style={styles.texts}>
        <AppText variant="caption" style={styles.text}>
          {dateLabel}
        </AppText>
        <AppText variant="caption" color="textMuted" style={styles.text}>
          {reason}
        </AppText>
      </View>
      <Icon name="chevron-forward" size={18} color="textMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.touchTarget,
    paddingVertical: 6,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.tight,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.tight,
  },
  text: { flexShrink: 1 },
});
