import {
  AFTER_MIDNIGHT,
  createCacheFixture,
  EVENING,
  KANAGAWA_FORECAST,
  OGASAWARA,
  OSHIMA,
  SAGAMIHARA_MIDORI,
  TOKYO_EVENING_FORECAST,
} from '@test/fixtures/weather';

const EVENING_REPORT = { forecast: TOKYO_EVENING_FORECAST, now: EVENING };

describe('parsing', () => {
  it('reads a date from the three short-term series', () => {
    expect(createCacheFixture().days[1]).toEqual({
      date: '2026-03-06',
      weatherCode: '214',
      text: 'くもり 後 雨',
      pop: 80,
      rainSlots: [
        { startHour: 0, pop: 10 },
        { startHour: 6, pop: 30 },
        { startHour: 12, pop: 60 },
        { startHour: 18, pop: 80 },
      ],
      min: -1,
      max: 9,
      stationName: '東京',
    });
  });

  it('records the report time', () => {
    expect(createCacheFixture().reportedAt).toBe('2026-03-04T20:00:00.000Z');
  });

  it("ignores the 00:00 temperature of the report's own date", () => {
    expect(createCacheFixture().days[0]).toMatchObject({ min: null, max: 13 });
  });

  it('reads "0" as a rain chance', () => {
    expect(createCacheFixture({ municipality: OGASAWARA }).days[0]?.pop).toBe(0);
  });

  it('has no temperatures for the date of a 17:00 report', () => {
    expect(createCacheFixture(EVENING_REPORT).days[0]).toMatchObject({ min: null, max: null });
  });

  it('starts at the second slot of a 17:00 report after midnight', () => {
    const { days } = createCacheFixture({ ...EVENING_REPORT, now: AFTER_MIDNIGHT });
    expect(days[0]).toMatchObject({ date: '2026-03-06', weatherCode: '300', pop: 90, min: 0, max: 8 });
  });

  it('completes the third date with the weekly numbers', () => {
    const { days } = createCacheFixture(EVENING_REPORT);
    expect(days[2]).toMatchObject({ date: '2026-03-07', weatherCode: '311', pop: 40, min: 5, max: 15 });
  });

  it('continues with the weekly forecast, one day for each date', () => {
    const dates = createCacheFixture(EVENING_REPORT).days.map(({ date }) => date.slice(8));
    expect(dates).toEqual(['05', '06', '07', '08', '09', '10', '11', '12']);
  });
});

describe('area selection', () => {
  it('gives Ogasawara its own area and station', () => {
    const cache = createCacheFixture({ municipality: OGASAWARA });
    expect(cache).toMatchObject({ areaName: '小笠原諸島', areaEnglishName: 'Ogasawara Islands' });
    expect(cache.days[0]).toMatchObject({ weatherCode: '100', max: 22, stationName: '父島' });
  });

  it("uses the weekly area's station when the weekly forecast lacks the home's", () => {
    const { days } = createCacheFixture({ municipality: OSHIMA });
    expect(days[2]).toMatchObject({ min: 11, max: 18, stationName: '八丈島' });
  });

  it('adds the prefecture to a name that does not stand alone', () => {
    expect(
      createCacheFixture({ forecast: KANAGAWA_FORECAST, municipality: SAGAMIHARA_MIDORI }),
    ).toMatchObject({
      areaName: '神奈川県西部',
      areaEnglishName: 'Western Region, Kanagawa',
    });
  });

  it('shows the first area under its own name when the area is unresolved', () => {
    const cache = createCacheFixture({ municipality: OGASAWARA, resolvedArea: null });
    expect(cache).toMatchObject({ areaName: '東京地方', resolvedArea: null });
    expect(cache.days[0]).toMatchObject({ weatherCode: '101', max: 13, stationName: '東京' });
  });

  it('treats an area that the forecast lacks as unresolved', () => {
    const cache = createCacheFixture({ ...EVENING_REPORT, municipality: OSHIMA });
    expect(cache).toMatchObject({ areaName: '東京地方', resolvedArea: null });
  });
});

describe('merging', () => {
  it('keeps the high that the 17:00 report omits', () => {
    const { days } = createCacheFixture({ ...EVENING_REPORT, previousCache: createCacheFixture() });
    expect(days[0]?.max).toBe(13);
  });

  it("keeps today's low from an earlier report", () => {
    const previousCache = createCacheFixture();
    previousCache.days = previousCache.days.map((day) => ({ ...day, min: 2 }));
    expect(createCacheFixture({ previousCache }).days[0]?.min).toBe(2);
  });

  it("prefers the new report's values, zero included", () => {
    const { days } = createCacheFixture({ ...EVENING_REPORT, previousCache: createCacheFixture() });
    expect(days[1]).toMatchObject({ pop: 90, min: 0, max: 8 });
  });

  it("keeps nothing from another municipality's cache", () => {
    const previousCache = { ...createCacheFixture(), municipalityCode: '13201' };
    expect(createCacheFixture({ ...EVENING_REPORT, previousCache }).days[0]?.max).toBeNull();
  });

  it('keeps nothing from the first area once the area is resolved', () => {
    const previousCache = createCacheFixture({ municipality: OGASAWARA, resolvedArea: null });
    const { days } = createCacheFixture({ ...EVENING_REPORT, municipality: OGASAWARA, previousCache });
    expect(days[0]?.max).toBeNull();
  });

  it('keeps no temperature of another station', () => {
    const previousCache = createCacheFixture();
    previousCache.days = previousCache.days.map((day) => ({ ...day, stationName: '八丈島' }));
    expect(createCacheFixture({ ...EVENING_REPORT, previousCache }).days[0]?.max).toBeNull();
  });
});
