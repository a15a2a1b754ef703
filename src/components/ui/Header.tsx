import { DrawerActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SIZES } from '@/theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

export interface HeaderProps {
  title: string;
  /** `menu` on a drawer screen, `back` on a stack screen. */
  leading: 'menu' | 'back';
  actions?: ReactNode;
}

export function Header({ title, leading, actions }: HeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View style={styles.header}>
      {leading === 'menu' ? (
        <IconButton
          icon="menu-outline"
          label={t('common.openMenu')}
          onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
        />
      ) : (
        <IconButton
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
