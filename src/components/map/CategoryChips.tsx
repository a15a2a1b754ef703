import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { FilterChip } from '@/components/ui/FilterChip';
import { PLACE_CATEGORIES, type PlaceCategory } from '@/domain/places';
import { SPACING } from '@/theme';

interface CategoryChipsProps {
  categories: readonly PlaceCategory[];
  onChange(categories: readonly PlaceCategory[]): void;
}

/** One row, which scrolls where it does not fit, so that the results stay in view. */
export function CategoryChips({ categories, onChange }: CategoryChipsProps) {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.row}
    >
      {PLACE_CATEGORIES.map((category) => {
        const isSelected = categories.includes(category);
        return (
          <FilterChip
            key={category}
            label={t(`map.categories.${category}`)}
            isSelected={isSelected}
            style={styles.chip}
            onPress={() =>
              onChange(
                isSelected ? categories.filter((item) => item !== category) : [...categories, category],
              )
            }
          />
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -SPACING.gutter },
  row: { flexGrow: 1, paddingHorizontal: SPACING.gutter, gap: SPACING.tight },
  chip: { flexGrow: 1 },
});
