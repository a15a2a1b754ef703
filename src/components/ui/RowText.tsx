import { StyleSheet, View } from 'react-native';

import { SPACING, type Color } from '@/theme';

import { AppText } from './AppText';

interface RowTextProps {
  title: string;
  description?: string;
  color?: Color;
}

export function RowText({ title, description, color }: RowTextProps) {
  return (
    <View style={styles.texts}>
      <AppText color={color}>{title}</AppText>
      {description !== undefined && (
        <AppText variant="caption" color="textMuted">
          {description}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
});

/** The layout of a row in a `ListCard`. */
export const { row: rowStyle } = StyleSheet.create({
  row: {
    minHeight: 56,
    paddingVertical: SPACING.gap,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
  },
});
