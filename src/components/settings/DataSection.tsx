import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ui/Card';
import { LinkRow } from '@/components/ui/LinkRow';
import { Section } from '@/components/ui/Section';
import { useSheetState } from '@/hooks/useSheetState';

import { ClearAllDataSheet } from './ClearAllDataSheet';

export function DataSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [openSheet, setOpenSheet] = useSheetState<'clear'>();

  return (
    <Section title={t('settings.appAndData')}>
      <ListCard>
        <LinkRow
          icon="information-circle-outline"
          title={t('about.title')}
          onPress={() => navigation.navigate('About')}
        />
        <LinkRow
          icon="trash-outline"
          trailingIcon={null}
          color="error"
          title={t('settings.clear.title')}
          onPress={() => setOpenSheet('clear')}
        />
      </ListCard>
      {openSheet === 'clear' && <ClearAllDataSheet onClose={() => setOpenSheet(null)} />}
    </Section>
  );
}
