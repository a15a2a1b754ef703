import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { ActionIcon } from '@/components/ui/ActionIcon';
import { useTheme } from '@/context/ThemeContext';
import type { Weather } from '@/hooks/useWeather';
import { SIZES } from '@/theme';

/** A spinner takes its place while a request is pending. */
export function RetryButton({ weather: { isLoading, retry } }: { weather: Weather }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return isLoading ? (
    <ActivityIndicator aria-label={t('weather.loading')} color={colors.textMuted} style={styles.spinner} />
  ) : (
    <ActionIcon icon="refresh" color="accent" label={t('common.retry')} onPress={retry} />
  );
}

const styles = StyleSheet.create({
  spinner: { width: SIZES.touchTarget, height: SIZES.touchTarget },
});
