import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from '@/context/ThemeContext';
import { RADII, SIZES } from '@/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface FilterChipProps {
  label: string;
  isSelected: boolean;
  /** `radio` where exactly one chip of a group is selected. */
  role?: 'checkbox' | 'radio';
  /** Shown before the label while the chip is not selected; a check mark replaces it. */
  marker?: ReactNode;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

/** The touch target is taller than the pill, so rows of chips need no gap between them. */
export function FilterChip({
  label,
  isSelected,
  role = 'checkbox',
  marker,
  style,
  onPress,
}: FilterChipProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      label={label}
      role={role}
      aria-checked={isSelected}
      style={[styles.target, style]}
      onPress={onPress}
    >
      <View style={[styles.pill, { backgroundColor: isSelected ? colors.text : colors.surfaceRaised }]}>
        {(isSelected || marker) && (
          <View style={styles.marker}>
            {isSelected ? <Icon name="checkmark" size={14} color="background" /> : marker}
          </View>
        )}
        <AppText variant="captionBold" color={isSelected ? 'background' : 'text'} style={styles.label}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

export function ChipGroup({ children }: { children: ReactNode }) {
  return <View style={styles.group}>{children}</View>;
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  target: { minHeight: SIZES.touchTarget, maxWidth: '100%', paddingVertical: 4, borderRadius: RADII.pill },
  pill: {
    minHeight: 36,
    minWidth: SIZES.touchTarget,
    paddingHorizontal: 10,
    borderRadius: RADII.pill,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
  },
  marker: { width: 14, alignItems: 'center' },
  label: { flexShrink: 1 },
});
