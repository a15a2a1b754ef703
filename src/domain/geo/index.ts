export * from './angle';
export type { Coordinates } from './coordinates';
export * from './greatCircle';
