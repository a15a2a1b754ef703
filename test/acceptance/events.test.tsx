import { fireEvent, screen } from '@testing-library/react-native';

import type { CalendarEvent } from '@/domain/events';
import { pullToRefresh } from '@test/pullToRefresh';
import { flushPromises, pressControl, renderApp, returnToForeground } from '@test/renderApp';

const GRANT_CARD = /^Grant calendar access/;

describe('permission', () => {
  it('is not requested without a tap', async () => {
    const { calendarAccess } = await renderApp({ profile: 'home' });

    await returnToForeground();
    await pullToRefresh();

    expect(calendarAccess.requestCount).toBe(0);
  });

  it('is requested once on a double tap', async () => {
    const { calendarAccess } = await renderApp({ profile: 'home' });
    const card = screen.getByRole('button', { name: GRANT_CARD });

    fireEvent.press(card);
    fireEvent.press(card);
    await flushPromises();

    expect(calendarAccess.requestCount).toBe(1);
  });

  it('shows the events once it is granted', async () => {
    await renderApp({ profile: 'home', calendar: 'grantsOnRequest' });

    await pressControl(GRANT_CARD);

    expect(screen.getByText('母と夕食')).toBeOnTheScreen();
  });

  it('leaves the grant card and no event once it is denied', async () => {
    await renderApp({ profile: 'home', calendar: 'deniesOnRequest' });

    await pressControl(GRANT_CARD);

    expect(screen.getByRole('button', { name: /^Grant calendar access, Access is off/ })).toBeOnTheScreen();
    expect(screen.queryByRole('listitem')).not.toBeOnTheScreen();
  });

  it('links to the system settings while it is denied', async () => {
    const { system } = await renderApp({ profile: 'home', calendar: 'denied' });

    await pressControl(GRANT_CARD);

    expect(system.openedUrls).toEqual(['app-settings:']);
  });

  it('is checked again on return from the system settings', async () => {
    const { calendarAccess } = await renderApp({ profile: 'home', calendar: 'denied' });
    calendarAccess.mode = 'events';

    await returnToForeground();

    expect(screen.getByText('母と夕食')).toBeOnTheScreen();
  });

  it('shows a failure when its request rejects', async () => {
    const { calendarAccess } = await renderApp({ profile: 'home' });
    jest.spyOn(calendarAccess, 'requestPermission').mockRejectedValue(new Error('no activity'));

    await pressControl(GRANT_CARD);

    expect(screen.getByText('Your events could not be read')).toBeOnTheScreen();
  });
});

it('lists all-day events first, then the rest by time', async () => {
  await renderApp({ profile: 'home', calendar: 'events' });

  const [first, second, third] = screen.getAllByRole('listitem');

  expect(first).toHaveTextContent('All day古本まつりDay 2 of 3');
  expect(second).toHaveTextContent('10:00銀行で口座をひらく');
  expect(third).toHaveTextContent('18:30母と夕食');
});

it('shows the end time of an untitled event that started yesterday', async () => {
  const { calendarAccess } = await renderApp({ profile: 'home', calendar: 'empty' });
  const event: CalendarEvent = {
    id: 'overnight',
    title: '',
    isAllDay: false,
    startTime: null,
    endTime: { hour: 6, minute: 0 },
    dayNumber: 2,
    dayCount: 2,
  };
  jest.spyOn(calendarAccess, 'listEvents').mockResolvedValue([event]);

  await pullToRefresh();

  expect(screen.getByRole('listitem')).toHaveTextContent('To 6:00(No title)Day 2 of 2');
});

it('says so when today has no event', async () => {
  await renderApp({ profile: 'home', calendar: 'empty' });

  expect(screen.getByText('No events today')).toBeOnTheScreen();
});

it('reads the events again on a retry after a failure', async () => {
  const { calendarAccess } = await renderApp({ profile: 'home', calendar: 'failure' });
  calendarAccess.mode = 'events';

  await pressControl('Your events could not be read, Try again');

  expect(screen.getByText('母と夕食')).toBeOnTheScreen();
});

it('hides the previous date’s events while the new date’s are read', async () => {
  const { calendarAccess, clock } = await renderApp({ profile: 'home', calendar: 'events' });
  jest.spyOn(calendarAccess, 'listEvents').mockReturnValue(new Promise(() => {}));
  clock.setTime(new Date('2027-07-15T07:00:00+09:00'));

  await returnToForeground();

  expect(screen.queryByText('母と夕食')).not.toBeOnTheScreen();
});
