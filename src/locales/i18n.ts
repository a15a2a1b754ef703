import { createInstance, type i18n } from 'i18next';

import type { Language } from '@/types/language';

import { en } from './en';
import { ja } from './ja';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof ja };
  }
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: { ja: { translation: ja }, en: { translation: en } },
    initAsync: false,
    showSupportNotice: false,
    // React Native renders text as text, so HTML escaping would only corrupt it.
    interpolation: { escapeValue: false },
  });
  return instance;
}
