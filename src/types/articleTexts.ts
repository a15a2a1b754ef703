import type { ArticleId } from '@/domain/articles';

import type { Term } from './term';

/** What a list row or a link shows. */
export interface ArticleHeading {
  title: Term;
  /** One line of plain text. */
  summary: string;
}

/**
 * The two tabs, in Markdown with ruby markup. Blocks are separated by a blank line, and each is a paragraph,
 * a `## ` subheading, a `- ` list or a `1. ` list.
 */
export interface ArticleBody {
  origin: string;
  /** The "What to do" tab. */
  customs: string;
}

export type ArticleTab = keyof ArticleBody;
export type ArticleHeadings = Record<ArticleId, ArticleHeading>;
export type ArticleBodies = Record<ArticleId, ArticleBody>;
