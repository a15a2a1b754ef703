import { useTranslation } from 'react-i18next';

import { SavedDayList } from '@/components/savedDays/SavedDayList';
import { ActionIcon } from '@/components/ui/ActionIcon';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { partitionSavedDays } from '@/domain/savedDays';
import { useAppSelector } from '@/hooks/storeHooks';
import { useToday } from '@/hooks/useToday';
import { selectSavedDays } from '@/store/savedDaysSlice';
import type { StackRouteProps } from '@/types/routes';

export function SavedDaysScreen({ navigation }: StackRouteProps<'SavedDays'>) {
  const { t } = useTranslation();
  const savedDays = useAppSelector(selectSavedDays);
  const { upcomingDays, pastDays } = partitionSavedDays(savedDays, useToday());
  const isEmpty = savedDays.length === 0;
  const searchAction = {
    label: t('savedDays.findDay'),
    // Returns to a search that is already open, with its choices.
    onPress: () => navigation.navigate('LuckyDaySearch', undefined, { pop: true, merge: true }),
  };

  return (
    <Screen
      header={{
        title: t('savedDays.title'),
        leading: 'back',
        actions: !isEmpty && <ActionIcon icon="search" color="accent" {...searchAction} />,
      }}
    >
      <ScrollContent>
        {isEmpty && (
          <StatusMessage
            icon="bookmark-outline"
            title={t('savedDays.empty.title')}
            message={t('savedDays.empty.message')}
          >
            <Button icon="search" {...searchAction} />
          </StatusMessage>
        )}
        <SavedDayList title={t('savedDays.upcoming')} days={upcomingDays} countdownColor="accent" />
        <SavedDayList title={t('savedDays.past')} days={pastDays} countdownColor="textMuted" />
      </ScrollContent>
    </Screen>
  );
}
