import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';

import type { DrawerRoutes } from '@/types/routes';

/** Opens a drawer screen from anywhere, closing the stack screens above the drawer. */
export function useOpenDrawerScreen() {
  const navigation = useNavigation();
  return (target: NavigatorScreenParams<DrawerRoutes>) => navigation.navigate('Main', target, { pop: true });
}
