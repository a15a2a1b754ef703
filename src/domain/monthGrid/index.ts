export * from './dayFilter';
export * from './findDateError';
export * from './monthGrid';
export * from './monthIndex';
