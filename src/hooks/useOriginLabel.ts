import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Origin } from '@/domain/direction';
import { getDisplacement } from '@/domain/geo';
import { formatCoordinates } from '@/locales/mapFormats';
import { findMunicipalityByCode, findNearestMunicipality } from '@/services/municipalities';
import { selectHome } from '@/store/profileSlice';

import { useAppSelector } from './storeHooks';
import { useFormats } from './useFormats';

/** A point further than this from every municipality's centre is named by its coordinates. */
const MAX_NEARBY_DISTANCE_KM = 25;

export function useOriginLabel(origin: Origin | null): string {
  const { t } = useTranslation();
  const { formatMunicipality, formatMunicipalityWithPrefecture } = useFormats();
  const home = useAppSelector(selectHome);

  return useMemo(() => {
    if (!origin) return t('map.location.notChosen');
    if (origin.kind === 'home') {
      if (!home) return t('map.location.homeNotSet');
      const key = home.exactPoint ? 'map.location.homeAtPoint' : 'map.location.homeAtCenter';
      return t(key, { municipality: formatMunicipality(home.municipality) });
    }
    const city = origin.kind === 'city' && findMunicipalityByCode(origin.municipalityCode);
    if (city) return formatMunicipalityWithPrefecture(city);

    const nearest = findNearestMunicipality(origin);
    return getDisplacement(origin, nearest).distanceKm <= MAX_NEARBY_DISTANCE_KM
      ? t('map.location.nearMunicipality', { municipality: formatMunicipality(nearest) })
      : formatCoordinates(origin);
  }, [origin, home, t, formatMunicipality, formatMunicipalityWithPrefecture]);
}
