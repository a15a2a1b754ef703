import { execFileSync } from 'node:child_process';

import { getHoliday } from '.';
import { addDays } from '../time';

function listHolidayDates(startDate: string, endDate: string): string[] {
  const dates: string[] = [];
  for (let date = startDate; date <= endDate; date = addDays(date, 1)) {
    if (getHoliday(date) !== null) {
      dates.push(date);
    }
  }
  return dates;
}

it.each([
  ['1973-02-12', null],
  ['1973-04-30', 'substituteHoliday'],
  ['1986-05-04', null],
  ['1988-05-04', 'citizensHoliday'],
  ['1988-04-29', 'emperorsBirthday'],
  ['1989-04-29', 'greeneryDay'],
  ['2007-04-29', 'showaDay'],
  ['2008-05-06', 'substituteHoliday'],
  ['2019-04-30', 'citizensHoliday'],
  ['2019-12-23', null],
  ['2020-07-24', 'sportsDay'],
  ['2021-08-09', 'substituteHoliday'],
  ['2026-01-12', 'comingOfAgeDay'],
  ['2026-03-20', 'vernalEquinoxDay'],
  ['2026-09-22', 'citizensHoliday'],
])('gives %s the holiday %s', (date, holiday) => {
  expect(getHoliday(date)).toBe(holiday);
});

it('has no holiday before the act of July 1948', () => {
  expect(listHolidayDates('1940-01-01', '1948-12-31')).toEqual(['1948-09-23', '1948-11-03', '1948-11-23']);
});

it('agrees with japanese-holidays from 1948 to 2070', () => {
  // The oracle builds local dates, which are right only in a time zone without offset changes.
  const script = `
    for (let year = 1948; year <= 2070; year++)
      for (const { month, date } of require('japanese-holidays').getHolidaysOf(year))
        console.log(new Date(Date.UTC(year, month - 1, date)).toISOString().slice(0, 10));`;
  const output = execFileSync(process.execPath, ['-e', script], {
    encoding: 'utf8',
    env: { ...process.env, TZ: 'UTC' },
  });

  expect(listHolidayDates('1948-01-01', '2070-12-31')).toEqual(output.trim().split('\n'));
});
