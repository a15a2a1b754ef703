import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LocationSheet } from '@/components/map/LocationSheet';
import { NoHomeStatus } from '@/components/map/NoHomeStatus';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { LinkRow } from '@/components/ui/LinkRow';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { getOriginCoordinates, isMunicipalityCenter, type Origin } from '@/domain/direction';
import { useAppSelector } from '@/hooks/storeHooks';
import { useOriginLabel } from '@/hooks/useOriginLabel';
import { useSheetState } from '@/hooks/useSheetState';
import { selectHome } from '@/store/profileSlice';

import { DestinationResult } from './DestinationResult';

interface DestinationFormProps {
  origin: Origin;
  onOriginChange(origin: Origin): void;
}

export function DestinationForm({ origin, onOriginChange }: DestinationFormProps) {
  const { t } = useTranslation();
  const home = useAppSelector(selectHome);
  const [destination, setDestination] = useState<Origin | null>(null);
  const [openSheet, setOpenSheet] = useSheetState<'origin' | 'destination'>();
  const originCoordinates = getOriginCoordinates(origin, home);
  const destinationCoordinates = destination && getOriginCoordinates(destination, home);
  const originLabel = useOriginLabel(origin);
  const destinationLabel = useOriginLabel(destination);
  const titles = { origin: t('map.location.origin'), destination: t('personalDirections.destination.label') };

  const chooseOrigin = () => setOpenSheet('origin');
  const chooseDestination = () => setOpenSheet('destination');

  const renderResult = () => {
    if (!originCoordinates) return <NoHomeStatus onChooseCity={chooseOrigin} />;
    if (!destination || !destinationCoordinates) {
      return (
        <StatusMessage icon="flag-outline" message={t('personalDirections.destination.empty')}>
          <Button label={t('personalDirections.destination.choose')} onPress={chooseDestination} />
        </StatusMessage>
      );
    }
    return (
      <DestinationResult
        origin={originCoordinates}
        destination={destinationCoordinates}
        isApproximate={isMunicipalityCenter(origin, home) || isMunicipalityCenter(destination, home)}
        onChooseDestination={chooseDestination}
      />
    );
  };

  return (
    <>
      <ScrollContent>
        <ListCard>
          <LinkRow
            icon="navigate-outline"
            title={titles.origin}
            description={originLabel}
            onPress={chooseOrigin}
          />
          <LinkRow
            icon="flag-outline"
            title={titles.destination}
            description={destinationLabel}
            onPress={chooseDestination}
          />
        </ListCard>
        {renderResult()}
      </ScrollContent>
      {openSheet && (
        <LocationSheet
          title={titles[openSheet]}
          center={openSheet === 'origin' ? originCoordinates : (destinationCoordinates ?? originCoordinates)}
          onSelect={openSheet === 'origin' ? onOriginChange : setDestination}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}
