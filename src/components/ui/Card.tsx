import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from '@/context/ThemeContext';
import { RADII, SPACING, type Color } from '@/theme';

import { Divider } from './Divider';
import { Touchable } from './Touchable';

interface CardProps {
  backgroundColor?: Color;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

function useCardStyle({ backgroundColor = 'surface', style }: Omit<CardProps, 'children'>) {
  const { resolveColor } = useTheme();
  return [styles.card, { backgroundColor: resolveColor(backgroundColor) }, style];
}

export function Card({ children, ...props }: CardProps) {
  return <View style={useCardStyle(props)}>{children}</View>;
}

/** A card that is one button. `label` replaces its text for a screen reader, so it must carry the values. */
export function PressableCard({
  label,
  onPress,
  children,
  ...props
}: CardProps & { label: string; onPress(): void }) {
  return (
    <Touchable label={label} style={useCardStyle(props)} onPress={onPress}>
      {children}
    </Touchable>
  );
}

/** A card of rows with a divider between each two. A row brings its own vertical padding. */
export function ListCard({ children, style, ...props }: CardProps) {
  return (
    <Card style={[styles.list, style]} {...props}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.card, borderRadius: RADII.card, gap: SPACING.gap },
  list: { paddingVertical: 2, gap: 0 },
});
