import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListCard } from '@/components/ui/Card';
import { InlineMessage } from '@/components/ui/InlineMessage';
import { LinkRow } from '@/components/ui/LinkRow';
import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { useFormats } from '@/hooks/useFormats';
import { useMapView } from '@/hooks/useMapView';
import { saveHomePoint, selectHome } from '@/store/profileSlice';
import { SPACING } from '@/theme';

interface LocationShortcutsProps {
  /** Shown with the row that opens the point picker. */
  pointHint?: string;
  onSelectHome(): void;
  onEnterPostalCode(): void;
  onChooseHomePoint(): void;
  onChoosePoint(): void;
}

/** The choices other than a municipality. Those that need the map are left out while it is unavailable. */
export function LocationShortcuts({ pointHint, ...props }: LocationShortcutsProps) {
  const { t } = useTranslation();
  const { formatMunicipality } = useFormats();
  const dispatch = useAppDispatch();
  const home = useAppSelector(selectHome);
  const { MapView } = useMapView();
  const [hasResetFailed, setHasResetFailed] = useState(false);
  const municipality = home && formatMunicipality(home.municipality);

  const resetHomePoint = async () =>
    setHasResetFailed(saveHomePoint.rejected.match(await dispatch(saveHomePoint(null))));

  return (
    <View style={styles.shortcuts}>
      <ListCard backgroundColor="background">
        {home ? (
          <LinkRow
            icon="home-outline"
            title={t('map.location.home')}
            description={t(
              home.exactPoint ? 'map.location.homePointDescription' : 'map.location.homeCenterDescription',
              { municipality },
            )}
            trailingIcon={null}
            onPress={props.onSelectHome}
          />
        ) : (
          <LinkRow
            icon="home-outline"
            title={t('map.noHome.enterPostalCode')}
            onPress={props.onEnterPostalCode}
          />
        )}
        {home && MapView && (
          <LinkRow icon="locate-outline" title={t('map.homePoint.title')} onPress={props.onChooseHomePoint} />
        )}
        {home?.exactPoint && (
          <LinkRow
            icon="refresh-outline"
            title={t('map.homePoint.reset', { municipality })}
            trailingIcon={null}
            onPress={resetHomePoint}
          />
        )}
        {MapView && (
          <LinkRow
            icon="pin-outline"
            title={t('map.location.choosePoint')}
            description={pointHint}
            onPress={props.onChoosePoint}
          />
        )}
      </ListCard>
      {hasResetFailed && <InlineMessage kind="error">{t('notice.saveFailed')}</InlineMessage>}
    </View>
  );
}

const styles = StyleSheet.create({
  shortcuts: { marginBottom: SPACING.tight, gap: SPACING.tight },
});
