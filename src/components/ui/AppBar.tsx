import { DrawerActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SIZES } from '@/theme';

import { ActionIcon } from './ActionIcon';
import { AppText } from './AppText';

export interface AppBarProps {
  title: string;
  /** `menu` on a drawer screen, `back` on a stack screen. */
  leading: 'menu' | 'back';
  actions?: ReactNode;
}

export function AppBar({ title, leading, actions }: AppBarProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View style={styles.header}>
      {leading === 'menu' ? (
        <ActionIcon
          icon="menu-outline"
          label={t('common.openMenu')}
          onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
        />
      ) : (
        <ActionIcon
          icon="chevron-back"
          label={t('common.back')}
          onPress={() => navigation.isFocused() && navigation.goBack()}
        />
      )}
      <AppText variant="header" role="heading" numberOfLines={2} style={styles.title}>
        {title}
      </AppText>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: SIZES.header, paddingHorizontal: 10, flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, marginLeft: 6 },
});
