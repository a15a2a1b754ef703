import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/Card';
import { InlineMessage } from '@/components/ui/InlineMessage';
import { RubyText } from '@/components/ui/RubyText';
import { Section } from '@/components/ui/Section';
import { TermText } from '@/components/ui/TermText';
import { useLanguage } from '@/context/LanguageContext';
import type { NineStar } from '@/domain/almanac';
import { AFFLICTIONS, type DirectionAssessment, type DirectionPurpose } from '@/domain/direction';
import { useAlmanacTerms } from '@/hooks/useAlmanacTerms';
import { getDirectionTerms } from '@/locales/directionTerms';
import { SPACING } from '@/theme';

import { AssessmentRow } from './AssessmentRow';

interface NineStarAssessmentsProps {
  assessments: readonly DirectionAssessment[];
  purpose: DirectionPurpose;
  personalStar: NineStar | null;
}

/** The verdict on each of the eight directions, and the meaning of each reason that occurs. */
export function NineStarAssessments({ assessments, purpose, personalStar }: NineStarAssessmentsProps) {
  const { t } = useTranslation();
  const { nineStars } = useAlmanacTerms();
  const { afflictions, afflictionExplanations } = getDirectionTerms(useLanguage());
  const reasons = assessments.flatMap((assessment) => assessment.reasons);
  const occurringAfflictions = AFFLICTIONS.filter((id) =>
    reasons.some(({ affliction }) => affliction === id),
  );

  return (
    <>
      <ListCard backgroundColor="background">
        {personalStar !== null && (
          <View style={styles.entry}>
            <RubyText variant="caption" color="textMuted">
              {t('personalDirections.personalStar')}
            </RubyText>
            <TermText term={nineStars[personalStar]} />
          </View>
        )}
        {assessments.map((assessment) => (
          <AssessmentRow key={assessment.directionIndex} {...assessment} />
        ))}
      </ListCard>
      <InlineMessage kind="info">{t(`personalDirections.purposeRules.${purpose}`)}</InlineMessage>
      <Section title={t('personalDirections.glossary')}>
        <ListCard backgroundColor="background">
          {occurringAfflictions.map((affliction) => (
            <View key={affliction} style={styles.entry}>
              <TermText term={afflictions[affliction]} />
              <AppText variant="caption" color="textMuted">
                {afflictionExplanations[affliction]}
              </AppText>
            </View>
          ))}
        </ListCard>
      </Section>
      <InlineMessage kind="info">{t('personalDirections.custom')}</InlineMessage>
    </>
  );
}

const styles = StyleSheet.create({
  entry: { paddingVertical: SPACING.gap, gap: 2 },
});
