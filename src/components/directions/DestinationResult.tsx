import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Button } from '@/components/ui/Button';
import { InlineMessage } from '@/components/ui/InlineMessage';
import { Section } from '@/components/ui/Section';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { useTheme } from '@/context/ThemeContext';
import { checkDestination } from '@/domain/direction';
import type { Coordinates } from '@/domain/geo';
import { useDeferredResult } from '@/hooks/useDeferredResult';
import { useDirectionFormats } from '@/hooks/useDirectionFormats';
import { usePersonalStar } from '@/hooks/usePersonalStar';
import { useToday } from '@/hooks/useToday';

import { BearingCard } from './BearingCard';
import { BirthDatePrompt } from './BirthDatePrompt';
import { LuckyMonthList } from './LuckyMonthList';
import { SectorPositionList } from './SectorPositionList';

interface DestinationResultProps {
  origin: Coordinates;
  destination: Coordinates;
  /** Whether either end is a municipality's centre, and not an exact point. */
  isApproximate: boolean;
  onChooseDestination(): void;
}

export function DestinationResult({
  origin,
  destination,
  isApproximate,
  onChooseDestination,
}: DestinationResultProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDirections } = useDirectionFormats();
  const date = useToday();
  const personalStar = usePersonalStar();
  const check = useDeferredResult(
    useCallback(
      () => checkDestination({ origin, destination, date, personalStar }),
      [origin, destination, date, personalStar],
    ),
  );

  if (check === undefined) return <ActivityIndicator aria-hidden color={colors.textMuted} />;
  if (check === null) {
    return (
      <StatusMessage icon="locate-outline" message={t('personalDirections.destination.atOrigin')}>
        <Button label={t('personalDirections.destination.choose')} onPress={onChooseDestination} />
      </StatusMessage>
    );
  }

  const direction = formatDirections('nineStar', [check.positions.nineStar.directionIndex]);
  return (
    <>
      <BearingCard check={check} />
      <Section title={t('personalDirections.destination.sectors')}>
        <SectorPositionList positions={check.positions} />
        {isApproximate && (
          <InlineMessage kind="info">{t('personalDirections.destination.centerCaution')}</InlineMessage>
        )}
      </Section>
      <Section title={t('personalDirections.destination.luckyMonths', { direction })}>
        {check.luckyMonths ? <LuckyMonthList luckyMonths={check.luckyMonths} /> : <BirthDatePrompt />}
      </Section>
    </>
  );
}
