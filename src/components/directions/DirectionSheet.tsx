import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { StyledSector } from '@/components/map/types';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import type { DirectionSelection } from '@/hooks/useDirectionSelection';
import { SPACING } from '@/theme';

import { BirthDatePrompt } from './BirthDatePrompt';
import { CompassDial } from './CompassDial';
import { NineStarAssessments } from './NineStarAssessments';
import { NineStarSummary } from './NineStarSummary';
import { PlanDateField } from './PlanDateField';
import { PurposeControl } from './PurposeControl';
import { SelectedDirectionList } from './SelectedDirectionList';
import { SystemControl } from './SystemControl';

interface DirectionSheetProps {
  selection: DirectionSelection;
  sectors: readonly StyledSector[];
  onClose(): void;
}

export function DirectionSheet({ selection, sectors, onClose }: DirectionSheetProps) {
  const { t } = useTranslation();
  const { system, nineStar, purpose, personalStar } = selection;

  const footer = (
    <View style={styles.footer}>
      <Button
        appearance="secondary"
        label={t('map.directions.clear')}
        disabled={sectors.length === 0}
        onPress={selection.clearDirections}
      />
      <Button label={t('map.directions.done')} style={styles.done} onPress={onClose} />
    </View>
  );

  // At full height, the dial stays under the finger as the list below it grows.
  return (
    <Sheet isFullHeight title={t('map.directions.title')} footer={footer} onClose={onClose}>
      <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <SystemControl system={system} onChange={selection.setSystem} />
        {nineStar && (
          <>
            <PurposeControl purpose={purpose} onChange={selection.setPurpose} />
            <PlanDateField date={selection.date} month={nineStar} onChange={selection.setDate} />
            {personalStar === null ? (
              <BirthDatePrompt onLeave={onClose} />
            ) : (
              <NineStarSummary selection={selection} />
            )}
          </>
        )}
        <CompassDial system={system} selectedSectors={sectors} onToggle={selection.toggleDirection} />
        {nineStar && (
          <NineStarAssessments
            assessments={nineStar.assessments}
            purpose={purpose}
            personalStar={personalStar}
          />
        )}
        {!nineStar && sectors.length > 0 && <SelectedDirectionList system={system} sectors={sectors} />}
        {!nineStar && sectors.length === 0 && (
          <AppText variant="caption" color="textMuted" align="center">
            {t('map.directions.dialHint')}
          </AppText>
        )}
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.gutter, gap: SPACING.gap },
  footer: { flexDirection: 'row', gap: SPACING.tight },
  done: { flex: 1 },
});
