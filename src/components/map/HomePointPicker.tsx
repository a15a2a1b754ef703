import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { findHomePointError } from '@/domain/direction';
import type { Coordinates } from '@/domain/geo';
import { getHomeCoordinates, type Home } from '@/domain/profile';
import { useAppDispatch } from '@/hooks/storeHooks';
import { useFormats } from '@/hooks/useFormats';
import { showNotice } from '@/store/noticeSlice';
import { saveHomePoint } from '@/store/profileSlice';

import { PointPicker } from './PointPicker';

const VIEW_RADIUS_KM = 5;

export function HomePointPicker({ home, onSaved }: { home: Home; onSaved(): void }) {
  const { t } = useTranslation();
  const { formatMunicipality } = useFormats();
  const dispatch = useAppDispatch();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  const savePoint = async (point: Coordinates) => {
    const error = findHomePointError(point, home.municipality);
    if (error) {
      setErrorMessage(
        t(`map.homePoint.errors.${error}`, { municipality: formatMunicipality(home.municipality) }),
      );
    } else if (saveHomePoint.fulfilled.match(await dispatch(saveHomePoint(point)))) {
      dispatch(showNotice('homePointSaved'));
      onSaved();
    } else {
      setErrorMessage(t('notice.saveFailed'));
    }
  };

  return (
    <PointPicker
      instruction={t('map.homePoint.instruction')}
      center={getHomeCoordinates(home)}
      radiusKm={VIEW_RADIUS_KM}
      initialPoint={home.exactPoint}
      errorMessage={errorMessage}
      onPointChange={() => setErrorMessage(null)}
      onConfirm={savePoint}
    />
  );
}
