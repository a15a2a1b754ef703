import type { TimeOfDay } from '../time';
import { getMissingElements, getStrongElements } from './elements';
import { getFourPillarsChart } from './fourPillars';

function formatPillars(birthDate: string, birthTime: TimeOfDay | null): string {
  return Object.values(getFourPillarsChart(birthDate, birthTime).pillars).join(' ').trim();
}

it('gives the published pillars of 1988-09-20 19:30', () => {
  expect(formatPillars('1988-09-20', { hour: 19, minute: 30 })).toBe('戊辰 辛酉 戊寅 壬戌');
});

it('keeps the day but takes the next day’s hour stem from 23:00', () => {
  expect(formatPillars('2000-01-01', { hour: 23, minute: 30 })).toBe('己卯 丙子 戊午 甲子');
});

it('has no hour pillar without a birth time', () => {
  expect(getFourPillarsChart('1988-09-20', null).pillars.hour).toBeNull();
});

describe('on 2024-02-04, when risshun is at 17:27', () => {
  it('keeps the old year and month before the instant', () => {
    expect(formatPillars('2024-02-04', { hour: 17, minute: 26 })).toMatch(/^癸卯 乙丑/);
  });

  it('starts the new year and month after the instant', () => {
    expect(formatPillars('2024-02-04', { hour: 17, minute: 28 })).toMatch(/^甲辰 丙寅/);
  });

  it('gives the whole date to the new year without a birth time', () => {
    expect(formatPillars('2024-02-04', null)).toMatch(/^甲辰 丙寅/);
  });
});

describe('daylight saving', () => {
  it.each([
    ['1948-05-01', '午'],
    ['1948-05-02', '巳'],
    ['1948-09-11', '巳'],
    ['1948-09-12', '午'],
    ['1949-04-02', '午'],
    ['1949-04-03', '巳'],
    ['1949-09-10', '巳'],
    ['1949-09-11', '午'],
    ['1950-05-06', '午'],
    ['1950-05-07', '巳'],
    ['1950-09-09', '巳'],
    ['1950-09-10', '午'],
    ['1951-05-05', '午'],
    ['1951-05-06', '巳'],
    ['1951-09-08', '巳'],
    ['1951-09-09', '午'],
  ])('puts 11:30 on %s in the %s hour', (birthDate, branch) => {
    expect(getFourPillarsChart(birthDate, { hour: 11, minute: 30 }).pillars.hour).toContain(branch);
  });

  it('does not shift a birth date that has no time', () => {
    expect(getFourPillarsChart('1950-07-01', null).pillars.day).toBe('丁酉');
  });

  it('moves a birth at 00:30 to the day before', () => {
    expect(getFourPillarsChart('1950-07-01', { hour: 0, minute: 30 }).pillars.day).toBe('丙申');
  });
});

describe('five elements', () => {
  it('counts eight characters with a birth time', () => {
    const { elementCounts } = getFourPillarsChart('1988-09-20', { hour: 19, minute: 30 });
    expect(elementCounts).toEqual({ 木: 1, 火: 0, 土: 4, 金: 2, 水: 1 });
  });

  it('counts six characters without one', () => {
    expect(getFourPillarsChart('1988-09-20', null).elementCounts).toEqual({
      木: 1,
      火: 0,
      土: 3,
      金: 2,
      水: 0,
    });
  });

  it('calls two leading elements strong', () => {
    expect(getStrongElements({ 木: 3, 火: 0, 土: 3, 金: 2, 水: 0 })).toEqual(['木', '土']);
  });

  it('calls no element strong when three share the lead', () => {
    expect(getStrongElements({ 木: 2, 火: 1, 土: 2, 金: 2, 水: 1 })).toEqual([]);
  });

  it('calls an element with a count of zero missing', () => {
    expect(getMissingElements({ 木: 3, 火: 0, 土: 3, 金: 2, 水: 0 })).toEqual(['火', '水']);
  });
});

it('rejects an impossible birth date', () => {
  expect(() => getFourPillarsChart('1990-02-30', { hour: 1, minute: 0 })).toThrow('1990-02-30');
});
