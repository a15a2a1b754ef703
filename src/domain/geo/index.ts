export type { Coordinates } from './coordinates';
