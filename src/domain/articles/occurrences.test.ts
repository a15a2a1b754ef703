import {
  type ArticleOccurrence,
  getArticleOccurrences,
  getOccurrencesOnDate,
  getOccurrenceStatus,
} from './occurrences';

function getArticleIdsOnDate(date: string): string[] {
  return getOccurrencesOnDate(date).map(({ articleId }) => articleId);
}

describe('getArticleOccurrences', () => {
  it('gives a single day no end date', () => {
    expect(getArticleOccurrences(2025).find(({ articleId }) => articleId === 'setsubun')).toStrictEqual({
      articleId: 'setsubun',
      date: '2025-02-02',
    });
  });

  it.each([
    { articleId: 'springHigan', date: '2025-03-17', endDate: '2025-03-23' },
    { articleId: 'hanami', date: '2025-03-25', endDate: '2025-04-10' },
    { articleId: 'obon', date: '2025-08-13', endDate: '2025-08-16' },
  ])('gives $articleId its first and last date', (expectedOccurrence) => {
    expect(getArticleOccurrences(2025)).toContainEqual(expectedOccurrence);
  });

  it('sorts by date', () => {
    const dates = getArticleOccurrences(2025).map(({ date }) => date);
    expect(dates).toEqual([...dates].sort());
  });

  it.each([1599, 2201, 2025.5])('rejects the year %d', (year) => {
    expect(() => getArticleOccurrences(year)).toThrow(new RegExp(`year ${year} `));
  });
});

describe('getOccurrenceStatus', () => {
  const obon: ArticleOccurrence = { articleId: 'obon', date: '2025-08-13', endDate: '2025-08-16' };

  it.each([
    ['2025-08-12', 'upcoming'],
    ['2025-08-13', 'today'],
    ['2025-08-14', 'underWay'],
    ['2025-08-16', 'underWay'],
    ['2025-08-17', 'past'],
  ])('on %s reports Obon as %s', (today, expectedStatus) => {
    expect(getOccurrenceStatus(obon, today)).toBe(expectedStatus);
  });

  it('reports a single day as past on the next day', () => {
    expect(getOccurrenceStatus({ articleId: 'tanabata', date: '2025-07-07' }, '2025-07-08')).toBe('past');
  });
});

describe('getOccurrencesOnDate', () => {
  it("puts the date's own article before a period under way", () => {
    expect(getArticleIdsOnDate('2025-08-16')).toEqual(['okuribi', 'obon']);
  });

  it('keeps the catalogue order of articles that start together', () => {
    expect(getArticleIdsOnDate('2025-01-01')).toEqual(['shogatsu', 'hatsumode']);
  });

  it('is empty on a date without an article', () => {
    expect(getOccurrencesOnDate('2025-05-25')).toEqual([]);
  });

  it('rejects an impossible date', () => {
    expect(() => getOccurrencesOnDate('2025-02-30')).toThrow(/2025-02-30/);
  });
});
