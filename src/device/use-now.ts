import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { SECOND } from '@domain/durations';

import { useServices } from './services';

const TICK = 20 * SECOND;

/** The time, fresh enough for countdowns and opening hours. */
export function useNow(): number {
  const { clock } = useServices();
  const [now, setNow] = useState(clock.now);

  useEffect(() => {
    const tick = (): void => setNow(clock.now());
    const timer = setInterval(tick, TICK);
    const onReturn = AppState.addEventListener('change', tick);
    return () => {
      clearInterval(timer);
      onReturn.remove();
    };
  }, [clock]);

  return now;
}
