import { useTranslation } from 'react-i18next';

import { ActionIcon } from '@/components/ui/ActionIcon';
import type { IsoDate } from '@/domain/time';
import { useDayFormats } from '@/hooks/useDayFormats';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { useSystemActions } from '@/hooks/useSystemActions';

/** A header action that hands the day's almanac to the system's share sheet. */
export function ShareDayButton({ date }: { date: IsoDate }) {
  const { t } = useTranslation();
  const { formatDayAlmanac } = useDayFormats();
  const { shareText } = useSystemActions();
  const shareDay = useSingleFlight(() => shareText(formatDayAlmanac(date)));
  return <ActionIcon icon="share-outline" label={t('savedDays.share')} onPress={shareDay} />;
}
