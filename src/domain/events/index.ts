export * from './eventsOnDate';
export * from './spans';
export type * from './types';
