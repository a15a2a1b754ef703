/** WGS 84 degrees. */
export interface Coordinates {
  lat: number;
  lon: number;
}

export interface Bounds {
  southWest: Coordinates;
  northEast: Coordinates;
}
