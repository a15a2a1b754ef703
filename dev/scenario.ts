import { mixed, number, object, string, type InferType } from 'yup';

function createChoice<Value extends string>(...values: Value[]) {
  return mixed<Value>().oneOf(values);
}

/** The state that the app opens in. Each key is a query parameter of the development entry. */
export const scenarioSchema = object({
  /** An instant with its offset, or a date for 07:00 in Japan. The clock runs on from there. */
  now: string().matches(/^\d{4}-\d\d-\d\d(T.+(Z|[+-]\d\d:\d\d))?$/),
  language: createChoice('ja', 'en'),
  theme: createChoice('dark', 'light'),
  furigana: createChoice('on', 'off'),
  fontScale: number().min(0.5).max(3),
  profile: createChoice('skipped', 'home', 'birthDate', 'full'),
  /** Adds saved days and direction presets. */
  saved: createChoice('sample'),
  /** Stores a forecast that was fetched three hours ago. */
  weatherCache: createChoice('stale'),
  network: createChoice('offline'),
  weather: createChoice('success', 'timeout', 'serviceUnavailable', 'pending'),
  calendar: createChoice('grantsOnRequest', 'deniesOnRequest', 'denied', 'empty', 'events', 'failure'),
  ad: createChoice('placeholder', 'house', 'failure'),
  writer: createChoice('unavailable', 'aiText', 'slow', 'refusing'),
  map: createChoice('unavailable'),
  places: createChoice('failure', 'pending'),
  database: createChoice('full', 'corrupt', 'newerVersion', 'malformedRow'),
  secureStorage: createChoice('unreadable', 'unwritable'),
  /** Links, settings and the share sheet fail to open. */
  system: createChoice('failure'),
});

export type Scenario = InferType<typeof scenarioSchema>;
