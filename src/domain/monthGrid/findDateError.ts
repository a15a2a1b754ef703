import { isSupportedDate, isSupportedYear } from '../time';

export type DateError = 'malformed' | 'outOfRange' | 'nonexistent';

/** Why `text` is not a supported date; `null` if it is one. */
export function findDateError(text: string): DateError | null {
  const match = /^(\d{4})-\d{2}-\d{2}$/.exec(text);
  if (match === null) return 'malformed';
  if (!isSupportedYear(Number(match[1]))) return 'outOfRange';
  return isSupportedDate(text) ? null : 'nonexistent';
}
