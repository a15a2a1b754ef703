import { getDisplacement, type Bounds, type Coordinates } from '../geo';
import type { Municipality } from '../profile';

export type HomePointError = 'outsideJapan' | 'tooFarFromMunicipality';

const JAPAN_BOUNDS: Bounds = { southWest: { lat: 20, lon: 122 }, northEast: { lat: 46, lon: 154 } };

/** Covers the widest merged cities and their islands. */
const DEFAULT_MAX_DISTANCE_KM = 80;

/** Municipalities whose office lies far from some or all of their residents. */
const MAX_DISTANCE_KM_BY_CODE: Record<string, number> = {
  '07546': 100, // Futaba, from Iwaki
  '13421': 1300, // Ogasawara, to Minamitorishima
  '46303': 150, // Mishima, from Kagoshima
  '46304': 350, // Toshima, from Kagoshima
  '47381': 100, // Taketomi, from Ishigaki
};

/** Why `point` cannot be a home in `municipality`, or `null` if it can. */
export function findHomePointError(point: Coordinates, municipality: Municipality): HomePointError | null {
  const { southWest, northEast } = JAPAN_BOUNDS;
  const isInJapan =
    point.lat >= southWest.lat &&
    point.lat <= northEast.lat &&
    point.lon >= southWest.lon &&
    point.lon <= northEast.lon;
  if (!isInJapan) return 'outsideJapan';

  const maxDistanceKm = MAX_DISTANCE_KM_BY_CODE[municipality.code] ?? DEFAULT_MAX_DISTANCE_KM;
  return getDisplacement(municipality, point).distanceKm > maxDistanceKm ? 'tooFarFromMunicipality' : null;
}
