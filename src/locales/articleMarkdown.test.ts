import { parseArticleMarkdown } from './articleMarkdown';

describe('parseArticleMarkdown', () => {
  it('splits paragraphs and keeps their ruby markup', () => {
    expect(parseArticleMarkdown('{丑|うし}の日\n\n二の丑')).toEqual([
      { kind: 'paragraph', text: '{丑|うし}の日' },
      { kind: 'paragraph', text: '二の丑' },
    ]);
  });

  it('removes the marker of a subheading', () => {
    expect(parseArticleMarkdown('## At home')).toEqual([{ kind: 'subheading', text: 'At home' }]);
  });

  it('gives each item of a bullet list a block', () => {
    expect(parseArticleMarkdown('- Rice\n- Salt')).toEqual([
      { kind: 'bulletItem', text: 'Rice' },
      { kind: 'bulletItem', text: 'Salt' },
    ]);
  });

  it('keeps the numbers of a numbered list', () => {
    expect(parseArticleMarkdown('1. Bow\n2. Clap')).toEqual([
      { kind: 'numberedItem', itemNumber: 1, text: 'Bow' },
      { kind: 'numberedItem', itemNumber: 2, text: 'Clap' },
    ]);
  });

  it('reads a line that starts with a date as a paragraph', () => {
    expect(parseArticleMarkdown('1 June is usual.')).toEqual([
      { kind: 'paragraph', text: '1 June is usual.' },
    ]);
  });
});
