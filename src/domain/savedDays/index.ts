export * from './note';
export * from './partitionSavedDays';
export * from './savedDay';
