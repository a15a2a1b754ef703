import { getCyclicItem } from '@/domain/cycle';
import { getDestination } from '@/domain/geo/destination';
import { PLACE_CATEGORIES, type PlaceRecord } from '@/domain/places';

/** `percent` of the places lie around each centre, at a mean distance of `spreadKm`. */
const CLUSTERS = [
  { name: 'Sapporo', lat: 43.06, lon: 141.35, percent: 4, spreadKm: 60 },
  { name: 'Morioka', lat: 39.7, lon: 141.15, percent: 3, spreadKm: 50 },
  { name: 'Sendai', lat: 38.27, lon: 140.87, percent: 5, spreadKm: 40 },
  { name: 'Niigata', lat: 37.92, lon: 139.04, percent: 4, spreadKm: 35 },
  { name: 'Utsunomiya', lat: 36.56, lon: 139.88, percent: 5, spreadKm: 35 },
  { name: 'Tokyo', lat: 35.68, lon: 139.77, percent: 20, spreadKm: 25 },
  { name: 'Nagano', lat: 36.65, lon: 138.18, percent: 4, spreadKm: 35 },
  { name: 'Shizuoka', lat: 34.98, lon: 138.38, percent: 3, spreadKm: 30 },
  { name: 'Kanazawa', lat: 36.56, lon: 136.66, percent: 4, spreadKm: 30 },
  { name: 'Nagoya', lat: 35.18, lon: 136.91, percent: 10, spreadKm: 25 },
  { name: 'Kyoto', lat: 35.01, lon: 135.77, percent: 7, spreadKm: 15 },
  { name: 'Osaka', lat: 34.69, lon: 135.5, percent: 10, spreadKm: 25 },
  { name: 'Takamatsu', lat: 34.34, lon: 134.05, percent: 5, spreadKm: 45 },
  { name: 'Hiroshima', lat: 34.39, lon: 132.46, percent: 5, spreadKm: 45 },
  { name: 'Fukuoka', lat: 33.59, lon: 130.4, percent: 7, spreadKm: 40 },
  { name: 'Kagoshima', lat: 31.6, lon: 130.56, percent: 3, spreadKm: 40 },
  { name: 'Naha', lat: 26.21, lon: 127.68, percent: 1, spreadKm: 15 },
];

/** Random places for the benchmark, clustered like Japan's cities. */
export function createClusteredPlaces(placeCount: number): PlaceRecord[] {
  return CLUSTERS.flatMap((cluster) =>
    Array.from({ length: (placeCount * cluster.percent) / 100 }, (_, index) => {
      const { lat, lon } = getDestination(cluster, {
        distanceKm: -cluster.spreadKm * Math.log(1 - Math.random()),
        bearingDeg: Math.random() * 360,
      });
      const category = getCyclicItem(PLACE_CATEGORIES, index);
      return { category, name: `${cluster.name} ${index}`, kana: null, lat, lon, isApproximate: false };
    }),
  );
}
