import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { ColorToken } from '@/theme';

import { AppText, useFontStyle } from './AppText';
import { Icon, type IconName } from './Icon';

const APPEARANCES = {
  error: { icon: 'alert-circle', color: 'error' },
  success: { icon: 'checkmark-circle', color: 'success' },
  info: { icon: 'information-circle-outline', color: 'textMuted' },
} satisfies Record<string, { icon: IconName; color: ColorToken }>;

interface InlineMessageProps {
  kind: keyof typeof APPEARANCES;
  children: string;
}

/** One line beside the field or control that it concerns. */
export function InlineMessage({ kind, children }: InlineMessageProps) {
  const { icon, color } = APPEARANCES[kind];
  const { lineHeight } = useFontStyle('caption');
  useAnnouncement(kind === 'error' ? children : null);

  return (
    <View style={styles.row}>
      <View style={[styles.icon, { height: lineHeight }]}>
        <Icon name={icon} size={16} color={color} />
      </View>
      <AppText variant="caption" color={color} style={styles.text}>
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 5 },
  icon: { justifyContent: 'center' },
  text: { flexShrink: 1 },
});
