import type { DrawerScreenProps } from '@react-navigation/drawer';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { ProfileFormValues } from '@/domain/profile';

// A deep link can put any text in a parameter, so parameters are strings that their screen validates.

export type DrawerRoutes = {
  Today: undefined;
  /** `month` is `YYYY-MM`. */
  Calendar: { month?: string } | undefined;
  EhoMap: { year?: string } | undefined;
  DirectionMap: undefined;
  Articles: undefined;
  Fortune: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Main: NavigatorScreenParams<DrawerRoutes> | undefined;
  DayDetail: { date: string };
  Forecast: undefined;
  LuckyDaySearch: { purpose?: string; startDate?: string; endDate?: string } | undefined;
  SavedDays: undefined;
  /** `origin` is a municipality code or `lat,lon`; by default it is the home. */
  Destination: { origin?: string } | undefined;
  /** `year` selects the occurrence; by default it is the next one. */
  Article: { articleId: string; year?: string };
  FortuneReading: { method: string };
  Profile: { focusedField?: keyof ProfileFormValues } | undefined;
  About: undefined;
  NotFound: undefined;
};

export type StackRouteProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

export type DrawerRouteProps<Name extends keyof DrawerRoutes> = CompositeScreenProps<
  DrawerScreenProps<DrawerRoutes, Name>,
  StackRouteProps<'Main'>
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
