import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { useReducedMotion } from 'react-native-reanimated';

import { useTheme } from '@/context/ThemeContext';
import { useAppSelector } from '@/hooks/storeHooks';
import { OnboardingScreen } from '@/screens/OnboardingScreen';
import { selectIsOnboarded } from '@/store/profileSlice';
import type { StackRoutes } from '@/types/routes';

import { DrawerNavigator } from './DrawerNavigator';
import { linking } from './linking';

const Stack = createNativeStackNavigator<StackRoutes>();

/** Onboarding stands in for the drawer, so that a deep link opens before it is complete too. */
function MainScreen() {
  const isOnboarded = useAppSelector(selectIsOnboarded);
  return isOnboarded ? <DrawerNavigator /> : <OnboardingScreen />;
}

export function RootNavigator() {
  const { t } = useTranslation();
  const { scheme, colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;

  return (
    <NavigationContainer
      linking={linking}
      documentTitle={{ formatter: () => t('common.appName') }}
      theme={{
        ...baseTheme,
        colors: { ...baseTheme.colors, background: colors.background, card: colors.surface },
      }}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation: isMotionReduced ? 'none' : 'default' }}
      >
        <Stack.Screen name="Main" component={MainScreen} />
        <Stack.Screen
          name="DayDetail"
          getComponent={() => require('@/screens/DayDetailScreen').DayDetailScreen}
        />
        <Stack.Screen
          name="Forecast"
          getComponent={() => require('@/screens/ForecastScreen').ForecastScreen}
        />
        <Stack.Screen
          name="LuckyDaySearch"
          getComponent={() => require('@/screens/LuckyDaySearchScreen').LuckyDaySearchScreen}
        />
        <Stack.Screen
          name="SavedDays"
          getComponent={() => require('@/screens/SavedDaysScreen').SavedDaysScreen}
        />
        <Stack.Screen
          name="Destination"
          getComponent={() => require('@/screens/DestinationScreen').DestinationScreen}
        />
        <Stack.Screen name="Article" getComponent={() => require('@/screens/ArticleScreen').ArticleScreen} />
        <Stack.Screen
          name="FortuneReading"
          getComponent={() => require('@/screens/FortuneReadingScreen').FortuneReadingScreen}
        />
        <Stack.Screen name="Profile" getComponent={() => require('@/screens/ProfileScreen').ProfileScreen} />
        <Stack.Screen name="About" getComponent={() => require('@/screens/AboutScreen').AboutScreen} />
        <Stack.Screen
          name="NotFound"
          getComponent={() => require('@/screens/NotFoundScreen').NotFoundScreen}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
