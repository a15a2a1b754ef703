import { StyleSheet, View } from 'react-native';

import type { StyledSector } from '@/components/map/types';
import { AppText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/Card';
import { TermText } from '@/components/ui/TermText';
import { useLanguage } from '@/context/LanguageContext';
import { getDirectionIndex, type DirectionSystem } from '@/domain/direction';
import { getPointTerm } from '@/locales/directionTerms';
import { formatSectorRange } from '@/locales/mapFormats';
import { RADII, SPACING } from '@/theme';

interface SelectedDirectionListProps {
  system: DirectionSystem;
  sectors: readonly StyledSector[];
}

/** The colour, name, reading and bearings of each selected direction. */
export function SelectedDirectionList({ system, sectors }: SelectedDirectionListProps) {
  const language = useLanguage();
  return (
    <ListCard backgroundColor="background">
      {sectors.map((sector) => (
        <View key={sector.centerDeg} style={styles.row}>
          <View style={styles.name}>
            <View style={[styles.swatch, { backgroundColor: sector.color }]} />
            <TermText term={getPointTerm(language, system, getDirectionIndex(system, sector.centerDeg))} />
          </View>
          <AppText variant="caption" color="textMuted">
            {formatSectorRange(sector)}
          </AppText>
        </View>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingVertical: SPACING.tight,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.gap,
  },
  name: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  swatch: { width: 12, height: 12, borderRadius: RADII.pill },
});
