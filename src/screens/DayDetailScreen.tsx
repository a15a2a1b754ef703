import { useTranslation } from 'react-i18next';

import { DayBar } from '@/components/dayDetail/DayBar';
import { DayContent } from '@/components/dayDetail/DayContent';
import { useDayTitleFormat } from '@/components/dayDetail/useDayTitleFormat';
import { BadLinkScreen } from '@/components/faults/BadLinkScreen';
import { AddToCalendarButton } from '@/components/savedDays/AddToCalendarButton';
import { ShareDayButton } from '@/components/savedDays/ShareDayButton';
import { Screen } from '@/components/ui/Screen';
import { findDateError } from '@/domain/monthGrid';
import { MAX_YEAR, MIN_YEAR } from '@/domain/time';
import type { StackRouteProps } from '@/types/routes';

export function DayDetailScreen({ route, navigation }: StackRouteProps<'DayDetail'>) {
  const { t } = useTranslation();
  const formatTitle = useDayTitleFormat();
  const { date } = route.params;

  const dateError = findDateError(date);
  if (dateError !== null) {
    const message = t(`dayDetail.badLink.${dateError}`, { date, minYear: MIN_YEAR, maxYear: MAX_YEAR });
    return <BadLinkScreen message={message} />;
  }

  const actions = (
    <>
      <AddToCalendarButton date={date} />
      <ShareDayButton date={date} />
    </>
  );

  return (
    <Screen header={{ title: formatTitle(date), leading: 'back', actions }}>
      <DayContent date={date} />
      <DayBar date={date} onChange={(nextDate) => navigation.setParams({ date: nextDate })} />
    </Screen>
  );
}
