import { useTranslation } from 'react-i18next';

import { CreditsSection } from '@/components/settings/CreditsSection';
import { PrivacySection } from '@/components/settings/PrivacySection';
import { AppText } from '@/components/ui/AppText';
import { Brand } from '@/components/ui/Brand';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useServices } from '@/context/ServicesContext';

export function AboutScreen() {
  const { t } = useTranslation();
  const { appVersion } = useServices().system;
  return (
    <Screen header={{ title: t('about.title'), leading: 'back' }}>
      <ScrollContent>
        <Brand caption={t('about.version', { version: appVersion })} />
        <Card>
          <AppText>{t('about.summary')}</AppText>
        </Card>
        <PrivacySection />
        <CreditsSection />
      </ScrollContent>
    </Screen>
  );
}
