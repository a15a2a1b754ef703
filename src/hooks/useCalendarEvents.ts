import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

import { useServices } from '@/context/ServicesContext';
import type { CalendarEvent } from '@/domain/events';
import type { IsoDate } from '@/domain/time';
import type { CalendarAccess } from '@/services/calendar/CalendarAccess';

import { useOnForeground } from './useOnForeground';
import { useSingleFlight } from './useSingleFlight';

type EventsResult =
  { status: 'loading' | 'notAsked' | 'denied' | 'failure' } | { status: 'ready'; events: CalendarEvent[] };

export interface CalendarEvents {
  result: EventsResult;
  reload(): Promise<void>;
  /** Shows the system's prompt, so call it only from a tap. */
  requestPermission(): Promise<void>;
}

async function readEvents(calendarAccess: CalendarAccess, date: IsoDate): Promise<EventsResult> {
  try {
    const permission = await calendarAccess.getPermission();
    if (permission !== 'granted') return { status: permission === 'denied' ? 'denied' : 'notAsked' };
    return { status: 'ready', events: await calendarAccess.listEvents(date) };
  } catch {
    return { status: 'failure' };
  }
}

/** The phone's events on `date`. They and the permission are read again on focus and in the foreground. */
export function useCalendarEvents(date: IsoDate): CalendarEvents {
  const { calendarAccess } = useServices();
  const [state, setState] = useState<{ date: IsoDate; result: EventsResult }>();
  const latestReadIdRef = useRef(0);

  const reload = useCallback(async () => {
    const readId = ++latestReadIdRef.current;
    const result = await readEvents(calendarAccess, date);
    if (readId === latestReadIdRef.current) setState({ date, result });
  }, [calendarAccess, date]);

  const startReload = useCallback(() => void reload(), [reload]);
  useFocusEffect(startReload);
  useOnForeground(startReload);

  const requestPermission = useSingleFlight(async () => {
    try {
      await calendarAccess.requestPermission();
      await reload();
    } catch {
      setState({ date, result: { status: 'failure' } });
    }
  });

  return { result: state?.date === date ? state.result : { status: 'loading' }, reload, requestPermission };
}
