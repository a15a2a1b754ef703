import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ui/Card';
import { RadiusSlider } from '@/components/ui/RadiusSlider';
import { Section } from '@/components/ui/Section';
import { SegmentedButtons } from '@/components/ui/SegmentedButtons';
import { SECTOR_WIDTHS_DEG } from '@/constants';
import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { saveSetting, selectSettings } from '@/store/settingsSlice';

import { SettingRow } from './SettingRow';

export function MapSection() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);

  return (
    <Section title={t('settings.maps')}>
      <ListCard>
        <SettingRow title={t('settings.defaultSectorWidth')}>
          <SegmentedButtons
            label={t('settings.defaultSectorWidth')}
            options={SECTOR_WIDTHS_DEG.map((value) => ({ value, label: `${value}°` }))}
            value={settings.defaultSectorWidthDeg}
            onChange={(value) => dispatch(saveSetting({ key: 'defaultSectorWidthDeg', value }))}
          />
        </SettingRow>
        <SettingRow title={t('settings.defaultRadius')}>
          <RadiusSlider
            label={t('settings.defaultRadius')}
            radiusKm={settings.defaultRadiusKm}
            onChange={(value) => dispatch(saveSetting({ key: 'defaultRadiusKm', value }))}
          />
        </SettingRow>
      </ListCard>
    </Section>
  );
}
