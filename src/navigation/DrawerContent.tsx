import type { DrawerContentComponentProps } from '@react-navigation/drawer';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Logo } from '@/components/ui/Logo';
import { Touchable } from '@/components/ui/Touchable';
import { useTheme } from '@/context/ThemeContext';
import { useAppSelector } from '@/hooks/storeHooks';
import { useFormats } from '@/hooks/useFormats';
import { useFortuneColors } from '@/hooks/useFortuneColors';
import { selectHome } from '@/store/profileSlice';
import { RADII, SPACING } from '@/theme';
import type { DrawerRoutes } from '@/types/routes';

const ENTRIES: readonly { name: keyof DrawerRoutes; icon: IconName }[] = [
  { name: 'Today', icon: 'sunny-outline' },
  { name: 'Calendar', icon: 'calendar-outline' },
  { name: 'EhoMap', icon: 'navigate-outline' },
  { name: 'DirectionMap', icon: 'compass-outline' },
  { name: 'Articles', icon: 'book-outline' },
  { name: 'Fortune', icon: 'sparkles-outline' },
  { name: 'Settings', icon: 'settings-outline' },
];

export function DrawerContent({ state, navigation }: DrawerContentComponentProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { fortune } = useFortuneColors();
  const { formatMunicipalityWithPrefecture } = useFormats();
  const insets = useSafeAreaInsets();
  const home = useAppSelector(selectHome);
  const activeName = state.routes[state.index]?.name;

  return (
    <ScrollView
      role="navigation"
      contentContainerStyle={[
        styles.content,
        { paddingTop: insets.top + SPACING.gap, paddingBottom: insets.bottom },
      ]}
    >
      <View style={styles.brand}>
        <Logo size={60} backgroundColor="surface" />
        <View style={styles.label}>
          <AppText variant="title">{t('common.appName')}</AppText>
          {home && (
            <AppText variant="caption" color="textMuted">
              {formatMunicipalityWithPrefecture(home.municipality)}
            </AppText>
          )}
        </View>
      </View>
      {ENTRIES.map(({ name, icon }) => {
        const isActive = name === activeName;
        const color = isActive ? 'accent' : 'text';
        return (
          <Touchable
            key={name}
            label={t(`drawer.${name}`)}
            role="link"
            accessibilityState={{ selected: isActive }}
            style={[styles.entry, isActive && { backgroundColor: colors.accentSurface }]}
            onPress={() => (isActive ? navigation.closeDrawer() : navigation.navigate(name))}
          >
            <Icon name={icon} size={22} color={name === 'Fortune' ? fortune : color} />
            <AppText variant="bodyBold" color={color} style={styles.label}>
              {t(`drawer.${name}`)}
            </AppText>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.gap },
  brand: {
    padding: SPACING.gap,
    marginBottom: SPACING.gap,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
  },
  entry: {
    minHeight: 54,
    paddingHorizontal: 18,
    borderRadius: RADII.pill,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 18,
  },
  label: { flex: 1 },
});
