/** One line of an article's tab. `text` keeps its ruby markup. */
export type ArticleBlock =
  | { kind: 'paragraph' | 'subheading' | 'bulletItem'; text: string }
  | { kind: 'numberedItem'; itemNumber: number; text: string };

const LINE_PATTERN = /^(?:(##|-|\d+\.) )?(.*)$/;

function parseLine(line: string): ArticleBlock {
  const [, marker, text = ''] = LINE_PATTERN.exec(line) ?? [];
  if (marker === undefined) return { kind: 'paragraph', text };
  if (marker === '##') return { kind: 'subheading', text };
  if (marker === '-') return { kind: 'bulletItem', text };
  return { kind: 'numberedItem', itemNumber: parseInt(marker, 10), text };
}

/** Parses the Markdown subset of `ArticleBody`, in which each block or list item is one line. */
export function parseArticleMarkdown(markdown: string): ArticleBlock[] {
  return markdown.split(/\n+/).map(parseLine);
}
