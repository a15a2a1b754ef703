import { CHIYODA, createCacheFixture, MORNING, OGASAWARA } from '@test/fixtures/weather';

import { MS_PER_MINUTE } from '../time';
import { getCurrentWeather, isWeatherStale } from '.';

const cache = createCacheFixture();

describe('getCurrentWeather', () => {
  it('selects today by its date in a cache from an earlier day', () => {
    const weather = getCurrentWeather(cache, CHIYODA.code, '2026-03-09');
    expect(weather?.today.date).toBe('2026-03-09');
    expect(weather?.upcomingDays.map(({ date }) => date)).toEqual(['2026-03-10', '2026-03-11']);
  });

  it('returns null for a cache that lacks today', () => {
    expect(getCurrentWeather(cache, CHIYODA.code, '2026-03-12')).toBeNull();
  });

  it('returns null for a previous home of the same office', () => {
    expect(getCurrentWeather(cache, OGASAWARA.code, '2026-03-05')).toBeNull();
  });
});

describe('isWeatherStale', () => {
  it.each([
    [0, false],
    [29, false],
    [30, true],
    [-1, true],
  ])('at an age of %i minutes is %s', (ageMinutes, expected) => {
    const now = new Date(MORNING.getTime() + ageMinutes * MS_PER_MINUTE);
    expect(isWeatherStale(cache, CHIYODA.code, now)).toBe(expected);
  });

  it('is true without a cache', () => {
    expect(isWeatherStale(null, CHIYODA.code, MORNING)).toBe(true);
  });

  it('is true for a previous home', () => {
    expect(isWeatherStale(cache, OGASAWARA.code, MORNING)).toBe(true);
  });

  it('is true while the area is unresolved', () => {
    expect(isWeatherStale(createCacheFixture({ resolvedArea: null }), CHIYODA.code, MORNING)).toBe(true);
  });
});
