import { getDoyoPeriods, getZassetsu, type Zassetsu } from '@/domain/almanac';
import { getDateParts } from '@/domain/time';

import { getShownMinuteError, parsePrintedTimeMs } from '../almanacEvents';
import { countMismatches, type Measurement, measureLargestError, type ReferenceData } from '../check';

export const isHermesCompatible = true;

const PUBLISHED_NAMES: Record<Zassetsu, string> = {
  setsubun: '節分',
  springHigan: '彼岸',
  hachijuhachiya: '八十八夜',
  nyubai: '入梅',
  hangesho: '半夏生',
  nihyakutoka: '二百十日',
  autumnHigan: '彼岸',
};

function findEvent(date: string) {
  const { year } = getDateParts(date);
  return [
    ...getZassetsu(year).map((event) => ({ ...event, name: PUBLISHED_NAMES[event.id] })),
    ...getDoyoPeriods(year).map((period) => ({ ...period, name: '土用' })),
  ].find(({ startDate }) => startDate === date);
}

export function runCheck(reference: ReferenceData): Measurement[] {
  const rows = reference.readTable('published/naoj-zassetsu.tsv', ['date', 'time_jst', 'name']);
  const minuteErrors = rows
    .filter((row) => row.time_jst !== '')
    .map((row) => {
      const instant = findEvent(row.date)?.instant;
      const printedMs = parsePrintedTimeMs(row.date, row.time_jst);
      return { label: row.date, error: instant ? getShownMinuteError(instant, printedMs) : Infinity };
    });
  return [
    countMismatches(
      'zassetsu dates against the Observatory',
      rows.map((row) => ({ label: row.date, actual: findEvent(row.date)?.name, expected: row.name })),
    ),
    measureLargestError('zassetsu times against the Observatory', minuteErrors, { max: 1, unit: 'min' }),
  ];
}
