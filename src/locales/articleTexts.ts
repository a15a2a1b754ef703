import type { ArticleId } from '@/domain/articles';
import type { ArticleBodies, ArticleBody, ArticleHeading, ArticleHeadings } from '@/types/articleTexts';
import type { Language } from '@/types/language';

// Headings and bodies load separately, so that a link to an article does not evaluate the bodies.
const HEADING_LOADERS: Record<Language, () => { headings: ArticleHeadings }> = {
  ja: () => require('@/locales/ja/articleTexts/headings'),
  en: () => require('@/locales/en/articleTexts/headings'),
};

const BODY_LOADERS: Record<Language, () => { bodies: ArticleBodies }> = {
  ja: () => require('@/locales/ja/articleTexts/bodies'),
  en: () => require('@/locales/en/articleTexts/bodies'),
};

export function getArticleHeading(articleId: ArticleId, language: Language): ArticleHeading {
  return HEADING_LOADERS[language]().headings[articleId];
}

export function getArticleBody(articleId: ArticleId, language: Language): ArticleBody {
  return BODY_LOADERS[language]().bodies[articleId];
}
