import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/context/ThemeContext';
import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { dismissNotice, selectNotice } from '@/store/noticeSlice';
import { ENTRANCE_DURATION_MS, RADII, SPACING } from '@/theme';

import { ActionIcon } from './ActionIcon';
import { AppText } from './AppText';

const DISPLAY_DURATION_MS = 6000;

export function NoticeBar() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const dispatch = useAppDispatch();
  const notice = useAppSelector(selectNotice);
  const message = notice && t(`notice.${notice.id}`);
  useAnnouncement(message);

  useEffect(() => {
    if (!notice) return;
    const timer = setTimeout(() => dispatch(dismissNotice()), DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [notice, dispatch]);

  if (!notice) return null;
  return (
    <Animated.View
      entering={FadeInDown.duration(ENTRANCE_DURATION_MS)}
      style={[styles.bar, { backgroundColor: colors.text, bottom: insets.bottom + SPACING.gap }]}
    >
      <AppText variant="caption" color="background" style={styles.message}>
        {message}
      </AppText>
      <ActionIcon
        icon="close"
        label={t('common.dismiss')}
        color="background"
        onPress={() => dispatch(dismissNotice())}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: SPACING.gap,
    right: SPACING.gap,
    paddingLeft: SPACING.card,
    paddingRight: 4,
    paddingVertical: 4,
    borderRadius: RADII.card,
    flexDirection: 'row',
    alignItems: 'center',
  },
  message: { flex: 1, paddingVertical: SPACING.tight },
});
