import { removePin, savePin, selectPinState, verifyPin } from '../../redux';
import { getLockoutSecondsLeft, MAX_PIN_ATTEMPTS } from '../../services';
import { useClockValue } from '../time/useClockValue';
import { useStoreDispatch, useStoreSelector } from '../app/useStore';

export type { PinCheckResult } from '../../redux';

export function useIsPinSet(): boolean {
  return useStoreSelector(selectPinState).isPinSet;
}

export function usePinLockout() {
  const { failedAttemptCount, lockedUntil } = useStoreSelector(selectPinState);
  const lockoutSecondsLeft = useClockValue(nowMs =>
    getLockoutSecondsLeft(lockedUntil, nowMs),
  );
  return {
    remainingAttemptCount: MAX_PIN_ATTEMPTS - failedAttemptCount,
    lockoutSecondsLeft,
  };
}

export function usePinActions() {
  const dispatch = useStoreDispatch();
  return {
    verifyPin: (pin: string) => dispatch(verifyPin(pin)),
    savePin: (pin: string) => dispatch(savePin(pin)),
    removePin: (currentPin: string) => dispatch(removePin(currentPin)),
  };
}
