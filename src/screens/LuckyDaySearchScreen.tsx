import { useTranslation } from 'react-i18next';

import { BadLinkScreen } from '@/components/faults/BadLinkScreen';
import { LuckyDaySearch } from '@/components/search/LuckyDaySearch';
import { ActionIcon } from '@/components/ui/ActionIcon';
import { Screen } from '@/components/ui/Screen';
import { validateSearchParameters } from '@/domain/search';
import { useSearchErrorMessage } from '@/hooks/useSearchErrorMessage';
import { useToday } from '@/hooks/useToday';
import type { StackRouteProps } from '@/types/routes';

export function LuckyDaySearchScreen({
  navigation,
  route: { params = {} },
}: StackRouteProps<'LuckyDaySearch'>) {
  const { t } = useTranslation();
  const getErrorMessage = useSearchErrorMessage();
  const preset = validateSearchParameters(params, useToday());
  if (!preset.isValid) return <BadLinkScreen message={getErrorMessage(preset.error)} />;

  const savedDaysButton = (
    <ActionIcon
      icon="bookmarks-outline"
      label={t('savedDays.title')}
      onPress={() => navigation.navigate('SavedDays')}
    />
  );
  return (
    <Screen header={{ title: t('search.title'), leading: 'back', actions: savedDaysButton }}>
      {/* The key starts a new search when a link changes the parameters of the open screen. */}
      <LuckyDaySearch
        key={JSON.stringify(params)}
        initialPurpose={preset.purpose}
        initialPeriod={preset.period}
      />
    </Screen>
  );
}
