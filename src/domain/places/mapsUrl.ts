import type { PlaceRecord } from './place';

export type MapsPlatform = 'ios' | 'android';

/** Also escapes parentheses, which delimit the label of a `geo:` URI. */
function encodeQueryText(text: string): string {
  return encodeURIComponent(text).replace(/\(/g, '%28').replace(/\)/g, '%29');
}

/**
 * The URL that opens the platform's maps app with a labelled pin. An approximate place is searched by
 * name near its coordinates, since a pin would lead to the wrong building.
 */
export function getMapsUrl({ name, lat, lon, isApproximate }: PlaceRecord, platform: MapsPlatform): string {
  const point = `${lat},${lon}`;
  const label = encodeQueryText(name);

  if (platform === 'ios') {
    return `https://maps.apple.com/?${isApproximate ? 'sll' : 'll'}=${point}&q=${label}`;
  }
  return isApproximate ? `geo:${point}?q=${label}` : `geo:${point}?q=${point}(${label})`;
}
