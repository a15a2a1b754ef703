import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { FaultBoundary } from '@/components/faults/FaultBoundary';
import { StorageFault } from '@/components/faults/StorageFault';
import { NoticeBar } from '@/components/ui/NoticeBar';
import { ClearAllDataContext } from '@/context/ClearAllDataContext';
import { LanguageProvider } from '@/context/LanguageContext';
import { ServicesContext } from '@/context/ServicesContext';
import { ThemeProvider } from '@/context/ThemeContext';
import { useAppSelector } from '@/hooks/storeHooks';
import { useAppStore } from '@/hooks/useAppStore';
import { RootNavigator } from '@/navigation/RootNavigator';
import type { Services } from '@/services/Services';
import { INITIAL_SETTINGS } from '@/services/storage/settingsStorage';
import { selectSettings } from '@/store/settingsSlice';
import { FONTS } from '@/theme';

const FONT_ASSETS = {
  [FONTS.sans]: require('@assets/fonts/NotoSansJP-Regular.ttf'),
  [FONTS.sansBold]: require('@assets/fonts/NotoSansJP-Bold.ttf'),
  [FONTS.serif]: require('@assets/fonts/NotoSerifJP-SemiBold.ttf'),
  ...Ionicons.font,
};

export function App({ services }: { services: Services }) {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const { result, retry, clearAllData } = useAppStore(services);
  // If the fonts fail to load, the system's fonts serve.
  const isReady = (areFontsLoaded || fontError !== null) && result !== null;

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider preload={false}>
          <ServicesContext value={services}>
            <ClearAllDataContext value={clearAllData}>
              {result.status === 'ready' ? (
                <StoreProvider store={result.store}>
                  <AppContent />
                </StoreProvider>
              ) : (
                <LanguageProvider settings={INITIAL_SETTINGS}>
                  <ThemeProvider settings={INITIAL_SETTINGS}>
                    <StorageFault reason={result.reason} onRetry={retry} />
                  </ThemeProvider>
                </LanguageProvider>
              )}
            </ClearAllDataContext>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function AppContent() {
  const settings = useAppSelector(selectSettings);
  return (
    <LanguageProvider settings={settings}>
      <ThemeProvider settings={settings}>
        <FaultBoundary>
          <RootNavigator />
        </FaultBoundary>
        <NoticeBar />
      </ThemeProvider>
    </LanguageProvider>
  );
}
