export * from './bundledPlaceSource';
export type * from './placeSource';
