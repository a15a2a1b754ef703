import { isSupportedYear } from './time';

/** A supported year from text such as `2025` or ` ２０２５年`; otherwise `null`. */
export function parseYear(text: string): number | null {
  const year = Number(/^\s*(\d{4})\s*年?\s*$/.exec(text.normalize('NFKC'))?.[1]);
  return isSupportedYear(year) ? year : null;
}
