import type { Color } from '@/theme';

import { Icon, type IconName } from './Icon';
import { rowStyle, RowText } from './RowText';
import { Touchable } from './Touchable';

interface LinkRowProps {
  title: string;
  description?: string;
  icon?: IconName;
  trailingIcon?: IconName | null;
  color?: Color;
  onPress(): void;
}

/** A row of a `ListCard` that opens something. */
export function LinkRow({
  title,
  description,
  icon,
  trailingIcon = 'chevron-forward',
  color,
  onPress,
}: LinkRowProps) {
  return (
    <Touchable label={description ? `${title}, ${description}` : title} style={rowStyle} onPress={onPress}>
      {icon && <Icon name={icon} color={color ?? 'textMuted'} />}
      <RowText title={title} description={description} color={color} />
      {trailingIcon && <Icon name={trailingIcon} size={18} color="textMuted" />}
    </Touchable>
  );
}
