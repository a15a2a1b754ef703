import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useTheme } from '@/context/ThemeContext';
import { ENTRANCE_DURATION_MS, RADII } from '@/theme';

import { rowStyle, RowText } from './RowText';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  label: string;
  description?: string;
  value: boolean;
  onChange(value: boolean): void;
}

const THUMB_TRAVEL = 20;

/** The whole row is the switch, which makes one large target with one label. */
export function SwitchRow({ label, description, value, onChange }: SwitchRowProps) {
  const { colors } = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: ENTRANCE_DURATION_MS }) }],
  }));
  return (
    <Touchable
      label={label}
      role="switch"
      aria-checked={value}
      style={rowStyle}
      onPress={() => onChange(!value)}
    >
      <RowText title={label} description={description} />
      <View style={[styles.track, { backgroundColor: value ? colors.accent : colors.surfaceRaised }]}>
        <Animated.View
          style={[styles.thumb, { backgroundColor: value ? colors.surface : colors.textMuted }, thumbStyle]}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 3, borderRadius: RADII.pill },
  thumb: { width: 24, height: 24, borderRadius: RADII.pill },
});
