import { getLunarDate } from '@/domain/almanac';
import { getDeltaTSeconds } from '@/domain/astronomy';
import { getModulo } from '@/domain/cycle';
import { addDays, isSupportedDate, JAPAN_OFFSET_MS, MS_PER_DAY, MS_PER_SECOND } from '@/domain/time';

import { countMismatches, type Measurement, type ReferenceData, type ValueSample } from '../check';

export const isHermesCompatible = true;

const SERIES_TOLERANCE_SECONDS = 5;
const MONTH_COLUMNS = ['first_day', 'lunar_year', 'lunar_month', 'is_leap'] as const;

/** Historical calendars follow today's meridian and rules only from 1885. */
const FIRST_PUBLISHED_DATE = '1885-01-01';
/** 1947 was issued with leap month 3, where the rule gives leap month 2. */
const PUBLISHED_EXCEPTION_DATES = ['1947-03-23', '1947-04-21'];

type MonthRow = Record<(typeof MONTH_COLUMNS)[number], string>;

/** The dates of new moons that are nearer to midnight than the two models of ΔT are to each other. */
function findAmbiguousDates(reference: ReferenceData): Set<string> {
  const rows = reference.readTable('computed/moon-phases.tsv', ['elongation_deg', 'jst', 'delta_t_seconds']);
  const ambiguousRows = rows.filter((row) => {
    const timeMs = Date.parse(row.jst);
    const sinceMidnightMs = getModulo(timeMs + JAPAN_OFFSET_MS, MS_PER_DAY);
    const distanceSeconds = Math.min(sinceMidnightMs, MS_PER_DAY - sinceMidnightMs) / MS_PER_SECOND;
    const deltaTDifference = Math.abs(getDeltaTSeconds(timeMs) - Number(row.delta_t_seconds));
    return row.elongation_deg === '0' && distanceSeconds < deltaTDifference + SERIES_TOLERANCE_SECONDS;
  });
  return new Set(
    ambiguousRows.flatMap((row) => [-1, 0, 1].map((offset) => addDays(row.jst.slice(0, 10), offset))),
  );
}

function createSample(row: MonthRow): ValueSample {
  const { lunarYear, lunarMonth, lunarDay, isLeapMonth } = getLunarDate(row.first_day);
  return {
    label: row.first_day,
    actual: [lunarYear, lunarMonth, lunarDay, isLeapMonth],
    expected: [Number(row.lunar_year), Number(row.lunar_month), 1, ['true', '1'].includes(row.is_leap)],
  };
}

/** A month whose new moon is ambiguous may start a day earlier or later, but keeps its number. */
function createAmbiguousSample(row: MonthRow): ValueSample {
  const startDate = [-1, 0, 1]
    .map((offset) => addDays(row.first_day, offset))
    .find((date) => getLunarDate(date).lunarDay === 1);
  return createSample({ ...row, first_day: startDate ?? row.first_day });
}

export function runCheck(reference: ReferenceData): Measurement[] {
  const ambiguousDates = findAmbiguousDates(reference);
  const readMonths = (relativePath: string) =>
    reference.readTable(relativePath, MONTH_COLUMNS).filter((row) => isSupportedDate(row.first_day));
  const isAmbiguous = (row: MonthRow) => ambiguousDates.has(row.first_day);

  const computed = readMonths('computed/lunar-months.tsv');
  const published = readMonths('published/lunar-months.tsv').filter(
    (row) => row.first_day >= FIRST_PUBLISHED_DATE && !PUBLISHED_EXCEPTION_DATES.includes(row.first_day),
  );
  return [
    countMismatches('computed lunar months', computed.filter((row) => !isAmbiguous(row)).map(createSample)),
    countMismatches('published lunar months', published.filter((row) => !isAmbiguous(row)).map(createSample)),
    countMismatches(
      'months within the ΔT difference of midnight, to a day',
      computed.filter(isAmbiguous).map(createAmbiguousSample),
    ),
  ];
}
