import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, ListCard } from '@/components/ui/Card';
import { InlineMessage } from '@/components/ui/InlineMessage';
import { LinkRow } from '@/components/ui/LinkRow';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { LUCKY_MONTH_SEARCH_COUNT, type DirectionPurpose, type LuckyMonth } from '@/domain/direction';
import type { Purpose } from '@/domain/search';
import { useDirectionFormats } from '@/hooks/useDirectionFormats';

import { PurposeControl } from './PurposeControl';

const SEARCH_PURPOSES: Record<DirectionPurpose, Purpose> = { move: 'moving', trip: 'travel' };

/** Each month opens the lucky-day search for its dates. */
export function LuckyMonthList({ luckyMonths }: { luckyMonths: Record<DirectionPurpose, LuckyMonth[]> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateRange } = useDirectionFormats();
  const [purpose, setPurpose] = useState<DirectionPurpose>('trip');
  const months = luckyMonths[purpose];

  return (
    <>
      <PurposeControl purpose={purpose} onChange={setPurpose} />
      {months.length === 0 ? (
        <Card>
          <StatusMessage
            icon="calendar-outline"
            message={t('personalDirections.destination.noLuckyMonth', {
              monthCount: LUCKY_MONTH_SEARCH_COUNT,
            })}
          />
        </Card>
      ) : (
        <>
          <InlineMessage kind="info">{t('personalDirections.destination.monthHint')}</InlineMessage>
          <ListCard>
            {months.map(({ startDate, endDate }) => (
              <LinkRow
                key={startDate}
                title={formatDateRange({ startDate, endDate })}
                onPress={() =>
                  navigation.navigate('LuckyDaySearch', {
                    purpose: SEARCH_PURPOSES[purpose],
                    startDate,
                    endDate,
                  })
                }
              />
            ))}
          </ListCard>
        </>
      )}
      <InlineMessage kind="info">{t(`personalDirections.purposeRules.${purpose}`)}</InlineMessage>
      <InlineMessage kind="info">{t('personalDirections.custom')}</InlineMessage>
    </>
  );
}
