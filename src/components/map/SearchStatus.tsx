import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { useTheme } from '@/context/ThemeContext';
import { getLargerRadiusKm } from '@/domain/direction';
import type { PlaceSearch } from '@/hooks/usePlaceSearch';
import { SPACING } from '@/theme';

interface SearchStatusProps {
  search: PlaceSearch;
  radiusKm: number;
  noDirectionStatus: ReactNode;
  onRadiusChange(radiusKm: number): void;
  onSelectAllCategories(): void;
  onChooseOrigin(): void;
}

/** Why the list has no rows, and what to do next. */
export function SearchStatus({ search, radiusKm, ...props }: SearchStatusProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const largerRadiusKm = getLargerRadiusKm(radiusKm);

  switch (search.status) {
    case 'noDirection':
      return props.noDirectionStatus;
    case 'loading':
      return (
        <View style={styles.loading}>
          <ActivityIndicator aria-hidden color={colors.textMuted} />
          <AppText color="textMuted">{t('map.results.loading')}</AppText>
        </View>
      );
    case 'failure':
      return (
        <StatusMessage icon="alert-circle-outline" message={t('map.results.failure')}>
          <Button isCompact label={t('common.retry')} onPress={search.retry} />
        </StatusMessage>
      );
    case 'noCategory':
      return (
        <StatusMessage icon="filter-outline" message={t('map.results.noCategory')}>
          <Button
            isCompact
            label={t('map.results.selectAllCategories')}
            onPress={props.onSelectAllCategories}
          />
        </StatusMessage>
      );
    case 'success':
      return (
        <StatusMessage icon="search-outline" message={t('map.results.empty', { radiusKm })}>
          {largerRadiusKm === null ? (
            <Button isCompact label={t('map.results.changeOrigin')} onPress={props.onChooseOrigin} />
          ) : (
            <Button
              isCompact
              label={t('map.results.widenRadius', { radiusKm: largerRadiusKm })}
              onPress={() => props.onRadiusChange(largerRadiusKm)}
            />
          )}
        </StatusMessage>
      );
  }
}

const styles = StyleSheet.create({
  loading: { padding: 2 * SPACING.gutter, alignItems: 'center', gap: SPACING.gap },
});
