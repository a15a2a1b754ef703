import type { ScreenState } from '../support/screenStates';

export const states: ScreenState[] = [
  { name: 'fault-badLink', path: 'no/such/page', profile: 'home' },
  { name: 'fault-clock', now: '2201-01-01', profile: 'home' },
  { name: 'fault-unreadable', profile: 'home', secureStorage: 'unreadable' },
  { name: 'fault-newerVersion', profile: 'home', database: 'newerVersion' },
  { name: 'fault-malformedRow', profile: 'home', database: 'malformedRow' },
];
