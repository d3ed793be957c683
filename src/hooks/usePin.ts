import { selectPinState } from '../redux/selectors/pinSelectors';
import { removePin, savePin, verifyPin } from '../redux/thunks/pinThunks';
import {
  getLockoutSecondsLeft,
  MAX_PIN_ATTEMPTS,
} from '../services/pin/pin-lockout';
import { useClockValue } from './useClockValue';
import { useStoreDispatch, useStoreSelector } from './useStore';

export type { PinCheckResult } from '../redux/thunks/pinThunks';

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
