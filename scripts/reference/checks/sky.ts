import { getMercuryRetrogradePeriod, getSunTimes, getVoidPeriods } from '@/domain/almanac';
import { addDays, getJapanDate, isSupportedDate, MS_PER_MINUTE } from '@/domain/time';

import { getShownMinuteError, parsePrintedTimeMs } from '../almanacEvents';
import {
  countMismatches,
  type ErrorSample,
  type Measurement,
  measureLargestError,
  type ReferenceData,
} from '../check';

export const isHermesCompatible = true;

const SUN_COLUMNS = ['latitude', 'longitude', 'sunrise_jst', 'sunset_jst'] as const;

/** A missing instant is an infinite error. */
function createMinuteError(actual: Date | undefined, expected: string): ErrorSample {
  return {
    label: expected,
    error: actual ? (actual.getTime() - Date.parse(expected)) / MS_PER_MINUTE : Infinity,
  };
}

function measureVoidPeriods(reference: ReferenceData): Measurement[] {
  const rows = reference.readTable('computed/void-of-course.tsv', ['start_jst', 'end_jst']);
  const errors = rows.flatMap((row) => {
    const startMs = Date.parse(row.start_jst);
    const endMs = Date.parse(row.end_jst);
    const [nearest] = getVoidPeriods(getJapanDate(new Date((startMs + endMs) / 2))).sort(
      (first, second) => Math.abs(first.end.getTime() - endMs) - Math.abs(second.end.getTime() - endMs),
    );
    return [createMinuteError(nearest?.start, row.start_jst), createMinuteError(nearest?.end, row.end_jst)];
  });

  // Walks every date, to find periods that the reference does not have.
  const endTimesMs = new Set<number>();
  const firstDate = rows[0]?.end_jst.slice(0, 10) ?? '';
  const lastDate = rows[rows.length - 1]?.end_jst.slice(0, 10) ?? '';
  for (let date = firstDate; date <= lastDate; date = addDays(date, 1)) {
    getVoidPeriods(date).forEach(({ end }) => endTimesMs.add(end.getTime()));
  }
  return [
    measureLargestError('void periods', errors, { max: 3, unit: 'min' }),
    countMismatches('number of void periods', [
      { label: 'count', actual: endTimesMs.size, expected: rows.length },
    ]),
  ];
}

function measureMercuryStations(reference: ReferenceData): Measurement {
  const errors = reference
    .readTable('computed/mercury-retrograde.tsv', ['retrograde_start_jst', 'retrograde_end_jst'])
    .flatMap((row) => {
      const date = addDays(row.retrograde_start_jst.slice(0, 10), 1);
      if (!isSupportedDate(date)) {
        return [];
      }
      const period = getMercuryRetrogradePeriod(date);
      return [
        createMinuteError(period?.start, row.retrograde_start_jst),
        createMinuteError(period?.end, row.retrograde_end_jst),
      ];
    });
  return measureLargestError('Mercury stations', errors, { max: 60, unit: 'min' });
}

function measureSunTimes(reference: ReferenceData): Measurement[] {
  const getRowSunTimes = (date: string, row: { latitude: string; longitude: string }) =>
    getSunTimes(date, { lat: Number(row.latitude), lon: Number(row.longitude) });

  const computedErrors = reference.readTable('computed/sunrise-sunset.tsv', SUN_COLUMNS).flatMap((row) => {
    const { sunrise, sunset } = getRowSunTimes(row.sunrise_jst.slice(0, 10), row);
    return [createMinuteError(sunrise, row.sunrise_jst), createMinuteError(sunset, row.sunset_jst)];
  });
  const publishedErrors = reference
    .readTable('published/naoj-sunrise-sunset.tsv', [...SUN_COLUMNS, 'date'])
    .flatMap((row) => {
      const { sunrise, sunset } = getRowSunTimes(row.date, row);
      return [
        { instant: sunrise, time: row.sunrise_jst },
        { instant: sunset, time: row.sunset_jst },
      ]
        .filter(({ time }) => time !== '')
        .map(({ instant, time }) => ({
          label: row.date,
          error: getShownMinuteError(instant, parsePrintedTimeMs(row.date, time)),
        }));
    });
  return [
    measureLargestError('sunrise and sunset', computedErrors, { max: 1, unit: 'min' }),
    measureLargestError('sunrise and sunset against the Observatory', publishedErrors, {
      max: 1,
      unit: 'min',
    }),
  ];
}

export function runCheck(reference: ReferenceData): Measurement[] {
  return [...measureVoidPeriods(reference), measureMercuryStations(reference), ...measureSunTimes(reference)];
}
