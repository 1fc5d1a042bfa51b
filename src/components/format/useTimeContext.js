import { useEffect, useMemo, useState } from 'react';
import { useAdapters } from '../../adapters/AdapterContext.js';

const refreshInterval = 60_000;

/** Returns the device's locale settings and `now`, which advances once a minute. */
export function useTimeContext() {
  const { clock, locale } = useAdapters();
  const [now, setNow] = useState(() => clock.now());

  useEffect(() => {
    const timer = setInterval(() => setNow(clock.now()), refreshInterval);
    return () => clearInterval(timer);
  }, [clock]);

  return useMemo(() => ({ now, ...locale.getLocale() }), [now, locale]);
}
