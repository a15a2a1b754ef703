export * from './isoDate';
export * from './japanTime';
export * from './units';
