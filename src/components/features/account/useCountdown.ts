import { useEffect, useState } from 'react';

import { MILLISECONDS_PER_SECOND } from '@/lib/time';

type Countdown = { remainingSeconds: number; startCountdown: (seconds: number) => void };

/** Counts towards a deadline, so the time that the app spends in the background counts too. */
export function useCountdown(initialSeconds: number): Countdown {
  const [nowMs, setNowMs] = useState(Date.now);
  const [deadlineMs, setDeadlineMs] = useState(nowMs + initialSeconds * MILLISECONDS_PER_SECOND);
  const remainingSeconds = Math.max(0, Math.round((deadlineMs - nowMs) / MILLISECONDS_PER_SECOND));
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return;
    const intervalId = setInterval(() => setNowMs(Date.now()), MILLISECONDS_PER_SECOND);
    return () => clearInterval(intervalId);
  }, [isRunning]);

  function startCountdown(seconds: number): void {
    setNowMs(Date.now());
    setDeadlineMs(Date.now() + seconds * MILLISECONDS_PER_SECOND);
  }

  return { remainingSeconds, startCountdown };
}
