import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { RowText } from '@/components/ui/RowText';
import type { Weather } from '@/hooks/useWeather';
import { SPACING } from '@/theme';

import { RetryButton } from './RetryButton';

/** The loading and failed states of a date that has no forecast. */
export function MissingWeather({ weather }: { weather: Weather }) {
  const { t } = useTranslation();
  const { isLoading, isOnline } = weather;

  return (
    <View style={styles.row}>
      <Icon name={isLoading ? 'cloud-outline' : 'cloud-offline-outline'} size={24} color="textMuted" />
      {isLoading ? (
        <RowText title={t('weather.loading')} color="textMuted" />
      ) : (
        <RowText
          title={t('weather.unavailable')}
          description={t(isOnline ? 'weather.unavailableOnline' : 'weather.unavailableOffline')}
        />
      )}
      <RetryButton weather={weather} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    // The retry button's icon, not its touch target, lines up with the card's padding.
    marginRight: -SPACING.gap,
  },
});
