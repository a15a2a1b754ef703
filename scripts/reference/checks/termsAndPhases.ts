import { getCalendarDay, getMoon } from '@/domain/almanac';
import { getJapanDate, isSupportedDate } from '@/domain/time';

import {
  findElongationTimeMs,
  findSunLongitudeTimeMs,
  getDynamicalErrorSeconds,
  getShownMinuteError,
  parsePrintedTimeMs,
} from '../almanacEvents';
import { countMismatches, type Measurement, measureLargestError, type ReferenceData } from '../check';

export const isHermesCompatible = true;

const MAX_DYNAMICAL_ERROR_SECONDS = 5;
const MIN_EQUAL_MINUTE_PERCENT = 98;

interface EventKind<Column extends string> {
  name: string;
  computedPath: string;
  computedAngleColumn: Column;
  publishedPath: string;
  publishedAngleColumn: Column;
  findTimeMs: (angleDeg: number, nearMs: number) => number;
  isMarkedOn: (date: string) => boolean;
}

function measureEventKind<Column extends string>(
  reference: ReferenceData,
  kind: EventKind<Column>,
): Measurement[] {
  const computed = reference
    .readTable(kind.computedPath, [kind.computedAngleColumn, 'jst', 'delta_t_seconds'])
    .map((row) => {
      const expectedMs = Date.parse(row.jst);
      const actualMs = kind.findTimeMs(Number(row[kind.computedAngleColumn]), expectedMs);
      const error = getDynamicalErrorSeconds(actualMs, expectedMs, Number(row.delta_t_seconds));
      return { label: row.jst, error, date: getJapanDate(new Date(actualMs)) };
    });
  const published = reference
    .readTable(kind.publishedPath, [kind.publishedAngleColumn, 'date', 'time_jst'])
    .map((row) => {
      const printedMs = parsePrintedTimeMs(row.date, row.time_jst);
      const actualMs = kind.findTimeMs(Number(row[kind.publishedAngleColumn]), printedMs);
      return { label: row.date, error: getShownMinuteError(new Date(actualMs), printedMs) };
    });
  const equalCount = published.filter(({ error }) => error === 0).length;

  return [
    measureLargestError(`${kind.name} in dynamical time`, computed, {
      max: MAX_DYNAMICAL_ERROR_SECONDS,
      unit: 's',
    }),
    countMismatches(
      `${kind.name} dated by the short series against the full one`,
      computed
        .filter(({ date }) => isSupportedDate(date))
        .map(({ date }) => ({ label: date, actual: kind.isMarkedOn(date), expected: true })),
    ),
    measureLargestError(`${kind.name} against the Observatory`, published, { max: 1, unit: 'min' }),
    {
      name: `${kind.name} equal to the Observatory's minute`,
      value: (equalCount / published.length) * 100,
      unit: '%',
      min: MIN_EQUAL_MINUTE_PERCENT,
      detail: `${equalCount} of ${published.length}`,
    },
  ];
}

export function runCheck(reference: ReferenceData): Measurement[] {
  return [
    ...measureEventKind(reference, {
      name: 'solar terms',
      computedPath: 'computed/solar-terms.tsv',
      computedAngleColumn: 'sun_longitude_deg',
      publishedPath: 'published/naoj-solar-terms.tsv',
      publishedAngleColumn: 'solar_longitude_deg',
      findTimeMs: findSunLongitudeTimeMs,
      isMarkedOn: (date) => getCalendarDay(date).solarTerm !== null,
    }),
    ...measureEventKind(reference, {
      name: 'moon phases',
      computedPath: 'computed/moon-phases.tsv',
      computedAngleColumn: 'elongation_deg',
      publishedPath: 'published/naoj-moon-phases.tsv',
      publishedAngleColumn: 'elongation_deg',
      findTimeMs: findElongationTimeMs,
      isMarkedOn: (date) => getMoon(date).phaseInstant !== null,
    }),
  ];
}
