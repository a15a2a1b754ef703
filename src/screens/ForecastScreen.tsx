import { useTranslation } from 'react-i18next';

import { HomePrompt } from '@/components/today/HomePrompt';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { HomeForecast } from '@/components/weather/HomeForecast';
import { useAppSelector } from '@/hooks/storeHooks';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useToday } from '@/hooks/useToday';
import { useWeatherRefresh } from '@/hooks/useWeatherRefresh';
import { selectHome } from '@/store/profileSlice';

export function ForecastScreen() {
  const { t } = useTranslation();
  const date = useToday();
  const home = useAppSelector(selectHome);
  const refreshControl = usePullToRefresh(useWeatherRefresh(date));

  return (
    <Screen header={{ title: t('weather.title'), leading: 'back' }}>
      <ScrollContent refreshControl={refreshControl}>
        {home ? <HomeForecast municipality={home.municipality} date={date} /> : <HomePrompt />}
      </ScrollContent>
    </Screen>
  );
}
