import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { DropdownButton } from '@/components/ui/DropdownButton';
import { useDirectionFormats } from '@/hooks/useDirectionFormats';
import type { DirectionSelection } from '@/hooks/useDirectionSelection';
import { SPACING } from '@/theme';

import { NineStarSummary } from './NineStarSummary';

interface DirectionControlsProps {
  selection: DirectionSelection;
  onChooseDirections(): void;
  onCheckDestination(): void;
}

/** The Direction Map's own controls, at the top of the result sheet. */
export function DirectionControls({
  selection,
  onChooseDirections,
  onCheckDestination,
}: DirectionControlsProps) {
  const { t } = useTranslation();
  const { formatSelection } = useDirectionFormats();
  const { system, directionIndexes, nineStar, personalStar } = selection;

  return (
    <>
      {nineStar && personalStar !== null && <NineStarSummary selection={selection} />}
      <View style={styles.row}>
        <DropdownButton
          label={t('map.directions.title')}
          value={
            directionIndexes.length > 0
              ? formatSelection(system, directionIndexes)
              : t('map.directions.choose')
          }
          icon="compass-outline"
          style={styles.directions}
          onPress={onChooseDirections}
        />
        <Button
          isCompact
          appearance="secondary"
          icon="flag-outline"
          label={t('personalDirections.destination.label')}
          onPress={onCheckDestination}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.tight },
  directions: { flexGrow: 1, flexBasis: 130, justifyContent: 'space-between' },
});
