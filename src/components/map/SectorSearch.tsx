import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { getOriginCoordinates } from '@/domain/direction';
import { useAppSelector } from '@/hooks/storeHooks';
import { useSheetState } from '@/hooks/useSheetState';
import { selectHome } from '@/store/profileSlice';

import { LocationSheet, type LocationStep } from './LocationSheet';
import { MapWithResults, type SectorSearchProps } from './MapWithResults';
import { NoHomeStatus } from './NoHomeStatus';

/** The body of both map screens: the choice of origin, the map and the places inside the sectors. */
export function SectorSearch(props: SectorSearchProps) {
  const { t } = useTranslation();
  const coordinates = getOriginCoordinates(props.origin, useAppSelector(selectHome));
  const [locationStep, setLocationStep] = useSheetState<LocationStep>();

  return (
    <>
      {coordinates ? (
        <MapWithResults {...props} coordinates={coordinates} onOpenLocationSheet={setLocationStep} />
      ) : (
        <ScrollContent>
          {props.renderSummary && <Card>{props.renderSummary({ isWide: true })}</Card>}
          <NoHomeStatus onChooseCity={() => setLocationStep('list')} />
        </ScrollContent>
      )}
      {locationStep && (
        <LocationSheet
          title={t('map.location.origin')}
          center={coordinates}
          initialStep={locationStep}
          pointHint={coordinates ? t('map.location.longPressHint') : undefined}
          onSelect={props.onOriginChange}
          onClose={() => setLocationStep(null)}
        />
      )}
    </>
  );
}
