import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/ui/Sheet';
import { createCityOrigin, createPointOrigin, HOME_ORIGIN, type Origin } from '@/domain/direction';
import type { Coordinates } from '@/domain/geo';
import { useAppSelector } from '@/hooks/storeHooks';
import { selectHome } from '@/store/profileSlice';

import { HomePointPicker } from './HomePointPicker';
import { LocationShortcuts } from './LocationShortcuts';
import { MunicipalitySearch } from './MunicipalitySearch';
import { PointPicker } from './PointPicker';

const JAPAN_VIEW = { center: { lat: 37, lon: 137 }, radiusKm: 800 };
const NEARBY_VIEW_RADIUS_KM = 100;

export type LocationStep = 'list' | 'point' | 'homePoint';

interface LocationSheetProps {
  title: string;
  /** Where the point picker opens; without it, on the whole country. */
  center: Coordinates | null;
  initialStep?: LocationStep;
  pointHint?: string;
  onSelect(location: Origin): void;
  onClose(): void;
}

/** Chooses the home, a municipality or a point, as an origin or as a destination. */
export function LocationSheet({
  title,
  center,
  initialStep = 'list',
  pointHint,
  onSelect,
  onClose,
}: LocationSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const home = useAppSelector(selectHome);
  const [step, setStep] = useState(initialStep);
  const titles = { list: title, point: t('map.location.choosePoint'), homePoint: t('map.homePoint.title') };

  const selectLocation = (location: Origin) => {
    onSelect(location);
    onClose();
  };
  const enterPostalCode = () => {
    selectLocation(HOME_ORIGIN);
    navigation.navigate('Profile', { focusedField: 'postalCode' });
  };

  return (
    <Sheet
      isFullHeight
      title={titles[step]}
      onClose={step === initialStep ? onClose : () => setStep(initialStep)}
    >
      {step === 'list' && (
        <MunicipalitySearch onSelect={(municipality) => selectLocation(createCityOrigin(municipality))}>
          <LocationShortcuts
            pointHint={pointHint}
            onSelectHome={() => selectLocation(HOME_ORIGIN)}
            onEnterPostalCode={enterPostalCode}
            onChooseHomePoint={() => setStep('homePoint')}
            onChoosePoint={() => setStep('point')}
          />
        </MunicipalitySearch>
      )}
      {step === 'point' && (
        <PointPicker
          instruction={t('map.location.pointInstruction')}
          {...(center ? { center, radiusKm: NEARBY_VIEW_RADIUS_KM } : JAPAN_VIEW)}
          onConfirm={(point) => selectLocation(createPointOrigin(point))}
        />
      )}
      {step === 'homePoint' && home && (
        <HomePointPicker home={home} onSaved={() => selectLocation(HOME_ORIGIN)} />
      )}
    </Sheet>
  );
}
