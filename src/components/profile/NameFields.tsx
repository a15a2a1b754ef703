import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { FieldGroup, FieldRow } from '@/components/ui/FieldGroup';
import { useTheme } from '@/context/ThemeContext';

import { ProfileFieldErrors, ProfileTextField, type ProfileFieldsProps } from './ProfileTextField';

/** At the default text size. The fields stack once their scaled widths exceed the row. */
const MIN_FIELD_WIDTH = 100;

const FIELD_ROWS = [
  ['familyName', 'givenName'],
  ['familyNameKana', 'givenNameKana'],
] as const;

export function NameFields(props: ProfileFieldsProps) {
  const { t } = useTranslation();
  const { fontScale } = useTheme();
  return (
    <FieldGroup label={t('profile.nameGroup')}>
      {FIELD_ROWS.map((fields, rowIndex) => (
        <FieldRow key={rowIndex}>
          {fields.map((field) => (
            <View key={field} style={[styles.field, { flexBasis: MIN_FIELD_WIDTH * fontScale }]}>
              <AppText aria-hidden variant="small" color="textMuted">
                {t(`profile.${field}`)}
              </AppText>
              <ProfileTextField {...props} field={field} />
            </View>
          ))}
        </FieldRow>
      ))}
      <ProfileFieldErrors form={props.form} fields={FIELD_ROWS.flat()} />
    </FieldGroup>
  );
}

const styles = StyleSheet.create({
  // The inputs of a row stay level when only one of their labels wraps.
  field: { flexGrow: 1, justifyContent: 'space-between', gap: 3 },
});
