import { once } from 'node:events';
import { createServer, type IncomingMessage, type Server, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

import {
  AREA_TABLES,
  CHIYODA,
  createCacheFixture,
  KUSHIRO_FORECAST,
  MORNING,
  OBIHIRO,
  OGASAWARA,
  TOKYO_MORNING_FORECAST,
} from '@test/fixtures/weather';

import { fetchWeather, type FetchWeatherOptions, JmaWeatherClient } from '.';

type Handler = (response: ServerResponse) => void;

const TOKYO_PATH = '/forecast/data/forecast/130000.json';
const KUSHIRO_PATH = '/forecast/data/forecast/014100.json';
const HIERARCHY_PATH = '/common/const/area.json';
const STATIONS_PATH = '/forecast/const/forecast_area.json';
const WEEK_AREAS_PATH = '/forecast/const/week_area05.json';

let server: Server;
let baseUrl: string;
let handlers: Record<string, Handler>;
let requests: IncomingMessage[];

function createJsonHandler(body: unknown): Handler {
  return (response) => response.setHeader('Content-Type', 'application/json').end(JSON.stringify(body));
}

function createStatusHandler(statusCode: number): Handler {
  return (response) => response.writeHead(statusCode).end();
}

const sendHtml: Handler = (response) => response.setHeader('Content-Type', 'text/html').end('<h1>Wi-Fi</h1>');

function getRequestedPaths() {
  return requests.map(({ url }) => url);
}

function fetchFromServer(overrides: Partial<FetchWeatherOptions> = {}) {
  const client = new JmaWeatherClient(baseUrl);
  return fetchWeather({ client, municipality: CHIYODA, previousCache: null, now: MORNING, ...overrides });
}

beforeEach(async () => {
  requests = [];
  handlers = {
    [TOKYO_PATH]: createJsonHandler(TOKYO_MORNING_FORECAST),
    [KUSHIRO_PATH]: createJsonHandler(KUSHIRO_FORECAST),
    [HIERARCHY_PATH]: createJsonHandler(AREA_TABLES.hierarchy),
    [STATIONS_PATH]: createJsonHandler(AREA_TABLES.stations),
    [WEEK_AREAS_PATH]: createJsonHandler(AREA_TABLES.weekAreas),
  };
  server = createServer((request, response) => {
    requests.push(request);
    (handlers[request.url ?? ''] ?? createStatusHandler(404))(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  baseUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
});

afterEach(async () => {
  server.closeAllConnections();
  await once(server.close(), 'close');
});

describe('success', () => {
  it("returns Ogasawara's forecast from Tokyo's file", async () => {
    expect(await fetchFromServer({ municipality: OGASAWARA })).toMatchObject({
      status: 'success',
      cache: { municipalityCode: '13421', areaName: '小笠原諸島' },
    });
  });

  it('requests 014100.json for Obihiro and reads area 014030', async () => {
    const result = await fetchFromServer({ municipality: OBIHIRO });
    expect(getRequestedPaths()[0]).toBe(KUSHIRO_PATH);
    expect(result).toMatchObject({ cache: { areaCode: '014030', areaName: '十勝地方' } });
    expect(result).toHaveProperty('cache.days.0.stationName', '帯広');
  });

  it('sends the office code and nothing else about the user', async () => {
    await fetchFromServer();
    expect(getRequestedPaths().sort()).toEqual([HIERARCHY_PATH, STATIONS_PATH, WEEK_AREAS_PATH, TOKYO_PATH]);
    for (const { method, headers } of requests) {
      expect(method).toBe('GET');
      expect(Object.keys(headers).sort()).toEqual([
        'accept',
        'accept-encoding',
        'connection',
        'host',
        'user-agent',
      ]);
    }
  });
});

describe('failure', () => {
  it.each([404, 503])('reports status %i', async (statusCode) => {
    handlers[TOKYO_PATH] = createStatusHandler(statusCode);
    expect(await fetchFromServer()).toEqual({
      status: 'failure',
      failure: { kind: 'httpError', statusCode },
    });
  });

  it('reports a timeout', async () => {
    handlers[TOKYO_PATH] = () => undefined;
    const result = await fetchFromServer({ client: new JmaWeatherClient(baseUrl, 50) });
    expect(result).toEqual({ status: 'failure', failure: { kind: 'timeout' } });
  });

  it('reports a dropped connection', async () => {
    handlers[TOKYO_PATH] = (response) => response.destroy();
    expect(await fetchFromServer()).toEqual({ status: 'failure', failure: { kind: 'network' } });
  });

  const forecastJson = JSON.stringify(TOKYO_MORNING_FORECAST);
  it.each<[string, Handler]>([
    ['an HTML body', sendHtml],
    ['an empty body', createStatusHandler(200)],
    ['truncated JSON', (response) => response.end(forecastJson.slice(0, 500))],
    ['an object in place of the array', createJsonHandler({ forecasts: TOKYO_MORNING_FORECAST })],
    ['a renamed field', (response) => response.end(forecastJson.replaceAll('"temps"', '"temperatures"'))],
    ['a temperature with a unit', (response) => response.end(forecastJson.replace('"13"', '"13℃"'))],
    ['an impossible time', (response) => response.end(forecastJson.replace('03-06T00', '13-06T00'))],
  ])('rejects %s', async (_, handler) => {
    handlers[TOKYO_PATH] = handler;
    expect(await fetchFromServer()).toEqual({ status: 'failure', failure: { kind: 'invalidResponse' } });
  });

  it('rejects a forecast that lacks today', async () => {
    const result = await fetchFromServer({ now: new Date('2026-04-01T07:00:00+09:00') });
    expect(result).toEqual({ status: 'failure', failure: { kind: 'invalidResponse' } });
  });

  it.each([TOKYO_PATH, HIERARCHY_PATH])('reports an abort during the request for %s', async (path) => {
    const controller = new AbortController();
    handlers[path] = () => controller.abort();
    const result = await fetchFromServer({ signal: controller.signal });
    expect(result).toEqual({ status: 'failure', failure: { kind: 'aborted' } });
  });
});

describe('area tables', () => {
  const outdatedArea = {
    code: '130040',
    englishName: 'Ogasawara',
    stationCodes: ['44300'],
    weekAreaCodes: ['130040'],
  };
  const outdatedCache = createCacheFixture({ municipality: OGASAWARA, resolvedArea: outdatedArea });

  it('are not requested again for the same home', async () => {
    await fetchFromServer({ previousCache: createCacheFixture() });
    expect(getRequestedPaths()).toEqual([TOKYO_PATH]);
  });

  it('are requested after a move within one office', async () => {
    const result = await fetchFromServer({ municipality: OGASAWARA, previousCache: createCacheFixture() });
    expect(result).toMatchObject({ cache: { areaCode: '130040' } });
  });

  it('are requested when the stored station is missing from the forecast', async () => {
    const result = await fetchFromServer({ municipality: OGASAWARA, previousCache: outdatedCache });
    expect(result).toMatchObject({ cache: { resolvedArea: { stationCodes: ['44301'] } } });
  });

  it('are requested when the previous refresh could not read them', async () => {
    const previousCache = createCacheFixture({ municipality: OGASAWARA, resolvedArea: null });
    const result = await fetchFromServer({ municipality: OGASAWARA, previousCache });
    expect(result).toMatchObject({ cache: { areaCode: '130040' } });
  });

  it.each<[string, Handler]>([
    ['status 503', createStatusHandler(503)],
    ['an HTML body', sendHtml],
  ])('give way to the first area on %s', async (_, handler) => {
    handlers[HIERARCHY_PATH] = handler;
    expect(await fetchFromServer({ municipality: OGASAWARA })).toMatchObject({
      status: 'success',
      cache: { areaName: '東京地方', resolvedArea: null },
    });
  });

  it('leave the stored area in use when they cannot be read again', async () => {
    handlers[HIERARCHY_PATH] = createStatusHandler(503);
    const result = await fetchFromServer({ municipality: OGASAWARA, previousCache: outdatedCache });
    expect(result).toMatchObject({ cache: { areaName: '小笠原諸島' } });
  });
});
