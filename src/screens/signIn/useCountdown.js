import { useEffect, useState } from 'react';
import { useAdapters } from '../../adapters/AdapterContext.js';

/**
 * Returns `[secondsLeft, restart(seconds)]`. It reads the clock on each tick, because timers stop
 * while the user is in their mail app.
 */
export function useCountdown(initialSeconds) {
  const { clock } = useAdapters();
  const [deadline, setDeadline] = useState(() => clock.now() + initialSeconds * 1000);
  const [secondsLeft, setSecondsLeft] = useState(initialSeconds);
  const isRunning = secondsLeft > 0;

  useEffect(() => {
    if (!isRunning) return undefined;
    const timer = setInterval(() => {
      setSecondsLeft(Math.max(0, Math.round((deadline - clock.now()) / 1000)));
    }, 1000);
    return () => clearInterval(timer);
  }, [clock, deadline, isRunning]);

  function restartCountdown(seconds) {
    setDeadline(clock.now() + seconds * 1000);
    setSecondsLeft(seconds);
  }

  return [secondsLeft, restartCountdown];
}
