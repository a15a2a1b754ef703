import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { OfferCard } from '@/components/map/OfferCard';
import { Button } from '@/components/ui/Button';

/** @param onLeave Closes a sheet that would cover the profile form. */
export function BirthDatePrompt({ onLeave }: { onLeave?(): void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <OfferCard message={t('personalDirections.needsBirthDate')}>
      <Button
        isCompact
        label={t('personalDirections.addBirthDate')}
        onPress={() => {
          onLeave?.();
          navigation.navigate('Profile', { focusedField: 'birthDate' });
        }}
      />
    </OfferCard>
  );
}
