import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from '@/context/ThemeContext';
import { RADII, SIZES } from '@/theme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedButtonsProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  /** `tab` where the choice swaps the content below it. */
  role?: 'radio' | 'tab';
  style?: StyleProp<ViewStyle>;
  onChange(value: Value): void;
}

export function SegmentedButtons<Value extends string | number>({
  label,
  options,
  value,
  role = 'radio',
  style,
  onChange,
}: SegmentedButtonsProps<Value>) {
  const { colors } = useTheme();
  return (
    <View
      role={role === 'tab' ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.surfaceRaised }, style]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            label={option.label}
            role={role}
            {...(role === 'tab' ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected })}
            style={styles.segment}
            onPress={() => onChange(option.value)}
          >
            <View style={[styles.pill, isSelected && { backgroundColor: colors.text }]}>
              <AppText
                variant="captionBold"
                color={isSelected ? 'background' : 'text'}
                align="center"
                maxScale={1.5}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: RADII.pill },
  segment: { flexGrow: 1, flexShrink: 1, minHeight: SIZES.touchTarget, padding: 3, borderRadius: RADII.pill },
  pill: { flexGrow: 1, paddingHorizontal: 10, borderRadius: RADII.pill, justifyContent: 'center' },
});
