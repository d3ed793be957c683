import { useEffect, useState } from 'react';

/** Counts from `totalSeconds` at mount down to 0. */
export function useCountdown(totalSeconds: number): number {
  const [secondsLeft, setSecondsLeft] = useState(totalSeconds);
  const isRunning = secondsLeft > 0;

  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    const intervalId = setInterval(
      () => setSecondsLeft(seconds => Math.max(seconds - 1, 0)),
      1000,
    );
    return () => clearInterval(intervalId);
  }, [isRunning]);

  return secondsLeft;
}
