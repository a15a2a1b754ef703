import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { DropdownButton } from '@/components/ui/DropdownButton';
import { useTheme } from '@/context/ThemeContext';
import { useDirectionFormats } from '@/hooks/useDirectionFormats';
import type { DirectionSelection } from '@/hooks/useDirectionSelection';
import { SPACING } from '@/theme';

import { NineStarSummary } from './NineStarSummary';

/** Below this, at the default text size, the destination button wraps to its own line. */
const MIN_DROPDOWN_WIDTH = 140;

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
  const { fontScale } = useTheme();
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
          style={[styles.directions, { flexBasis: MIN_DROPDOWN_WIDTH * fontScale }]}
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
  directions: { flexGrow: 1, justifyContent: 'space-between' },
});
