import { StyleSheet } from 'react-native';

import { PressableCard } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { RowText } from '@/components/ui/RowText';

interface PromptCardProps {
  icon: IconName;
  title: string;
  message: string;
  trailingIcon?: IconName;
  onPress(): void;
}

/** Stands in for a card that needs an action from the user first. */
export function PromptCard({
  icon,
  title,
  message,
  trailingIcon = 'chevron-forward',
  onPress,
}: PromptCardProps) {
  return (
    <PressableCard label={`${title}, ${message}`} style={styles.card} onPress={onPress}>
      <Icon name={icon} size={24} color="accent" />
      <RowText title={title} description={message} />
      <Icon name={trailingIcon} size={18} color="textMuted" />
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
});
