export const RADIANS_PER_DEGREE = Math.PI / 180;

/** The smaller angle between two bearings or two longitudes, 0 to 180. */
export function getAngleBetweenDeg(firstDeg: number, secondDeg: number): number {
  const differenceDeg = Math.abs(firstDeg - secondDeg) % 360;
  return differenceDeg > 180 ? 360 - differenceDeg : differenceDeg;
}

/** A bearing as it is displayed: to one decimal, in [0, 360). 359.96 gives 0. */
export function roundBearingDeg(bearingDeg: number): number {
  return (Math.round(bearingDeg * 10) % 3600) / 10;
}
