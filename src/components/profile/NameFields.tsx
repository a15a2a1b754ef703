import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FieldGroup, FieldRow } from '@/components/ui/FieldGroup';

import { ProfileFieldErrors, ProfileTextField, type ProfileFieldsProps } from './ProfileTextField';

export function NameFields(props: ProfileFieldsProps) {
  const { t } = useTranslation();
  return (
    <FieldGroup label={t('profile.nameGroup')}>
      <FieldRow>
        <ProfileTextField {...props} field="familyName" style={styles.field} />
        <ProfileTextField {...props} field="givenName" style={styles.field} />
      </FieldRow>
      <FieldRow>
        <ProfileTextField {...props} field="familyNameKana" style={styles.field} />
        <ProfileTextField {...props} field="givenNameKana" style={styles.field} />
      </FieldRow>
      <ProfileFieldErrors
        form={props.form}
        fields={['familyName', 'givenName', 'familyNameKana', 'givenNameKana']}
      />
    </FieldGroup>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
});
