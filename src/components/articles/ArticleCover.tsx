import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { RubyText } from '@/components/ui/RubyText';
import { Tag, TagGroup } from '@/components/ui/Tag';
import { getArticleSeason, type ArticleOccurrence } from '@/domain/articles';
import { useArticleHeading } from '@/hooks/useArticleHeading';
import { PALETTES, RADII, SEASON_PALETTES, SPACING } from '@/theme';

import { SeasonArtwork } from './SeasonArtwork';

interface ArticleCoverProps {
  occurrence: ArticleOccurrence;
  tagLabel: string;
  caption: string;
  titleRole?: 'heading';
}

/** An article's title on its season's artwork, which is dark in both schemes. */
export function ArticleCover({ occurrence, tagLabel, caption, titleRole }: ArticleCoverProps) {
  const { title } = useArticleHeading(occurrence.articleId);
  const season = getArticleSeason(occurrence);
  const { ground, text } = SEASON_PALETTES[season];

  return (
    <View style={[styles.cover, { backgroundColor: ground }]}>
      <SeasonArtwork season={season} />
      <TagGroup>
        <Tag label={tagLabel} color={PALETTES.dark.background} backgroundColor={PALETTES.dark.accent} />
      </TagGroup>
      <View>
        <RubyText variant="headline" color={text} readingColor={text} role={titleRole}>
          {title.ruby}
        </RubyText>
        {title.gloss !== undefined && (
          <AppText variant="term" color={text} style={styles.gloss}>
            {title.gloss}
          </AppText>
        )}
        <AppText color={text}>{caption}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    minHeight: 176,
    padding: SPACING.card,
    borderRadius: RADII.card,
    overflow: 'hidden',
    justifyContent: 'space-between',
    gap: SPACING.gutter,
  },
  gloss: { marginBottom: 4 },
});
