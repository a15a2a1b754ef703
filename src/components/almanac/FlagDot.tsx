import { View } from 'react-native';

import { useTheme } from '@/context/ThemeContext';
import { UNLUCKY_DAY_FLAGS, type DayFlag } from '@/domain/almanac';
import { isOneOf } from '@/domain/isOneOf';

/** Filled for a lucky flag and a ring for an unlucky one, so that they differ by shape too. */
export function FlagDot({ flag, size = 8 }: { flag: DayFlag; size?: number }) {
  const color = useTheme().colors[flag];
  const paint = isOneOf(UNLUCKY_DAY_FLAGS, flag)
    ? { borderWidth: 1.5, borderColor: color }
    : { backgroundColor: color };
  return <View style={[{ width: size, height: size, borderRadius: size / 2 }, paint]} />;
}
