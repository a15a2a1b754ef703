import { getArticleMonthsOfYear, getCurrentArticleMonths, getNextOccurrence } from './listing';
import { getArticleOccurrences } from './occurrences';

function getListedMonths(today: string): string[] {
  return getCurrentArticleMonths(today).map(({ year, month }) => `${year}/${month}`);
}

function getListedArticleIds(today: string): string[][] {
  return getCurrentArticleMonths(today).map(({ occurrences }) =>
    occurrences.map(({ articleId }) => articleId),
  );
}

describe('getCurrentArticleMonths', () => {
  it("lists all of this month's and next month's articles", () => {
    expect(getListedArticleIds('2027-07-14')).toEqual([
      ['hangesho', 'tanabata', 'chugen', 'doyoNoUshi', 'taisho'],
      ['doyoNoUshi', 'risshu', 'obon', 'okuribi', 'shosho'],
    ]);
  });

  it("takes January's dates from the next year in December", () => {
    expect(getCurrentArticleMonths('2024-12-20')[1]?.occurrences).toContainEqual({
      articleId: 'kyushogatsu',
      date: '2025-01-29',
    });
  });

  it.each([
    ['2025-01-31', ['2025/1', '2025/2']],
    ['2025-12-31', ['2025/12', '2026/1']],
    ['1600-01-01', ['1600/1', '1600/2']],
    ['2200-11-30', ['2200/11', '2200/12']],
    ['2200-12-01', ['2200/12']],
  ])('on %s lists the months %j', (today, expectedMonths) => {
    expect(getListedMonths(today)).toEqual(expectedMonths);
  });

  it('includes a period from last month while it is under way', () => {
    expect(getListedArticleIds('2025-04-10')[0]).toEqual(['hanami', 'seimei', 'hanamatsuri', 'jusanMairi']);
  });

  it('omits a period from last month once it has ended', () => {
    expect(getListedArticleIds('2025-04-11')[0]).toEqual(['seimei', 'hanamatsuri', 'jusanMairi']);
  });

  it('rejects an unsupported date', () => {
    expect(() => getCurrentArticleMonths('2201-01-01')).toThrow(/2201-01-01/);
  });
});

describe('getArticleMonthsOfYear', () => {
  it('lists each occurrence of the year once, in order', () => {
    expect(getArticleMonthsOfYear(2025).flatMap(({ occurrences }) => occurrences)).toEqual(
      getArticleOccurrences(2025),
    );
  });
});

describe('getNextOccurrence', () => {
  it('returns the next article to start', () => {
    expect(getNextOccurrence('2025-07-16')).toEqual({ articleId: 'doyoNoUshi', date: '2025-07-19' });
  });

  it("returns today's article", () => {
    expect(getNextOccurrence('2025-02-02').articleId).toBe('setsubun');
  });

  it('skips a period that is under way', () => {
    expect(getNextOccurrence('2025-08-14').articleId).toBe('okuribi');
  });

  it('has a result on the last supported date', () => {
    expect(getNextOccurrence('2200-12-31').articleId).toBe('omisoka');
  });
});
