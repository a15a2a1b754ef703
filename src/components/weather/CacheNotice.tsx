import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { InlineMessage } from '@/components/ui/InlineMessage';
import { useRelativeTimeFormat } from '@/hooks/useRelativeTimeFormat';
import { useToday } from '@/hooks/useToday';
import type { Weather } from '@/hooks/useWeather';
import { SPACING } from '@/theme';

import { RetryButton } from './RetryButton';

/** Says how old the forecast is when it cannot be refreshed, or that it could not be stored. */
export function CacheNotice({ weather }: { weather: Weather }) {
  const { t } = useTranslation();
  const formatTime = useRelativeTimeFormat(useToday());
  const { current, hasFailed, isOnline, isCacheUnsaved } = weather;

  if (!current) return null;
  if (isOnline && !hasFailed) {
    return isCacheUnsaved ? <InlineMessage kind="info">{t('weather.unsaved')}</InlineMessage> : null;
  }

  const time = formatTime(new Date(current.cache.fetchedAt));
  return (
    <View style={styles.row}>
      <View style={styles.message}>
        <InlineMessage kind="info">
          {t(isOnline ? 'weather.asOfFailure' : 'weather.asOfOffline', { time })}
        </InlineMessage>
      </View>
      {hasFailed && (
        <View style={styles.retry}>
          <RetryButton weather={weather} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  message: { flex: 1 },
  // The touch target reaches into the gaps around the line, so that the line stays low.
  retry: { marginVertical: -SPACING.tight, marginRight: -SPACING.gap },
});
