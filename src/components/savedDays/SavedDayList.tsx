import { useNavigation } from '@react-navigation/native';

import { DateCard } from '@/components/almanac/DateCard';
import { AppText } from '@/components/ui/AppText';
import { Section } from '@/components/ui/Section';
import type { SavedDay } from '@/domain/savedDays';
import { getDateParts } from '@/domain/time';
import { useCountdownLabel } from '@/hooks/useCountdownLabel';
import { useDayFormats } from '@/hooks/useDayFormats';
import { useFormats } from '@/hooks/useFormats';
import { useToday } from '@/hooks/useToday';
import type { ColorToken } from '@/theme';

interface SavedDayListProps {
  title: string;
  days: readonly SavedDay[];
  countdownColor: ColorToken;
}

/** A titled list of saved days; nothing when `days` is empty. */
export function SavedDayList({ title, days, countdownColor }: SavedDayListProps) {
  const navigation = useNavigation();
  const { formatYear } = useFormats();
  const { formatDayMarks } = useDayFormats();
  const getCountdownLabel = useCountdownLabel(useToday());
  if (days.length === 0) return null;

  return (
    <Section title={title}>
      {days.map(({ date, note }) => {
        const countdownLabel = getCountdownLabel(date);
        const marksLabel = formatDayMarks(date);
        return (
          <DateCard
            key={date}
            date={date}
            description={[note, countdownLabel, marksLabel].filter(Boolean).join(', ')}
            isMonthVisible
            onPress={() => navigation.navigate('DayDetail', { date })}
          >
            <AppText variant="captionBold" color={countdownColor}>
              {countdownLabel}
            </AppText>
            {note !== '' && <AppText variant="bodyBold">{note}</AppText>}
            <AppText variant="caption" color="textMuted">
              {`${formatYear(getDateParts(date).year)} · ${marksLabel}`}
            </AppText>
          </DateCard>
        );
      })}
    </Section>
  );
}
