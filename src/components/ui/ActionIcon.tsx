import { StyleSheet } from 'react-native';

import { RADII, SIZES, type Color } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ActionIconProps {
  icon: IconName;
  label: string;
  color?: Color;
  disabled?: boolean;
  onPress(): void;
}

export function ActionIcon({ icon, color, ...props }: ActionIconProps) {
  return (
    <Touchable style={styles.button} {...props}>
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
