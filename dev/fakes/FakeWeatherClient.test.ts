import { findMunicipalityByPostalCode, listMunicipalities } from '@/services/municipalities';
import { fetchWeather } from '@/services/weather';
import { CHIYODA } from '@test/fixtures/weather';

import { FakeWeatherClient } from './FakeWeatherClient';

const now = new Date('2027-07-14T07:00:00+09:00');
const clock = { now: () => now };

function fetchFromFake(client: FakeWeatherClient, municipality = CHIYODA, signal?: AbortSignal) {
  return fetchWeather({ client, municipality, previousCache: null, now, signal });
}

it.each([
  ['1000001', '130000', '東京地方'],
  ['1002101', '130000', '小笠原諸島'],
  ['0800010', '014100', '十勝地方'],
  ['5300001', '270000', '大阪府'],
])(
  'answers postal code %s from office %s with %s',
  async (postalCode, expectedOfficeCode, expectedAreaName) => {
    const client = new FakeWeatherClient(clock);
    const result = await fetchFromFake(client, findMunicipalityByPostalCode(postalCode) ?? undefined);
    expect(client.requestedOfficeCodes).toEqual([expectedOfficeCode]);
    expect(result).toMatchObject({ cache: { areaName: expectedAreaName } });
  },
);

it('resolves an area in every office', async () => {
  const municipalitiesByOffice = new Map(listMunicipalities().map((item) => [item.officeCode, item]));
  for (const municipality of municipalitiesByOffice.values()) {
    const result = await fetchFromFake(new FakeWeatherClient(clock), municipality);
    expect(result).toMatchObject({ cache: { resolvedArea: { code: expect.any(String) } } });
  }
});

it("dates the forecast from the clock, with all of today's values", async () => {
  expect(await fetchFromFake(new FakeWeatherClient(clock))).toHaveProperty(
    'cache.days.0',
    expect.objectContaining({ date: '2027-07-14', text: '晴れ 時々 くもり', pop: 20, min: 22, max: 30 }),
  );
});

it.each([
  ['timeout', { kind: 'timeout' }],
  ['serviceUnavailable', { kind: 'httpError', statusCode: 503 }],
] as const)('fails in mode %s', async (mode, failure) => {
  expect(await fetchFromFake(new FakeWeatherClient(clock, mode))).toEqual({ status: 'failure', failure });
});

it('answers a pending request when resumed', async () => {
  const client = new FakeWeatherClient(clock, 'pending');
  const result = fetchFromFake(client);
  client.resumePendingRequests();
  expect(await result).toMatchObject({ status: 'success' });
});

it('ends a pending request when its signal aborts', async () => {
  const controller = new AbortController();
  const result = fetchFromFake(new FakeWeatherClient(clock, 'pending'), CHIYODA, controller.signal);
  controller.abort();
  expect(await result).toEqual({ status: 'failure', failure: { kind: 'aborted' } });
});
