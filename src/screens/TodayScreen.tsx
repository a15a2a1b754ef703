import { useTranslation } from 'react-i18next';

import { ArticleLinks } from '@/components/articles/ArticleLinks';
import { FortuneTeaser } from '@/components/fortune/FortuneTeaser';
import { SavedDayCountdown } from '@/components/savedDays/SavedDayCountdown';
import { ShareDayButton } from '@/components/savedDays/ShareDayButton';
import { AdBanner } from '@/components/today/AdBanner';
import { AlmanacCard } from '@/components/today/AlmanacCard';
import { DateHeader } from '@/components/today/DateHeader';
import { EventsCard } from '@/components/today/EventsCard';
import { HomePrompt } from '@/components/today/HomePrompt';
import { WeatherCard } from '@/components/today/WeatherCard';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { getCalendarDay } from '@/domain/almanac';
import { useAppSelector } from '@/hooks/storeHooks';
import { useCalendarEvents } from '@/hooks/useCalendarEvents';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useToday } from '@/hooks/useToday';
import { useWeatherRefresh } from '@/hooks/useWeatherRefresh';
import { selectHome } from '@/store/profileSlice';

export function TodayScreen() {
  const { t } = useTranslation();
  const date = useToday();
  const calendarDay = getCalendarDay(date);
  const home = useAppSelector(selectHome);
  const events = useCalendarEvents(date);
  const refreshWeather = useWeatherRefresh(date);
  const refreshControl = usePullToRefresh(() => Promise.all([refreshWeather(), events.reload()]));

  return (
    <Screen header={{ title: t('drawer.Today'), leading: 'menu', actions: <ShareDayButton date={date} /> }}>
      <ScrollContent refreshControl={refreshControl}>
        <DateHeader calendarDay={calendarDay} />
        <AlmanacCard calendarDay={calendarDay} />
        {home ? <WeatherCard home={home} date={date} /> : <HomePrompt />}
        <EventsCard {...events} />
        <FortuneTeaser />
        <SavedDayCountdown />
        <ArticleLinks date={date} />
      </ScrollContent>
      <AdBanner />
    </Screen>
  );
}
