export * from './mapsUrl';
export * from './place';
export * from './placeTable';
export * from './sectorResults';
