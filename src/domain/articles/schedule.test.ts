import { getArticleSchedule, getUpcomingArticleYear } from './schedule';

describe('getUpcomingArticleYear', () => {
  it.each([
    ['setsubun', '2025-02-02', 2025],
    ['setsubun', '2025-02-03', 2026],
    ['obon', '2025-08-16', 2025],
    ['doyoNoUshi', '2025-07-20', 2025],
    ['setsubun', '2200-12-31', 2200],
  ] as const)('for %s on %s is %i', (articleId, today, expectedYear) => {
    expect(getUpcomingArticleYear(articleId, today)).toBe(expectedYear);
  });
});

describe('getArticleSchedule', () => {
  it.each([
    [2025, [2025, 2026]],
    [2026, [2025, 2026]],
    [2024, [2024, 2025]],
    [2040, [2040, 2041]],
    [2200, [2200]],
  ])('in 2025, lists for the selected year %i the years %j', (selectedYear, expectedYears) => {
    const { years } = getArticleSchedule('setsubun', selectedYear, '2025-07-01');
    expect(years.map(({ year }) => year)).toEqual(expectedYears);
  });

  it.each([
    ['2025-07-19', '2025-07-19'],
    ['2025-07-20', '2025-07-31'],
    ['2025-08-01', '2025-07-31'],
  ])('on %s features the Day of the Ox on %s', (today, expectedDate) => {
    expect(getArticleSchedule('doyoNoUshi', 2025, today).featuredOccurrence.date).toBe(expectedDate);
  });
});
