import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { useLanguage } from '@/context/LanguageContext';
import { getSector, type DirectionAssessment } from '@/domain/direction';
import { useFormats } from '@/hooks/useFormats';
import { getDirectionTerms, getPointTerm } from '@/locales/directionTerms';
import { formatSectorRange } from '@/locales/mapFormats';
import { SPACING } from '@/theme';

const BOARD_PERIODS = ['year', 'month'] as const;

const VERDICT_ICONS = {
  lucky: { name: 'checkmark-circle', color: 'success' },
  unlucky: { name: 'close-circle-outline', color: 'textMuted' },
  unknown: { name: 'help-circle-outline', color: 'textMuted' },
} as const;

/** One nine-star direction: lucky, or the reasons against it on each board. */
export function AssessmentRow({ directionIndex, isLucky, reasons }: DirectionAssessment) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatList } = useFormats();
  const { afflictions } = getDirectionTerms(language);
  const name = getPointTerm(language, 'nineStar', directionIndex).label;
  const verdictWithoutReason = isLucky ? 'lucky' : 'unknown';
  const verdict = reasons.length > 0 ? 'unlucky' : verdictWithoutReason;

  const reasonLines = BOARD_PERIODS.flatMap((period) => {
    const labels = reasons
      .filter((reason) => reason.period === period)
      .map(({ affliction }) => afflictions[affliction].gloss ?? afflictions[affliction].label);
    return labels.length > 0
      ? [t(`personalDirections.boards.${period}`, { reasons: formatList(labels) })]
      : [];
  });
  const lines = verdict === 'unlucky' ? reasonLines : [t(`personalDirections.${verdict}`)];

  return (
    <View accessible role="group" aria-label={[name, ...lines].join(', ')} style={styles.row}>
      <Icon {...VERDICT_ICONS[verdict]} size={22} />
      <View style={styles.texts}>
        <View style={styles.heading}>
          <AppText variant="bodyBold">{name}</AppText>
          <AppText variant="caption" color="textMuted">
            {formatSectorRange(getSector('nineStar', directionIndex))}
          </AppText>
        </View>
        <AppText variant={isLucky ? 'captionBold' : 'caption'} color={isLucky ? 'success' : 'textMuted'}>
          {lines.join('\n')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 10, flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  texts: { flex: 1 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
});
