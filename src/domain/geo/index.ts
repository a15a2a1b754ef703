export * from './angle';
export type { Bounds, Coordinates } from './coordinates';
export * from './greatCircle';
