export * from './identifiers';
export * from './values';
