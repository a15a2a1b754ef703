import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { RubyText } from '@/components/ui/RubyText';
import { useLanguage } from '@/context/LanguageContext';
import type { ArticleId } from '@/domain/articles';
import { parseArticleMarkdown, type ArticleBlock } from '@/locales/articleMarkdown';
import { getArticleBody } from '@/locales/articleTexts';
import { stripRuby } from '@/locales/ruby';
import { SPACING } from '@/theme';
import type { ArticleTab } from '@/types/articleTexts';

/** One tab of an article. Text with furigana takes a view per character, so it is costly to render. */
export const ArticleText = memo(function ArticleText({
  articleId,
  tab,
}: {
  articleId: ArticleId;
  tab: ArticleTab;
}) {
  const markdown = getArticleBody(articleId, useLanguage())[tab];
  // Many English tabs have no furigana, and need no room for it between their lines.
  const hasFurigana = stripRuby(markdown) !== markdown;
  return (
    <View style={styles.text}>
      {parseArticleMarkdown(markdown).map((block) => (
        <ArticleBlockText key={block.text} block={block} hasUniformLinePitch={hasFurigana} />
      ))}
    </View>
  );
});

function ArticleBlockText({
  block,
  hasUniformLinePitch,
}: {
  block: ArticleBlock;
  hasUniformLinePitch: boolean;
}) {
  if (block.kind === 'subheading') {
    return (
      <RubyText variant="term" role="heading" style={styles.subheading}>
        {block.text}
      </RubyText>
    );
  }

  const paragraph = (
    <RubyText variant="paragraph" hasUniformLinePitch={hasUniformLinePitch}>
      {block.text}
    </RubyText>
  );
  if (block.kind === 'paragraph') return <View style={styles.paragraph}>{paragraph}</View>;

  return (
    <View style={styles.item}>
      <RubyText
        variant="paragraph"
        color="accent"
        align="center"
        hasUniformLinePitch={hasUniformLinePitch}
        style={styles.marker}
      >
        {block.kind === 'numberedItem' ? String(block.itemNumber) : '•'}
      </RubyText>
      <View style={styles.itemText}>{paragraph}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  text: { paddingHorizontal: 4, gap: 8 },
  paragraph: { marginVertical: 4 },
  subheading: { marginTop: SPACING.card, marginBottom: 2 },
  item: { flexDirection: 'row', alignItems: 'baseline', gap: 10 },
  marker: { minWidth: 14 },
  itemText: { flex: 1 },
});
