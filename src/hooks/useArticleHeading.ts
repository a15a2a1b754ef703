import { useLanguage } from '@/context/LanguageContext';
import type { ArticleId } from '@/domain/articles';
import { getArticleHeading } from '@/locales/articleTexts';
import type { ArticleHeading } from '@/types/articleTexts';

/** `spokenText` is the whole heading as a screen reader says it. */
export function useArticleHeading(articleId: ArticleId): ArticleHeading & { spokenText: string } {
  const { title, summary } = getArticleHeading(articleId, useLanguage());
  return { title, summary, spokenText: [title.label, title.gloss, summary].filter(Boolean).join(', ') };
}
