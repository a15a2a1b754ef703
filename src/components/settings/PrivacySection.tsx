import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { rowStyle, RowText } from '@/components/ui/RowText';
import { Section } from '@/components/ui/Section';

const TOPICS = [
  { id: 'device', icon: 'lock-closed-outline' },
  { id: 'weather', icon: 'partly-sunny-outline' },
  { id: 'map', icon: 'map-outline' },
  { id: 'tracking', icon: 'eye-off-outline' },
] as const;

export function PrivacySection() {
  const { t } = useTranslation();
  return (
    <Section title={t('about.privacyTitle')}>
      <ListCard>
        {TOPICS.map(({ id, icon }) => (
          <View key={id} style={rowStyle}>
            <Icon name={icon} color="textMuted" />
            <RowText title={t(`about.privacy.${id}.title`)} description={t(`about.privacy.${id}.text`)} />
          </View>
        ))}
      </ListCard>
    </Section>
  );
}
