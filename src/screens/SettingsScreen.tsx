import { useTranslation } from 'react-i18next';

import { DataSection } from '@/components/settings/DataSection';
import { DisplaySection } from '@/components/settings/DisplaySection';
import { MapSection } from '@/components/settings/MapSection';
import { ProfileSection } from '@/components/settings/ProfileSection';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';

export function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={{ title: t('drawer.Settings'), leading: 'menu' }}>
      <ScrollContent>
        <ProfileSection />
        <DisplaySection />
        <MapSection />
        <DataSection />
      </ScrollContent>
    </Screen>
  );
}
