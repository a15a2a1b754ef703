import { getLunarDate, getSolarTerms } from '../almanac';
import { getDayPillar } from '../sexagenary';
import { countDaysBetween, getDateParts, getJapanDate, MAX_YEAR, MIN_YEAR } from '../time';
import { ARTICLE_IDS, type ArticleId } from './catalog';
import { getArticleMonthsOfYear } from './listing';
import { getOccurrencesOfArticle } from './occurrences';

const YEARS = Array.from({ length: MAX_YEAR - MIN_YEAR + 1 }, (_, index) => MIN_YEAR + index);

function getDates(articleId: ArticleId, year: number): string[] {
  return getOccurrencesOfArticle(articleId, year).map(({ date }) => date);
}

describe('article dates', () => {
  it.each<[ArticleId, number, string[]]>([
    ['setsubun', 2024, ['2024-02-03']],
    ['setsubun', 2025, ['2025-02-02']],
    ['risshun', 2021, ['2021-02-03']],
    ['kanNoIri', 2025, ['2025-01-05']],
    ['hachijuhachiya', 2025, ['2025-05-01']],
    ['toji', 2024, ['2024-12-21']],
    ['kyushogatsu', 2025, ['2025-01-29']],
    ['jugoya', 2025, ['2025-10-06']],
    ['jusanya', 2025, ['2025-11-02']],
    ['tokanya', 2025, ['2025-11-29']],
    ['hatsuuma', 2025, ['2025-02-06']],
    ['doyoNoUshi', 2025, ['2025-07-19', '2025-07-31']],
    ['doyoNoUshi', 2026, ['2026-07-26']],
    ['toriNoIchi', 2024, ['2024-11-05', '2024-11-17', '2024-11-29']],
    ['toriNoIchi', 2025, ['2025-11-12', '2025-11-24']],
    ['shanichi', 2016, ['2016-03-17', '2016-09-23']],
    ['inoko', 2018, ['2018-11-15']],
    ['inoko', 2024, ['2024-11-07']],
    ['shanichi', 2025, ['2025-03-20', '2025-09-26']],
    ['koromogae', 2025, ['2025-06-01', '2025-10-01']],
  ])('puts %s of %i on %j', (articleId, year, expectedDates) => {
    expect(getDates(articleId, year)).toEqual(expectedDates);
  });

  it('counts 1 February as hatsuuma when it is a 午 day', () => {
    expect(getDates('hatsuuma', 2026)).toEqual(['2026-02-01']);
  });

  it("follows Japan's lunar new year, which in 2027 is a day after China's", () => {
    expect(getDates('kyushogatsu', 2027)).toEqual(['2027-02-07']);
  });

  it('skips the 13th of leap month 9 in 2014', () => {
    expect(getDates('jusanya', 2014)).toEqual(['2014-10-06']);
  });

  it('counts inoko from the lunar month, not from 1 November', () => {
    expect(getDates('inoko', 2023)).toEqual(['2023-11-13']);
  });

  it('takes the later shanichi when the equinox is at 12:06 on a 癸 day', () => {
    expect(getDates('shanichi', 2024)).toContain('2024-03-25');
  });

  it('takes the earlier shanichi when the equinox is at 05:02 on a 癸 day', () => {
    expect(getDates('shanichi', 2017)).toContain('2017-09-18');
  });
});

describe('every year from 1600 to 2200', () => {
  const months = YEARS.flatMap(getArticleMonthsOfYear);
  const occurrences = months.flatMap((month) => month.occurrences);

  function getAllDates(articleId: ArticleId): string[] {
    return occurrences.filter((occurrence) => occurrence.articleId === articleId).map(({ date }) => date);
  }

  it.each(ARTICLE_IDS)('has a date for %s', (articleId) => {
    expect([...new Set(getAllDates(articleId).map((date) => getDateParts(date).year))]).toEqual(YEARS);
  });

  it('ends each period in the year that it starts in', () => {
    const invalidOccurrences = occurrences.filter(
      ({ date, endDate = date }) => getDateParts(endDate).year !== getDateParts(date).year,
    );
    expect(invalidOccurrences).toEqual([]);
  });

  it('has at least three different articles starting in each month', () => {
    const invalidMonths = months.filter(
      (month) => new Set(month.occurrences.map(({ articleId }) => articleId)).size < 3,
    );
    expect(invalidMonths).toEqual([]);
  });

  it.each<[ArticleId, number, number]>([
    ['kyushogatsu', 1, 1],
    ['jugoya', 8, 15],
    ['jusanya', 9, 13],
    ['tokanya', 10, 10],
  ])('has %s on lunar %i/%i of a month that is not leap', (articleId, lunarMonth, lunarDay) => {
    expect(getAllDates(articleId).map(getLunarDate)).toEqual(
      YEARS.map((lunarYear) => ({ lunarYear, lunarMonth, lunarDay, isLeapMonth: false })),
    );
  });

  it('has inoko on the first 亥 day of lunar month 10', () => {
    const invalidDates = getAllDates('inoko').filter((date) => {
      const { lunarMonth, lunarDay, isLeapMonth } = getLunarDate(date);
      return !getDayPillar(date).endsWith('亥') || lunarMonth !== 10 || lunarDay > 12 || isLeapMonth;
    });
    expect(invalidDates).toEqual([]);
  });

  it('has shanichi on a 戊 day within five days of each equinox', () => {
    const invalidDates = YEARS.flatMap((year) => {
      const equinoxDates = getSolarTerms(year)
        .filter(({ id }) => id === 'shunbun' || id === 'shubun')
        .map(({ instant }) => getJapanDate(instant));
      return getDates('shanichi', year).filter(
        (date) =>
          !getDayPillar(date).startsWith('戊') ||
          equinoxDates.every((equinoxDate) => Math.abs(countDaysBetween(equinoxDate, date)) > 5),
      );
    });
    expect(invalidDates).toEqual([]);
  });
});
