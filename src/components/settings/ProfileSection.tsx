import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ui/Card';
import { LinkRow } from '@/components/ui/LinkRow';
import { Section } from '@/components/ui/Section';
import { formatPostalCode } from '@/domain/profile';
import { useAppSelector } from '@/hooks/storeHooks';
import { useFormats } from '@/hooks/useFormats';
import { formatTimeOfDay } from '@/locales/formats';
import { selectProfile } from '@/store/profileSlice';

export function ProfileSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatMunicipalityWithPrefecture } = useFormats();
  const { home, person } = useAppSelector(selectProfile);

  const describeValues = (...values: (string | null)[]) =>
    values.filter(Boolean).join(' ') || t('settings.notSet');

  return (
    <Section title={t('profile.title')}>
      <ListCard>
        <LinkRow
          icon="home-outline"
          title={t('profile.postalCode')}
          description={describeValues(
            home && `〒${formatPostalCode(home.postalCode)}`,
            home && formatMunicipalityWithPrefecture(home.municipality),
          )}
          onPress={() => navigation.navigate('Profile', { focusedField: 'postalCode' })}
        />
        <LinkRow
          icon="gift-outline"
          title={t('settings.birth')}
          description={describeValues(
            person.birthDate && formatDate(person.birthDate),
            person.birthTime && formatTimeOfDay(person.birthTime),
          )}
          onPress={() => navigation.navigate('Profile', { focusedField: 'birthDate' })}
        />
        <LinkRow
          icon="person-outline"
          title={t('settings.name')}
          description={describeValues(
            person.familyName ?? person.familyNameKana,
            person.givenName ?? person.givenNameKana,
          )}
          onPress={() => navigation.navigate('Profile', { focusedField: 'familyName' })}
        />
      </ListCard>
    </Section>
  );
}
