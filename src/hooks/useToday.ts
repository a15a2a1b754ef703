import { useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/context/ServicesContext';
import { getModulo } from '@/domain/cycle';
import { getJapanDate, MS_PER_MINUTE, type IsoDate } from '@/domain/time';

/** Today's date in Japan. It is read again on each minute, which catches midnight and a changed clock. */
export function useToday(): IsoDate {
  const { clock } = useServices();

  const subscribe = useCallback(
    (onChange: () => void) => {
      let timer: ReturnType<typeof setTimeout>;
      const scheduleCheck = () => {
        const delayMs = MS_PER_MINUTE - getModulo(clock.now().getTime(), MS_PER_MINUTE);
        timer = setTimeout(() => {
          onChange();
          scheduleCheck();
        }, delayMs);
      };
      scheduleCheck();
      const subscription = AppState.addEventListener('change', onChange);
      return () => {
        clearTimeout(timer);
        subscription.remove();
      };
    },
    [clock],
  );

  return useSyncExternalStore(subscribe, () => getJapanDate(clock.now()));
}
