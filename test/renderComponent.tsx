import { render } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';

import { LanguageProvider } from '@/context/LanguageContext';
import { ServicesContext } from '@/context/ServicesContext';
import { ThemeProvider } from '@/context/ThemeContext';
import { INITIAL_SETTINGS } from '@/services/storage/settingsStorage';
import type { Settings } from '@/types/settings';
import { createFakeServices } from '@dev/createFakeServices';

import { SqlJsDatabaseFile } from './fakes/SqlJsDatabaseFile';

/** Renders a component that needs the theme and the language, but no store or navigation. */
export function renderComponent(element: ReactElement, settingOverrides: Partial<Settings> = {}) {
  const services = createFakeServices({ language: 'en' }, new SqlJsDatabaseFile());
  const settings = { ...INITIAL_SETTINGS, ...settingOverrides };

  function Providers({ children }: { children: ReactNode }) {
    return (
      <ServicesContext value={services}>
        <LanguageProvider settings={settings}>
          <ThemeProvider settings={settings}>{children}</ThemeProvider>
        </LanguageProvider>
      </ServicesContext>
    );
  }
  return render(element, { wrapper: Providers });
}
