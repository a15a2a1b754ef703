import type { ScreenState } from '../support/screenStates';

export const states: ScreenState[] = [
  { name: 'today-full', profile: 'full', saved: 'sample', calendar: 'events', ad: 'house' },
  { name: 'today-skipped', profile: 'skipped' },
  { name: 'today-holiday', now: '2027-05-03', profile: 'home', weather: 'pending', calendar: 'empty' },
  { name: 'today-updating', now: '2026-09-23', profile: 'home', weather: 'pending', weatherCache: 'stale' },
  {
    name: 'today-offline',
    now: '2027-08-04',
    profile: 'home',
    network: 'offline',
    weatherCache: 'stale',
    calendar: 'denied',
  },
  {
    name: 'today-failures',
    now: '2026-03-05',
    profile: 'home',
    weather: 'serviceUnavailable',
    calendar: 'failure',
    ad: 'failure',
  },
  { name: 'forecast-fresh', path: 'forecast', profile: 'home' },
  { name: 'forecast-cached', path: 'forecast', profile: 'home', weather: 'timeout', weatherCache: 'stale' },
  { name: 'forecast-unavailable', path: 'forecast', profile: 'home', network: 'offline' },
  { name: 'forecast-noHome', path: 'forecast', profile: 'skipped' },
];
