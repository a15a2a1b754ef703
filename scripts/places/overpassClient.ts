import { setTimeout as sleep } from 'node:timers/promises';
import { array, number, object, string, type InferType } from 'yup';

import { MS_PER_SECOND } from '@/domain/time';

export interface OverpassOptions {
  endpoint: string;
  /** Doubles with each retry. A longer `Retry-After` takes precedence. */
  initialRetryDelayMs: number;
}

const QUERY_TIMEOUT_SECONDS = 240;
const REQUEST_TIMEOUT_MS = (QUERY_TIMEOUT_SECONDS + 45) * MS_PER_SECOND;
const RETRYABLE_STATUSES = [429, 504];
const MAX_ATTEMPT_COUNT = 6;

const TAG_FILTERS = [
  '["amenity"="place_of_worship"]["religion"~"^(shinto|buddhist)$"]',
  '["tourism"~"^(hotel|guest_house|hostel)$"]',
  '["natural"="hot_spring"]',
  '["bath:type"="onsen"]',
];

/** A node has its own coordinates; a way or relation has a `center`. */
const elementSchema = object({
  lat: number(),
  lon: number(),
  center: object({ lat: number().required(), lon: number().required() }).optional(),
  tags: object({
    name: string().defined(),
    'name:ja': string(),
    'name:ja-Hira': string(),
    'name:ja_kana': string(),
    amenity: string(),
    religion: string(),
    tourism: string(),
  }).required(),
});
const responseSchema = object({ remark: string(), elements: array(elementSchema).required() });

export type OverpassElement = InferType<typeof elementSchema>;

type AttemptResult =
  | { status: 'succeeded'; elements: OverpassElement[] }
  | { status: 'retryable'; reason: string; minDelayMs: number };

function createQuery(prefectureCode: string): string {
  return [
    `[out:json][timeout:${QUERY_TIMEOUT_SECONDS}];`,
    `area["ISO3166-2"="${prefectureCode}"]->.prefecture;`,
    '(',
    ...TAG_FILTERS.map((filter) => `nwr${filter}["name"](area.prefecture);`),
    ');',
    'out center;',
  ].join('\n');
}

async function requestElements(prefectureCode: string, endpoint: string): Promise<AttemptResult> {
  const response = await fetch(endpoint, {
    method: 'POST',
    headers: { 'User-Agent': 'hiyori-generate-places' },
    body: new URLSearchParams({ data: createQuery(prefectureCode) }),
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  const bodyText = await response.text();

  if (RETRYABLE_STATUSES.includes(response.status)) {
    const retryAfterSeconds = Number(response.headers.get('Retry-After')) || 0;
    return {
      status: 'retryable',
      reason: `HTTP ${response.status}`,
      minDelayMs: retryAfterSeconds * MS_PER_SECOND,
    };
  }
  if (!response.ok) throw new Error(`${prefectureCode} failed with HTTP ${response.status}`);

  const { remark, elements } = responseSchema.validateSync(JSON.parse(bodyText), { strict: true });
  // Overpass reports a timeout or lack of memory in a 200 response, beside incomplete elements.
  if (remark) return { status: 'retryable', reason: `remark "${remark}"`, minDelayMs: 0 };
  // A server without an area index answers with an empty list and no remark.
  if (elements.length === 0) throw new Error(`${prefectureCode} returned no elements`);
  return { status: 'succeeded', elements };
}

/** @param prefectureCode ISO 3166-2, from `JP-01` to `JP-47`. */
export async function fetchPrefectureElements(
  prefectureCode: string,
  { endpoint, initialRetryDelayMs }: OverpassOptions,
  log: (message: string) => void,
): Promise<OverpassElement[]> {
  for (let attemptNumber = 1; ; attemptNumber++) {
    const result = await requestElements(prefectureCode, endpoint);
    if (result.status === 'succeeded') return result.elements;
    if (attemptNumber === MAX_ATTEMPT_COUNT) {
      throw new Error(`${prefectureCode} failed after ${attemptNumber} attempts with ${result.reason}`);
    }

    const delayMs = Math.max(initialRetryDelayMs * 2 ** (attemptNumber - 1), result.minDelayMs);
    log(`${prefectureCode}: ${result.reason}; retrying in ${delayMs / MS_PER_SECOND} s`);
    await sleep(delayMs);
  }
}
