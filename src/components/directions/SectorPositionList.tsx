import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/Card';
import { TermText } from '@/components/ui/TermText';
import { useLanguage } from '@/context/LanguageContext';
import { DIRECTION_SYSTEMS, type DestinationCheck } from '@/domain/direction';
import { useDirectionFormats } from '@/hooks/useDirectionFormats';
import { getPointTerm } from '@/locales/directionTerms';
import { formatAngle, formatDistance } from '@/locales/mapFormats';
import { SPACING } from '@/theme';

/** The destination's sector in each system, and how near it lies to a boundary. */
export function SectorPositionList({ positions }: Pick<DestinationCheck, 'positions'>) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatSystem } = useDirectionFormats();

  return (
    <ListCard>
      {DIRECTION_SYSTEMS.map((system) => {
        const { directionIndex, adjacentDirectionIndex, isNearBoundary, ...position } = positions[system];
        const systemName = formatSystem(system);
        const term = getPointTerm(language, system, directionIndex);
        const boundary = t(`personalDirections.destination.${isNearBoundary ? 'nearBoundary' : 'boundary'}`, {
          direction: getPointTerm(language, system, adjacentDirectionIndex).label,
          angle: formatAngle(position.boundaryOffsetDeg),
          distance: formatDistance(position.boundaryDistanceKm),
        });
        return (
          <View
            key={system}
            accessible
            role="group"
            aria-label={`${systemName}, ${term.label}, ${boundary}`}
            style={styles.row}
          >
            <View style={styles.heading}>
              <AppText>{systemName}</AppText>
              <TermText term={term} align="right" />
            </View>
            <AppText
              variant={isNearBoundary ? 'captionBold' : 'caption'}
              color={isNearBoundary ? 'accent' : 'textMuted'}
            >
              {boundary}
            </AppText>
          </View>
        );
      })}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 10 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.gap,
  },
});
