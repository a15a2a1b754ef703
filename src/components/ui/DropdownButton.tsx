import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from '@/context/ThemeContext';
import { RADII, SIZES, type ColorToken } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface DropdownButtonProps {
  /** What is chosen, for screen readers. */
  label: string;
  value: string;
  icon?: IconName;
  backgroundColor?: ColorToken;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

/** A pill that shows the current choice and opens its picker. */
export function DropdownButton({
  label,
  value,
  icon,
  backgroundColor = 'surfaceRaised',
  style,
  onPress,
}: DropdownButtonProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      label={`${label}, ${value}`}
      style={[styles.button, { backgroundColor: colors[backgroundColor] }, style]}
      onPress={onPress}
    >
      {icon && <Icon name={icon} size={16} />}
      <AppText variant="captionBold" maxScale={1.5} style={styles.value}>
        {value}
      </AppText>
      <Icon name="chevron-down" size={16} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.touchTarget,
    paddingHorizontal: 14,
    borderRadius: RADII.pill,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  value: { flexShrink: 1 },
});
