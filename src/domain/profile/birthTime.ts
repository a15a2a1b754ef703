import type { TimeOfDay } from '../time';
import { normalizeTypedText, replaceKanjiNumerals } from '../typedInput';

const AM_PATTERN = /^(?:午前|a\.?m\.?)|(?:午前|a\.?m\.?)$/;
const PM_PATTERN = /^(?:午後|p\.?m\.?)|(?:午後|p\.?m\.?)$/;
const SUFFIX_PATTERN = / ?(?:頃|ごろ)?(?:生まれ)?$/;

/** Each captures the hour and, if it is given, the minute. Seconds are matched and dropped. */
const CLOCK_PATTERNS = [
  /^(\d{1,2})(\d{2})?$/,
  /^(\d{1,2}) ?[:. ] ?(\d{2})(?::[0-5]\d)?$/,
  /^(\d{1,2}) ?時(?: ?(\d{1,2}) ?分?)?$/,
];

function parseClockTime(text: string): TimeOfDay | null {
  const match = CLOCK_PATTERNS.map((pattern) => pattern.exec(text)).find(Boolean);
  if (!match) return null;
  const time = { hour: Number(match[1]), minute: Number(match[2] ?? 0) };
  return time.hour < 24 && time.minute < 60 ? time : null;
}

/**
 * Parses a 24-hour or 12-hour time: 8:05, 0805, 8時5分, 午後3時半, 3:30 pm. Hours 0 and 12 both open their
 * half of the day, as on a digital clock: 午後0時 and 12 pm are noon.
 */
export function parseBirthTime(text: string): TimeOfDay | null {
  const timeText = replaceKanjiNumerals(normalizeTypedText(text))
    .replace(SUFFIX_PATTERN, '')
    .replace('時半', '時30分');

  if (AM_PATTERN.test(timeText)) {
    const time = parseClockTime(timeText.replace(AM_PATTERN, '').trim());
    return time && time.hour <= 12 ? { ...time, hour: time.hour % 12 } : null;
  }
  if (PM_PATTERN.test(timeText)) {
    const time = parseClockTime(timeText.replace(PM_PATTERN, '').trim());
    return time && { ...time, hour: (time.hour % 12) + 12 };
  }
  return parseClockTime(timeText);
}

/** `HH:MM`, which `parseBirthTime` reads back. */
export function formatBirthTime({ hour, minute }: TimeOfDay): string {
  return `${String(hour).padStart(2, '0')}:${String(minute).padStart(2, '0')}`;
}
