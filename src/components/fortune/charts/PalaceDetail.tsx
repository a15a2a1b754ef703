import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { RubyText } from '@/components/ui/RubyText';
import { Tag } from '@/components/ui/Tag';
import { TermText } from '@/components/ui/TermText';
import { TRANSFORMATIONS, type Palace, type ZiweiPlacement, type ZiweiStar } from '@/domain/fortune';
import { useFortuneColors } from '@/hooks/useFortuneColors';
import { useFortuneTexts } from '@/hooks/useFortuneTexts';
import { stripRuby } from '@/locales/ruby';
import { RADII, SPACING, type TextVariant } from '@/theme';

interface PalaceDetailProps {
  placement: ZiweiPlacement;
  palace: Palace;
  /** The major stars alone. */
  isCompact?: boolean;
}

/** One palace's stars, with their readings and transformations. */
export function PalaceDetail({ placement, palace, isCompact }: PalaceDetailProps) {
  const colors = useFortuneColors();
  const { terms, inputs } = useFortuneTexts();
  const minorStars = isCompact ? [] : [...palace.auspiciousStars, ...palace.maleficStars];

  const renderTag = (label: string) => <Tag label={label} backgroundColor={colors.fortuneRaised} />;
  const renderStar = (star: ZiweiStar, variant: TextVariant) => {
    const transformation = TRANSFORMATIONS.find((name) => placement.transformedStars[name] === star);
    return (
      <View key={star} style={styles.item}>
        <TermText term={terms.ziweiStars[star]} variant={variant} />
        {transformation && renderTag(terms.transformations[transformation].label)}
      </View>
    );
  };

  return (
    <View style={[styles.detail, { borderColor: colors.fortuneRaised }]}>
      <View style={styles.item}>
        <RubyText variant="captionBold" color={colors.fortune} align="left">
          {inputs.formatTerm(terms.palaces[palace.name])}
        </RubyText>
        {palace.name === placement.bodyPalace.name && renderTag(stripRuby(inputs.labels.bodyPalace))}
      </View>
      <View style={styles.stars}>
        {palace.majorStars.length === 0 && <AppText color="textMuted">{inputs.noMajorStar}</AppText>}
        {palace.majorStars.map((star) => renderStar(star, 'term'))}
        {minorStars.map((star) => renderStar(star, 'smallTerm'))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  detail: { padding: SPACING.gap, borderWidth: 1, borderRadius: RADII.input, gap: 6 },
  stars: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    columnGap: SPACING.card,
    rowGap: 6,
  },
  item: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    columnGap: SPACING.tight,
  },
});
