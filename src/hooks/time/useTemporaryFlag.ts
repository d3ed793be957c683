import { useCallback, useEffect, useRef, useState } from 'react';

/** A flag that stays true until `durationMs` after it was last raised. */
export function useTemporaryFlag(durationMs: number) {
  const [isRaised, setIsRaised] = useState(false);
  const timeoutRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => () => clearTimeout(timeoutRef.current), []);

  const raiseFlag = useCallback(() => {
    clearTimeout(timeoutRef.current);
    timeoutRef.current = setTimeout(() => setIsRaised(false), durationMs);
    setIsRaised(true);
  }, [durationMs]);

  return [isRaised, raiseFlag] as const;
}
