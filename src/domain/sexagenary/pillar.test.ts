import { getDayPillar, getHourPillar, getMonthPillar, getYearPillar } from '.';

it('gives 甲子 for the day 2024-01-01', () => {
  expect(getDayPillar('2024-01-01')).toBe('甲子');
});

it('gives 戊辰 for the year 1988', () => {
  expect(getYearPillar(1988)).toBe('戊辰');
});

it('gives 辛酉 for solar month 8 of 1988', () => {
  expect(getMonthPillar(1988, 8)).toBe('辛酉');
});

it('gives 壬戌 for 19:00 on a 戊寅 day', () => {
  expect(getHourPillar('戊寅', 19)).toBe('壬戌');
});

it('takes the stem of the hour from 23:00 from the next day', () => {
  expect(getHourPillar('戊午', 23)).toBe('甲子');
});
