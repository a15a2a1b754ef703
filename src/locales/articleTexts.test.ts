import { ARTICLE_IDS } from '@/domain/articles';
import { type Language, LANGUAGES } from '@/types/language';

import { getArticleBody, getArticleHeading } from './articleTexts';
import { parseRuby, stripRuby } from './ruby';

const BLOCK_MARKER_PATTERN = /^(## |- |\d+\. )/gm;
const READING_PATTERNS: Record<Language, RegExp> = { ja: /^[ぁ-んァ-ンー]+$/, en: /^[A-Za-zāīūēōŌ’ -]+$/ };
const MAX_SUMMARY_LENGTHS: Record<Language, number> = { ja: 18, en: 48 };

interface Tab {
  name: string;
  markdown: string;
}

function getTabs(language: Language): Tab[] {
  return ARTICLE_IDS.flatMap((articleId) => {
    const { origin, customs } = getArticleBody(articleId, language);
    return [
      { name: `${articleId}.origin`, markdown: origin },
      { name: `${articleId}.customs`, markdown: customs },
    ];
  });
}

function findInvalidTabs(language: Language, isValid: (markdown: string) => boolean): string[] {
  return getTabs(language)
    .filter(({ markdown }) => !isValid(markdown))
    .map(({ name }) => name);
}

function getPlainText(markdown: string): string {
  return stripRuby(markdown).replace(BLOCK_MARKER_PATTERN, '');
}

function isSupportedBlock(block: string): boolean {
  const lines = block.split('\n');
  const isParagraphOrSubheading = lines.length === 1 && /^(## )?[^\s#>-]/.test(block);
  const isBulletList = lines.every((line) => line.startsWith('- '));
  const isNumberedList = lines.every((line, index) => line.startsWith(`${index + 1}. `));
  return isParagraphOrSubheading || isBulletList || isNumberedList;
}

describe.each(LANGUAGES)('article texts in %s', (language) => {
  const headings = ARTICLE_IDS.map((articleId) => getArticleHeading(articleId, language));

  it('gives each article its own title', () => {
    expect(new Set(headings.map(({ title }) => title.label)).size).toBe(ARTICLE_IDS.length);
  });

  it('keeps each summary to one line', () => {
    const invalidHeadings = headings.filter(
      ({ summary }) => summary === '' || summary.length > MAX_SUMMARY_LENGTHS[language],
    );
    expect(invalidHeadings).toEqual([]);
  });

  it('gives each article two tabs of its own', () => {
    expect(new Set(getTabs(language).map(({ markdown }) => markdown)).size).toBe(ARTICLE_IDS.length * 2);
  });

  it('uses only paragraphs, subheadings and lists', () => {
    expect(findInvalidTabs(language, (markdown) => markdown.split('\n\n').every(isSupportedBlock))).toEqual(
      [],
    );
  });

  it('has no inline Markdown or malformed ruby markup', () => {
    expect(findInvalidTabs(language, (markdown) => !/[{}|*_`#<>[\]]/.test(getPlainText(markdown)))).toEqual(
      [],
    );
  });

  it('writes readings in the script of the language', () => {
    const markups = [
      ...headings.map(({ title }) => title.ruby),
      ...getTabs(language).map(({ markdown }) => markdown),
    ];
    const invalidSegments = markups
      .flatMap(parseRuby)
      .filter(({ reading }) => reading !== null && !READING_PATTERNS[language].test(reading));
    expect(invalidSegments).toEqual([]);
  });
});

describe('Japanese article texts', () => {
  it('has 200 to 400 characters in each tab, without markup or line breaks', () => {
    const invalidTabs = findInvalidTabs('ja', (markdown) => {
      const characterCount = getPlainText(markdown).replace(/\n/g, '').length;
      return characterCount >= 200 && characterCount <= 400;
    });
    expect(invalidTabs).toEqual([]);
  });

  it('names no direction for Setsubun, since the ehō changes each year', () => {
    const { origin, customs } = getArticleBody('setsubun', 'ja');
    expect(origin + customs).not.toMatch(/東北東|西南西|南南東|北北西/);
  });
});

describe('English article texts', () => {
  it('has at least 50 words in each tab', () => {
    expect(findInvalidTabs('en', (markdown) => getPlainText(markdown).split(/\s+/).length >= 50)).toEqual([]);
  });

  it('never calls the event’s date today or tonight, since an article is read on any date', () => {
    expect(findInvalidTabs('en', (markdown) => !/\b(today|tonight)\b(?!’s)/i.test(markdown))).toEqual([]);
  });

  it('glosses each title', () => {
    expect(ARTICLE_IDS.filter((articleId) => !getArticleHeading(articleId, 'en').title.gloss)).toEqual([]);
  });

  it('has no Japanese outside ruby markup', () => {
    const invalidTabs = findInvalidTabs('en', (markdown) =>
      parseRuby(markdown).every(({ text, reading }) => reading !== null || !/[\u3000-\u9fff]/.test(text)),
    );
    expect(invalidTabs).toEqual([]);
  });
});

describe('getArticleHeading', () => {
  it('does not load the bodies', () => {
    const loadBodies = jest.fn();
    jest.isolateModules(() => {
      jest.doMock('@/locales/ja/articleTexts/bodies', loadBodies);
      const articleTexts: typeof import('./articleTexts') = require('./articleTexts');
      articleTexts.getArticleHeading('setsubun', 'ja');
      jest.dontMock('@/locales/ja/articleTexts/bodies');
    });
    expect(loadBodies).not.toHaveBeenCalled();
  });
});
