import { useRef, useState } from 'react';

/** Wraps `task` so that calls made while it is pending are ignored. */
export function useSingleFlight<Args extends unknown[]>(
  task: (...args: Args) => Promise<void>,
): [runTask: (...args: Args) => Promise<void>, isPending: boolean] {
  // A second tap can arrive before the render that updates `isPending`.
  const isPendingRef = useRef(false);
  const [isPending, setIsPending] = useState(false);

  async function runTask(...args: Args): Promise<void> {
    if (isPendingRef.current) {
      return;
    }
    isPendingRef.current = true;
    setIsPending(true);
    try {
      await task(...args);
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return [runTask, isPending];
}
