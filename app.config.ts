import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APP_ID = 'app.hiyori.almanac';
const BACKGROUND_COLOR = '#1E1E1E';
const CALENDAR_PERMISSION_TEXTS = {
  en: 'Hiyori shows today’s events beside the almanac, and adds the days that you choose. Your events stay on this phone.',
  ja: '今日の予定を暦と並べて表示し、選んだ日をカレンダーに追加します。予定が端末の外に送られることはありません。',
};

const googleMapsKey = process.env.GOOGLE_MAPS_API_KEY;

function createLocale(name: string, calendarPermissionText: string) {
  return {
    ios: {
      CFBundleDisplayName: name,
      NSCalendarsUsageDescription: calendarPermissionText,
      NSCalendarsFullAccessUsageDescription: calendarPermissionText,
    },
    android: { app_name: name },
  };
}

const config: ExpoConfig = {
  name: 'Hiyori',
  slug: 'hiyori',
  scheme: 'hiyori',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  backgroundColor: BACKGROUND_COLOR,
  icon: './assets/icons/icon.png',
  locales: {
    en: createLocale('Hiyori', CALENDAR_PERMISSION_TEXTS.en),
    ja: createLocale('日和', CALENDAR_PERMISSION_TEXTS.ja),
  },
  ios: { bundleIdentifier: APP_ID },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/icons/adaptive-foreground.png',
      monochromeImage: './assets/icons/adaptive-monochrome.png',
      backgroundColor: BACKGROUND_COLOR,
    },
    blockedPermissions: [
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  extra: { hasGoogleMapsKey: Boolean(googleMapsKey) },
  plugins: [
    [
      'expo-build-properties',
      {
        // Without scene support, a build made with Xcode 27 crashes at launch.
        ios: { enableSceneSupport: true },
        android: { enableMinifyInReleaseBuilds: true, enableShrinkResourcesInReleaseBuilds: true },
      },
    ],
    ['expo-calendar', { calendarPermission: CALENDAR_PERMISSION_TEXTS.en, remindersPermission: false }],
    ['expo-localization', { supportedLocales: ['en', 'ja'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash/splash.png', imageWidth: 180, backgroundColor: BACKGROUND_COLOR },
    ],
    ['expo-sqlite', { useSQLCipher: true }],
    'expo-web-browser',
    ['react-native-maps', { androidGoogleMapsApiKey: googleMapsKey }],
  ],
};

export default config;
