import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { PressableCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { getDateParts, getWeekday, type IsoDate } from '@/domain/time';
import { useFormats } from '@/hooks/useFormats';

import { getDateColor } from './getDateColor';

interface DateCardProps {
  date: IsoDate;
  /** What a screen reader says after the date. */
  description: string;
  /** For a list that is not grouped by month. */
  isMonthVisible?: boolean;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  onPress(): void;
  children: ReactNode;
}

/** A list entry that leads with its day of the month. */
export function DateCard({ date, description, isMonthVisible, trailing, onPress, children }: DateCardProps) {
  const { formatDateWithWeekday, formatShortMonth, formatShortWeekday } = useFormats();
  const { month, day } = getDateParts(date);

  return (
    <PressableCard
      label={`${formatDateWithWeekday(date)}, ${description}`}
      style={styles.card}
      onPress={onPress}
    >
      <View style={styles.date}>
        {isMonthVisible && (
          <AppText variant="small" color="textMuted" maxScale={1.5}>
            {formatShortMonth(month)}
          </AppText>
        )}
        <AppText variant="title">{day}</AppText>
        <AppText variant="small" color={getDateColor(date) ?? 'textMuted'} maxScale={1.5}>
          {formatShortWeekday(getWeekday(date))}
        </AppText>
      </View>
      <View style={styles.content}>{children}</View>
      {trailing ?? <Icon name="chevron-forward" size={18} color="textMuted" />}
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 14, flexDirection: 'row', alignItems: 'center' },
  date: { minWidth: 36, alignItems: 'center' },
  content: { flex: 1, gap: 4 },
});
