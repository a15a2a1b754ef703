import type { events as ja } from '../ja/events';

export const events: typeof ja = {
  title: 'Today’s events',
  grant: 'Grant calendar access',
  notAsked: 'See today’s events here. They never leave your phone.',
  denied: 'Access is off. Turn it on in your phone’s settings to see today’s events.',
  failure: 'Your events could not be read',
  loading: 'Reading your calendar…',
  empty: 'No events today',
  allDay: 'All day',
  until: 'To {{time}}',
  untitled: '(No title)',
  dayOfEvent: 'Day {{dayNumber}} of {{dayCount}}',
};
