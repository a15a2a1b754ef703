import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { useFormats } from '@/hooks/useFormats';
import { selectHome } from '@/store/profileSlice';
import { saveSetting, selectSettings } from '@/store/settingsSlice';

import { OfferCard } from './OfferCard';

/** Offers to set the exact home point, until the user answers. */
export function HomePointOffer({ onAccept }: { onAccept(): void }) {
  const { t } = useTranslation();
  const { formatMunicipality } = useFormats();
  const dispatch = useAppDispatch();
  const home = useAppSelector(selectHome);
  const { hasOfferedHomePoint } = useAppSelector(selectSettings);
  if (!home || home.exactPoint || hasOfferedHomePoint) return null;

  const dismissOffer = () => dispatch(saveSetting({ key: 'hasOfferedHomePoint', value: true }));
  return (
    <OfferCard message={t('map.homePoint.offer', { municipality: formatMunicipality(home.municipality) })}>
      <Button
        isCompact
        label={t('map.homePoint.accept')}
        onPress={() => {
          dismissOffer();
          onAccept();
        }}
      />
      <Button isCompact appearance="plain" label={t('map.homePoint.decline')} onPress={dismissOffer} />
    </OfferCard>
  );
}
