import { once } from 'node:events';
import { mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { createServer, type Server } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { text } from 'node:stream/consumers';

import type { PlaceTable } from '@/domain/places';

import { generatePlaceTable } from './generatePlaceTable';

interface Reply {
  status: number;
  body?: unknown;
  headers?: Record<string, string>;
}

const PREVIOUS_CONTENT = 'previous table';
const PLACE_LIST = [
  'category\tname\tkana\tmunicipality_code\tlatitude\tlongitude\tis_approximate',
  'shrine\t明治神宮\tめいじじんぐう\t13113\t35.6764\t139.6993\tfalse',
].join('\n');
const LISTED_SHRINE_ELEMENT = {
  type: 'way',
  id: 1,
  center: { lat: 35.6761, lon: 139.6991 },
  tags: { name: '明治神宮', amenity: 'place_of_worship', religion: 'shinto' },
};
const TIMEOUT_REPLY: Reply = {
  status: 200,
  body: {
    elements: [LISTED_SHRINE_ELEMENT],
    remark: 'runtime error: Query timed out in "query" at line 4 after 241 seconds.',
  },
};

let server: Server;
let outputDirectory: string;
let queries: string[];
let messages: string[];
/** Sent in order for JP-47, the last prefecture, before its normal reply. */
let queuedReplies: Reply[];

function getReply(query: string): Reply {
  const prefectureCode = /JP-\d\d/.exec(query)?.[0];
  const queuedReply = prefectureCode === 'JP-47' ? queuedReplies.shift() : undefined;
  const hotel = {
    type: 'node',
    id: 2,
    lat: 36,
    lon: 138,
    tags: { name: `宿 ${prefectureCode}`, tourism: 'hotel' },
  };
  return queuedReply ?? { status: 200, body: { elements: [LISTED_SHRINE_ELEMENT, hotel] } };
}

function getEndpoint(): string {
  const address = server.address();
  if (address === null || typeof address === 'string') throw new Error('server has no TCP address');
  return `http://127.0.0.1:${address.port}/api/interpreter`;
}

function runGenerator({ isListOnly = false } = {}): Promise<void> {
  return generatePlaceTable({
    listPath: path.join(outputDirectory, 'places.tsv'),
    outputPath: path.join(outputDirectory, 'places.json'),
    overpass: isListOnly ? null : { endpoint: getEndpoint(), initialRetryDelayMs: 1 },
    log: (message) => messages.push(message),
  });
}

function readOutput(): Promise<string> {
  return readFile(path.join(outputDirectory, 'places.json'), 'utf8');
}

async function readTable(): Promise<PlaceTable> {
  return JSON.parse(await readOutput());
}

beforeEach(async () => {
  queries = [];
  messages = [];
  queuedReplies = [];
  outputDirectory = await mkdtemp(path.join(tmpdir(), 'places-'));
  await writeFile(path.join(outputDirectory, 'places.tsv'), PLACE_LIST);
  await writeFile(path.join(outputDirectory, 'places.json'), PREVIOUS_CONTENT);

  server = createServer(async (request, response) => {
    const query = new URLSearchParams(await text(request)).get('data') ?? '';
    queries.push(query);
    const { status, headers, body } = getReply(query);
    response.writeHead(status, headers).end(JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
});

afterEach(async () => {
  server.closeAllConnections();
  await once(server.close(), 'close');
  await rm(outputDirectory, { recursive: true });
});

describe('generatePlaceTable', () => {
  it('builds a table of major places from the list alone', async () => {
    await runGenerator({ isListOnly: true });

    expect(await readTable()).toMatchObject({ isMajorPlacesOnly: true, names: ['明治神宮'] });
  });

  it('asks for the named features of a prefecture with their centres', async () => {
    await runGenerator();

    expect(queries[0]?.split('\n')).toEqual([
      '[out:json][timeout:240];',
      'area["ISO3166-2"="JP-01"]->.prefecture;',
      '(',
      'nwr["amenity"="place_of_worship"]["religion"~"^(shinto|buddhist)$"]["name"](area.prefecture);',
      'nwr["tourism"~"^(hotel|guest_house|hostel)$"]["name"](area.prefecture);',
      'nwr["natural"="hot_spring"]["name"](area.prefecture);',
      'nwr["bath:type"="onsen"]["name"](area.prefecture);',
      ');',
      'out center;',
    ]);
  });

  it('merges all 47 prefectures with the list, without duplicates', async () => {
    await runGenerator();

    expect((await readTable()).names).toHaveLength(1 + 47);
  });

  it('marks the merged table as the full set', async () => {
    await runGenerator();

    expect((await readTable()).isMajorPlacesOnly).toBe(false);
  });

  it('leaves no temporary file', async () => {
    await runGenerator();

    expect((await readdir(outputDirectory)).sort()).toEqual(['places.json', 'places.tsv']);
  });

  it('reports progress', async () => {
    await runGenerator();

    expect(messages).toContain('[13/47] JP-13: 2 places');
  });

  it('backs off exponentially on 429 and 504, then continues', async () => {
    queuedReplies = [{ status: 429 }, { status: 504 }, { status: 429 }];

    await runGenerator();

    expect(messages.filter((message) => message.includes('JP-47'))).toEqual([
      'JP-47: HTTP 429; retrying in 0.001 s',
      'JP-47: HTTP 504; retrying in 0.002 s',
      'JP-47: HTTP 429; retrying in 0.004 s',
      '[47/47] JP-47: 2 places',
    ]);
  });

  it('honours Retry-After', async () => {
    queuedReplies = [{ status: 429, headers: { 'Retry-After': '1' } }];

    await runGenerator();

    expect(messages).toContain('JP-47: HTTP 429; retrying in 1 s');
  });

  it('discards the partial elements of a timeout and retries', async () => {
    queuedReplies = [TIMEOUT_REPLY];

    await runGenerator();

    expect((await readTable()).names).toContain('宿 JP-47');
  });

  it.each<[string, Reply[], string]>([
    ['a persistent 429', Array(6).fill({ status: 429 }), 'JP-47 failed after 6 attempts with HTTP 429'],
    ['a persistent timeout remark', Array(6).fill(TIMEOUT_REPLY), 'Query timed out'],
    ['a 400', [{ status: 400 }], 'JP-47 failed with HTTP 400'],
    ['an empty prefecture', [{ status: 200, body: { elements: [] } }], 'JP-47 returned no elements'],
    ['a body without elements', [{ status: 200, body: {} }], 'elements is a required field'],
    ['a body that is not JSON', [{ status: 200 }], 'JSON'],
  ])('keeps the previous file after %s', async (_, replies, expectedMessage) => {
    queuedReplies = replies;

    await expect(runGenerator()).rejects.toThrow(expectedMessage);

    expect(await readOutput()).toBe(PREVIOUS_CONTENT);
  });
});
