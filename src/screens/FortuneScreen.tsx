import { useTranslation } from 'react-i18next';

import { FortuneEntryForm } from '@/components/fortune/FortuneEntryForm';
import { FortuneOverview } from '@/components/fortune/FortuneOverview';
import { NotFactBanner } from '@/components/fortune/NotFactBanner';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useFortune } from '@/hooks/useFortune';
import { useToday } from '@/hooks/useToday';

export function FortuneScreen() {
  const { t } = useTranslation();
  const fortune = useFortune(useToday());

  return (
    <Screen header={{ title: t('drawer.Fortune'), leading: 'menu' }}>
      {fortune === null ? (
        <FortuneEntryForm />
      ) : (
        <ScrollContent>
          <NotFactBanner />
          {fortune && <FortuneOverview fortune={fortune} />}
        </ScrollContent>
      )}
    </Screen>
  );
}
