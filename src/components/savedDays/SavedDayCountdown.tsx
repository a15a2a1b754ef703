import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { LinkRow } from '@/components/ui/LinkRow';
import { rowStyle } from '@/components/ui/RowText';
import { Touchable } from '@/components/ui/Touchable';
import { partitionSavedDays } from '@/domain/savedDays';
import { useAppSelector } from '@/hooks/storeHooks';
import { useCountdownLabel } from '@/hooks/useCountdownLabel';
import { useFormats } from '@/hooks/useFormats';
import { useToday } from '@/hooks/useToday';
import { selectSavedDays } from '@/store/savedDaysSlice';

/** The next saved day with its countdown; nothing when no saved day lies ahead. */
export function SavedDayCountdown() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateWithWeekday } = useFormats();
  const today = useToday();
  const getCountdownLabel = useCountdownLabel(today);
  const { upcomingDays } = partitionSavedDays(useAppSelector(selectSavedDays), today);
  const [nextDay] = upcomingDays;
  if (!nextDay) return null;

  const title = nextDay.note || t('savedDays.saved');
  const dateLabel = formatDateWithWeekday(nextDay.date);
  const countdownLabel = getCountdownLabel(nextDay.date);

  return (
    <ListCard>
      <Touchable
        label={`${title}, ${dateLabel}, ${countdownLabel}`}
        style={rowStyle}
        onPress={() => navigation.navigate('DayDetail', { date: nextDay.date })}
      >
        <Icon name="bookmark" color="accent" />
        <View style={styles.content}>
          <View style={styles.texts}>
            <AppText variant="bodyBold">{title}</AppText>
            <AppText variant="caption" color="textMuted">
              {dateLabel}
            </AppText>
          </View>
          <AppText variant="term" color="accent">
            {countdownLabel}
          </AppText>
        </View>
      </Touchable>
      {upcomingDays.length > 1 && (
        <LinkRow
          title={t('savedDays.showAll')}
          icon="bookmarks-outline"
          onPress={() => navigation.navigate('SavedDays')}
        />
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 12 },
  texts: { flexGrow: 1, flexShrink: 1 },
});
