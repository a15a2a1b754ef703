import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { ChipGroup, FilterChip } from '@/components/ui/FilterChip';
import { SegmentedButtons } from '@/components/ui/SegmentedButtons';
import { useLanguage } from '@/context/LanguageContext';
import { useTheme } from '@/context/ThemeContext';
import { DIRECTION_SYSTEMS, type DirectionSystem } from '@/domain/direction';
import { useDirectionFormats } from '@/hooks/useDirectionFormats';

/** The window width that four segments need at the default text size. Below it, wrapping chips replace them. */
const MIN_SEGMENTED_WIDTH = { ja: 320, en: 360 };

interface SystemControlProps {
  system: DirectionSystem;
  onChange(system: DirectionSystem): void;
}

export function SystemControl({ system, onChange }: SystemControlProps) {
  const { t } = useTranslation();
  const { fontScale } = useTheme();
  const { width } = useWindowDimensions();
  const language = useLanguage();
  const { formatSystem } = useDirectionFormats();
  const options = DIRECTION_SYSTEMS.map((value) => ({ value, label: formatSystem(value) }));

  if (width >= MIN_SEGMENTED_WIDTH[language] * fontScale) {
    return (
      <SegmentedButtons
        label={t('map.directions.system')}
        options={options}
        value={system}
        onChange={onChange}
      />
    );
  }
  return (
    <ChipGroup>
      {options.map(({ value, label }) => (
        <FilterChip
          key={value}
          role="radio"
          label={label}
          isSelected={value === system}
          onPress={() => onChange(value)}
        />
      ))}
    </ChipGroup>
  );
}
