import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ChipGroup, FilterChip } from '@/components/ui/FilterChip';
import { useLanguage } from '@/context/LanguageContext';
import { useTheme } from '@/context/ThemeContext';
import { PLACE_CATEGORIES, type PlaceCategory } from '@/domain/places';

interface CategoryChipsProps {
  categories: readonly PlaceCategory[];
  onChange(categories: readonly PlaceCategory[]): void;
}

export function CategoryChips({ categories, onChange }: CategoryChipsProps) {
  const { t } = useTranslation();
  const { fontScale } = useTheme();
  // Only the Japanese labels, at the default size, fit one row.
  const isTwoColumn = useLanguage() !== 'ja' || fontScale > 1;
  return (
    <ChipGroup>
      {PLACE_CATEGORIES.map((category) => {
        const isSelected = categories.includes(category);
        return (
          <FilterChip
            key={category}
            label={t(`map.categories.${category}`)}
            isSelected={isSelected}
            style={[styles.chip, isTwoColumn && styles.halfWidth]}
            onPress={() =>
              onChange(
                isSelected ? categories.filter((item) => item !== category) : [...categories, category],
              )
            }
          />
        );
      })}
    </ChipGroup>
  );
}

const styles = StyleSheet.create({
  chip: { flexGrow: 1 },
  halfWidth: { minWidth: '47%' },
});
