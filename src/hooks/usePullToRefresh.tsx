import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { useTheme } from '@/context/ThemeContext';

/** A scroll view's `refreshControl`, which spins from a pull until `refresh` settles. */
export function usePullToRefresh(refresh: () => Promise<unknown>) {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  const handleRefresh = () => {
    setIsRefreshing(true);
    void refresh().finally(() => setIsRefreshing(false));
  };

  return (
    <RefreshControl
      refreshing={isRefreshing}
      tintColor={colors.textMuted}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surfaceRaised}
      onRefresh={handleRefresh}
    />
  );
}
