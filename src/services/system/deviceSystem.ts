import { nativeApplicationVersion } from 'expo-application';
import { openSettings, openURL } from 'expo-linking';
import { getLocales } from 'expo-localization';
import { openBrowserAsync } from 'expo-web-browser';
import { Share, useWindowDimensions } from 'react-native';

import { LANGUAGES } from '@/types/language';

import type { System } from './System';

export const deviceSystem: System = {
  appVersion: nativeApplicationVersion,
  getLanguage() {
    const supportedLanguages = getLocales().flatMap(({ languageCode }) =>
      LANGUAGES.filter((language) => language === languageCode),
    );
    return supportedLanguages[0] ?? 'en';
  },
  useFontScale: function useFontScale() {
    return useWindowDimensions().fontScale;
  },
  async openWebPage(url) {
    await openBrowserAsync(url);
  },
  async openUrl(url) {
    await openURL(url);
  },
  openAppSettings: openSettings,
  async shareText(text) {
    await Share.share({ message: text });
  },
};
