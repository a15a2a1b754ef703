import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { SegmentedButtons } from '@/components/ui/SegmentedButtons';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { saveSetting, selectSettings } from '@/store/settingsSlice';
import { LANGUAGE_SETTINGS, THEME_SETTINGS } from '@/types/settings';

import { SettingRow } from './SettingRow';

export function DisplaySection() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);

  return (
    <Section title={t('settings.display')}>
      <ListCard>
        <SwitchRow
          label={t('settings.furigana')}
          description={t('settings.furiganaDescription')}
          value={settings.isFuriganaVisible}
          onChange={(value) => dispatch(saveSetting({ key: 'isFuriganaVisible', value }))}
        />
        <SettingRow title={t('settings.language')}>
          <SegmentedButtons
            label={t('settings.language')}
            options={LANGUAGE_SETTINGS.map((value) => ({ value, label: t(`settings.languages.${value}`) }))}
            value={settings.language}
            onChange={(value) => dispatch(saveSetting({ key: 'language', value }))}
          />
        </SettingRow>
        <SettingRow title={t('settings.theme')}>
          <SegmentedButtons
            label={t('settings.theme')}
            options={THEME_SETTINGS.map((value) => ({ value, label: t(`settings.themes.${value}`) }))}
            value={settings.theme}
            onChange={(value) => dispatch(saveSetting({ key: 'theme', value }))}
          />
        </SettingRow>
      </ListCard>
    </Section>
  );
}
