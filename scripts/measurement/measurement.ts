/** One figure of a reference check or a benchmark, with the bounds that it must keep, if any. */
export interface Measurement {
  name: string;
  value: number;
  unit: string;
  min?: number;
  max?: number;
  /** The worst cases, or the figures behind a ratio. */
  detail?: string;
}

/** False for a value that is not a finite number; JSON turns such a value from Hermes into `null`. */
export function isWithinBounds({ value, min = -Infinity, max = Infinity }: Measurement): boolean {
  return Number.isFinite(value) && value >= min && value <= max;
}

export function formatNumber(value: number): string {
  return Number.isFinite(value) && !Number.isInteger(value)
    ? String(Number(value.toPrecision(3)))
    : `${value}`;
}

export function formatMeasurement(measurement: Measurement): string {
  const { name, value, unit, min, max, detail } = measurement;
  const notes = [
    min === undefined ? '' : `at least ${min}`,
    max === undefined ? '' : `at most ${max}`,
    detail ?? '',
  ].filter(Boolean);
  const status = isWithinBounds(measurement) ? 'ok  ' : 'FAIL';
  return `  ${status} ${name}: ${formatNumber(value)} ${unit}${notes.length > 0 ? ` (${notes.join('; ')})` : ''}`;
}
