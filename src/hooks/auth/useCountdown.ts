import { useEffect, useState } from 'react';
import { clampNumber } from '../../utils/clamp';
import { useDevice } from '../app/useDevice';

const SECOND_MS = 1000;

/** Counts against the clock, since timers pause while the mail app is in front. */
export function useCountdown(startedAt: number, durationSeconds: number) {
  const { clock } = useDevice();
  const [now, setNow] = useState(() => clock.now());
  const elapsedSeconds = Math.round((now - startedAt) / SECOND_MS);
  const remainingSeconds = clampNumber(
    durationSeconds - elapsedSeconds,
    0,
    durationSeconds,
  );
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    const timer = setInterval(() => setNow(clock.now()), SECOND_MS);
    return () => clearInterval(timer);
  }, [clock, isRunning]);

  return remainingSeconds;
}
