import { createDrawerNavigator } from '@react-navigation/drawer';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useTheme } from '@/context/ThemeContext';
import { TodayScreen } from '@/screens/TodayScreen';
import { RADII, SPACING } from '@/theme';
import type { DrawerRoutes } from '@/types/routes';

import { DrawerContent } from './DrawerContent';

const Drawer = createDrawerNavigator<DrawerRoutes>();

export function DrawerNavigator() {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <Drawer.Navigator
      drawerContent={(props) => <DrawerContent {...props} />}
      screenOptions={{
        headerShown: false,
        drawerType: 'front',
        drawerStyle: styles.drawer,
        overlayColor: colors.scrim,
        overlayAccessibilityLabel: t('common.closeMenu'),
        // Narrow enough to leave horizontal swipes to the calendar and the map.
        swipeEdgeWidth: SPACING.gutter,
      }}
    >
      <Drawer.Screen name="Today" component={TodayScreen} />
      <Drawer.Screen
        name="Calendar"
        getComponent={() => require('@/screens/CalendarScreen').CalendarScreen}
      />
      <Drawer.Screen name="EhoMap" getComponent={() => require('@/screens/EhoMapScreen').EhoMapScreen} />
      <Drawer.Screen
        name="DirectionMap"
        getComponent={() => require('@/screens/DirectionMapScreen').DirectionMapScreen}
      />
      <Drawer.Screen
        name="Articles"
        getComponent={() => require('@/screens/ArticlesScreen').ArticlesScreen}
      />
      <Drawer.Screen name="Fortune" getComponent={() => require('@/screens/FortuneScreen').FortuneScreen} />
      <Drawer.Screen
        name="Settings"
        getComponent={() => require('@/screens/SettingsScreen').SettingsScreen}
      />
    </Drawer.Navigator>
  );
}

const styles = StyleSheet.create({
  drawer: { width: 280, borderTopRightRadius: RADII.card, borderBottomRightRadius: RADII.card },
});
