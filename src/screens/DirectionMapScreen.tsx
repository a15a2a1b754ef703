import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DirectionControls } from '@/components/directions/DirectionControls';
import { DirectionSheet } from '@/components/directions/DirectionSheet';
import { PresetSheet } from '@/components/directions/PresetSheet';
import { useStyledSectors } from '@/components/directions/useStyledSectors';
import { SectorSearch } from '@/components/map/SectorSearch';
import { ActionIcon } from '@/components/ui/ActionIcon';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { StatusMessage } from '@/components/ui/StatusMessage';
import {
  formatOriginParameter,
  getOriginCoordinates,
  HOME_ORIGIN,
  type DirectionOverlay,
  type Origin,
} from '@/domain/direction';
import { useAppSelector } from '@/hooks/storeHooks';
import { useDefaultedState } from '@/hooks/useDefaultedState';
import { useDirectionSelection } from '@/hooks/useDirectionSelection';
import { useSheetState } from '@/hooks/useSheetState';
import { selectHome } from '@/store/profileSlice';
import { selectSettings } from '@/store/settingsSlice';
import type { DrawerRouteProps } from '@/types/routes';

export function DirectionMapScreen({ navigation }: DrawerRouteProps<'DirectionMap'>) {
  const { t } = useTranslation();
  const home = useAppSelector(selectHome);
  const [origin, setOrigin] = useState<Origin>(HOME_ORIGIN);
  const [radiusKm, setRadiusKm] = useDefaultedState(useAppSelector(selectSettings).defaultRadiusKm);
  const [openSheet, setOpenSheet] = useSheetState<'directions'>();
  const [isPresetSheetOpen, setIsPresetSheetOpen] = useState(false);
  const selection = useDirectionSelection();
  const { system, directionIndexes } = selection;
  const sectors = useStyledSectors(system, directionIndexes);
  const canSavePreset = sectors.length > 0 && getOriginCoordinates(origin, home) !== null;

  const chooseDirections = () => setOpenSheet('directions');
  const openOverlay = (overlay: DirectionOverlay) => {
    setOrigin(overlay.origin);
    setRadiusKm(overlay.radiusKm);
    selection.restoreOverlay(overlay);
    setIsPresetSheetOpen(false);
  };

  const presetsButton = (
    <ActionIcon
      icon="bookmark-outline"
      label={t('map.presets.title')}
      onPress={() => setIsPresetSheetOpen(true)}
    />
  );

  return (
    <Screen header={{ title: t('drawer.DirectionMap'), leading: 'menu', actions: presetsButton }}>
      <SectorSearch
        origin={origin}
        radiusKm={radiusKm}
        sectors={sectors}
        header={
          <DirectionControls
            selection={selection}
            onChooseDirections={chooseDirections}
            onCheckDestination={() =>
              navigation.navigate('Destination', { origin: formatOriginParameter(origin) })
            }
          />
        }
        noDirectionStatus={
          <StatusMessage icon="compass-outline" message={t('map.directions.none')}>
            <Button isCompact label={t('map.directions.choose')} onPress={chooseDirections} />
          </StatusMessage>
        }
        onOriginChange={setOrigin}
        onRadiusChange={setRadiusKm}
      />
      {openSheet === 'directions' && (
        <DirectionSheet selection={selection} sectors={sectors} onClose={() => setOpenSheet(null)} />
      )}
      {isPresetSheetOpen && (
        <PresetSheet
          currentOverlay={canSavePreset ? { origin, system, directionIndexes, radiusKm } : null}
          onOpen={openOverlay}
          onClose={() => setIsPresetSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
