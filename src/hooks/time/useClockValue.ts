import { useSyncExternalStore } from 'react';
import { useDevices } from '../app/useDevices';

const POLL_INTERVAL_MS = 1000;

// Polling also detects a changed system clock or time zone, which a timer set
// for a future instant would miss.
function subscribeToTicks(onTick: () => void) {
  const intervalId = setInterval(onTick, POLL_INTERVAL_MS);
  return () => clearInterval(intervalId);
}

/** Derives a value from the current time, and re-renders only when it changes. */
export function useClockValue<Value extends string | number | boolean | null>(
  deriveValue: (nowMs: number) => Value,
): Value {
  const { clock } = useDevices();
  return useSyncExternalStore(subscribeToTicks, () =>
    deriveValue(clock.getTime()),
  );
}
