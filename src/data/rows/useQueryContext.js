import { areValuesEqual, getZonedDateTime } from '@fieldstone/domain';
import { useEffect, useState } from 'react';

import { useAdapters } from '../../adapters/AdapterContext.js';

const millisecondsPerMinute = 60_000;

/** Returns the `context` of a `RowQuery` from the device's clock and settings. */
export function getQueryContext({ clock, locale }) {
  const { timeZone, decimalSeparator, weekStartsOn } = locale.getLocale();
  return { now: clock.now(), timeZone, weekStartsOn, decimalSeparator };
}

/** Returns what query results depend on in `context`: the day, but not the time. */
export function getContextKey({ now, ...settings }) {
  return { ...settings, today: getZonedDateTime(now, settings.timeZone).day };
}

/** Returns a query context that is replaced when the day, time zone or number format changes. */
export function useQueryContext() {
  const adapters = useAdapters();
  const [context, setContext] = useState(() => getQueryContext(adapters));

  useEffect(() => {
    let timer;

    // Checking at each full minute meets midnight in every zone, and notices a changed clock.
    function scheduleCheck() {
      clearTimeout(timer);
      const delay = millisecondsPerMinute - (adapters.clock.now() % millisecondsPerMinute);
      timer = setTimeout(checkContext, delay);
    }

    function checkContext() {
      const nextContext = getQueryContext(adapters);
      const isCurrent = areValuesEqual(getContextKey(context), getContextKey(nextContext));
      if (isCurrent) scheduleCheck();
      else setContext(nextContext);
    }

    scheduleCheck();
    // Timers do not run while the app is suspended.
    const unsubscribe = adapters.appState.subscribe(checkContext);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [adapters, context]);

  return context;
}
