import { execFileSync } from 'node:child_process';

function computeInTimeZone(timeZone: string) {
  const scriptPath = require.resolve('@test/fixtures/almanac/printAlmanac');
  const output = execFileSync(process.execPath, ['--import', 'tsx', scriptPath], {
    encoding: 'utf8',
    env: { ...process.env, TZ: timeZone },
  });
  return JSON.parse(output);
}

let utcResult: Record<string, unknown>;

beforeAll(() => {
  utcResult = computeInTimeZone('UTC');
});

describe.each([
  ['America/Los_Angeles', 480],
  ['Pacific/Kiritimati', -840],
  ['Asia/Tokyo', -540],
  // Its offset changed at midnight on the spring equinox of 1954, a holiday.
  ['Asia/Seoul', -540],
])('on a device in %s', (timeZone, offsetMinutes) => {
  let result: Record<string, unknown>;

  beforeAll(() => {
    result = computeInTimeZone(timeZone);
  });

  it('runs in that time zone', () => {
    expect(result.offsetMinutes).toBe(offsetMinutes);
  });

  it('dates the lunar new year of 2024', () => {
    expect(result.lunarNewYear).toMatchObject({ lunarMonth: 1, lunarDay: 1, rokuyo: 'sensho' });
  });

  it("does not shift dates under Tokyo's historical offsets", () => {
    expect(result).toMatchObject({
      historicalDates: ['1950-07-01', '1887-12-31'],
      historicalPillars: ['丁酉', '庚午'],
    });
  });

  it('gives the same holidays, terms, sky and search results as in UTC', () => {
    expect(result.otherValues).toEqual(utcResult.otherValues);
  });
});
