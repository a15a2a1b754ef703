import { createContext, useMemo, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import { createI18n } from '@/locales/i18n';
import type { Language } from '@/types/language';
import type { Settings } from '@/types/settings';

import { useServices } from './ServicesContext';
import { useRequiredContext } from './useRequiredContext';

const LanguageContext = createContext<Language | null>(null);

export function LanguageProvider({ settings, children }: { settings: Settings; children: ReactNode }) {
  const { system } = useServices();
  const language = settings.language === 'system' ? system.getLanguage() : settings.language;
  const i18n = useMemo(() => createI18n(language), [language]);

  return (
    <LanguageContext value={language}>
      <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
    </LanguageContext>
  );
}

export function useLanguage(): Language {
  return useRequiredContext(LanguageContext, 'LanguageProvider');
}
