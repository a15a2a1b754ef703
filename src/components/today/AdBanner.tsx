import { useCallback, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Divider } from '@/components/ui/Divider';
import { useServices } from '@/context/ServicesContext';
import { useTheme } from '@/context/ThemeContext';

/** Takes its own room below the scrolling content, and gives it up when the slot fails or throws. */
export function AdBanner() {
  const { AdSlot } = useServices();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [hasFailed, setHasFailed] = useState(false);
  const handleFailure = useCallback(() => setHasFailed(true), []);

  if (hasFailed) return null;
  return (
    <ErrorBoundary fallback={null}>
      <Divider />
      <View style={{ backgroundColor: colors.surface, paddingBottom: insets.bottom }}>
        <AdSlot onFailure={handleFailure} />
      </View>
    </ErrorBoundary>
  );
}
