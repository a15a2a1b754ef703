import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { LinkRow } from '@/components/ui/LinkRow';

/** A row of a `ListCard` that stands in for values which need `field` of the profile. */
export function ProfilePrompt({ field }: { field: 'postalCode' | 'birthDate' }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <LinkRow
      title={t(`dayDetail.prompts.${field}.title`)}
      description={t(`dayDetail.prompts.${field}.description`)}
      icon="add-circle-outline"
      color="accent"
      onPress={() => navigation.navigate('Profile', { focusedField: field })}
    />
  );
}
