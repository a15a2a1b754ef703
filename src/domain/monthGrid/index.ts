export * from './dayFilter';
export * from './monthGrid';
export * from './monthIndex';
