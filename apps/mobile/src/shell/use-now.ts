import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useState } from 'react';

import { useServices } from './use-services';

/** Returns the current time, renewed on each minute and on return to the foreground. */
export function useNow(): Date {
  const { appLifecycle, clock } = useServices();
  const [now, setNow] = useState(() => clock.now());

  useEffect(() => {
    const delayMs = millisecondsInMinute - (now.getTime() % millisecondsInMinute);
    return clock.setTimeout(() => setNow(clock.now()), delayMs);
  }, [clock, now]);

  useEffect(() => appLifecycle.subscribe(() => setNow(clock.now())), [appLifecycle, clock]);

  return now;
}
