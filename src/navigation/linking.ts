import type { LinkingOptions } from '@react-navigation/native';

import { URL_SCHEME } from '@/constants';
import type { StackRoutes } from '@/types/routes';

export const linking: LinkingOptions<StackRoutes> = {
  prefixes: [`${URL_SCHEME}://`],
  // The development client launches the app through a link of its own.
  filter: (url) => !url.includes('expo-development-client'),
  config: {
    initialRouteName: 'Main',
    screens: {
      Main: {
        screens: {
          Today: '',
          Calendar: 'calendar/:month?',
          EhoMap: 'eho/:year?',
          DirectionMap: 'directions',
          Articles: 'readings',
          Fortune: 'fortune',
          Settings: 'settings',
        },
      },
      DayDetail: 'day/:date',
      Forecast: 'forecast',
      LuckyDaySearch: 'search',
      SavedDays: 'saved-days',
      Destination: 'destination',
      Article: 'readings/:articleId',
      FortuneReading: 'fortune/:method',
      Profile: 'profile',
      About: 'about',
      NotFound: '*',
    },
  },
};
