import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/context/ThemeContext';
import { RADII, SPACING } from '@/theme';

import { ActionIcon } from './ActionIcon';
import { AppText } from './AppText';

interface SheetProps {
  /** Plain text. It names the dialog, and is its heading unless `heading` is given. */
  title: string;
  heading?: ReactNode;
  /** Takes the full height and leaves scrolling to the content, for a virtualised list. */
  isFullHeight?: boolean;
  /** Stays below the scrolling content. */
  footer?: ReactNode;
  onClose(): void;
  children: ReactNode;
}

/**
 * A modal bottom sheet, open while it is mounted. The scrim, the close button and Android's back
 * button call `onClose`. It covers the notice bar, so it shows its own failures inline.
 */
export function Sheet({ title, heading, isFullHeight, footer, onClose, children }: SheetProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.fill, { backgroundColor: colors.scrim }]}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          style={[{ minHeight: insets.top + 24 }, !isFullHeight && styles.fill]}
          onPress={onClose}
        />
        <View
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            isFullHeight && styles.fill,
            { backgroundColor: colors.surface, paddingBottom: insets.bottom },
          ]}
        >
          <View style={styles.header}>
            <View style={styles.heading}>
              {heading ?? (
                <AppText variant="term" role="heading">
                  {title}
                </AppText>
              )}
            </View>
            <ActionIcon icon="close" label={t('common.close')} color="textMuted" onPress={onClose} />
          </View>
          {isFullHeight ? (
            <View style={styles.fill}>{children}</View>
          ) : (
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          )}
          {footer && <View style={styles.footer}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sheet: { flexShrink: 1, borderTopLeftRadius: RADII.sheet, borderTopRightRadius: RADII.sheet },
  header: {
    paddingTop: SPACING.gap,
    paddingBottom: SPACING.tight,
    paddingLeft: SPACING.gutter,
    paddingRight: SPACING.tight,
    flexDirection: 'row',
    alignItems: 'center',
  },
  heading: { flex: 1 },
  content: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.gutter, gap: SPACING.gap },
  footer: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.gap, paddingTop: SPACING.tight },
});
