// These are plain thunks because createAsyncThunk copies its argument, the PIN,
// into `meta.arg` of every action that it dispatches.
import {
  comparePinHash,
  getLockoutSecondsLeft,
  storePinHash,
} from '../../services';
import {
  disablePin,
  enablePin,
  recordFailedPinAttempt,
  resetPinAttempts,
} from '../reducers/pinReducer';
import { selectPinState } from '../selectors/pinSelectors';
import type { Thunk } from '../store/storeTypes';
import { flushPendingWrites } from './storageThunks';

export type PinCheckResult =
  'accepted' | 'incorrect' | 'locked' | 'unavailable';

/** The attempt that starts a lockout resolves to `locked`. */
export function verifyPin(pin: string): Thunk<Promise<PinCheckResult>> {
  return async (dispatch, getState, { devices: { clock, secrets } }) => {
    function isLockedOut(): boolean {
      const { lockedUntil } = selectPinState(getState());
      return getLockoutSecondsLeft(lockedUntil, clock.getTime()) > 0;
    }

    const comparison = await comparePinHash(secrets, pin);
    // Checked after the await, so that concurrent attempts observe the lockout.
    if (isLockedOut()) {
      return 'locked';
    }
    switch (comparison) {
      case 'match':
        dispatch(resetPinAttempts());
        return 'accepted';
      case 'mismatch':
        dispatch(recordFailedPinAttempt({ nowMs: clock.getTime() }));
        dispatch(flushPendingWrites());
        return isLockedOut() ? 'locked' : 'incorrect';
      case 'absent':
        // A failed load assumes that a PIN is set; the keychain is authoritative.
        dispatch(disablePin());
        return 'accepted';
      case 'unavailable':
        return 'unavailable';
    }
  };
}

/** Sets or replaces the PIN. Resolves to false if the keychain is unavailable. */
export function savePin(pin: string): Thunk<Promise<boolean>> {
  return async (dispatch, _getState, { devices }) => {
    try {
      await storePinHash(devices.secrets, pin);
    } catch {
      return false;
    }
    dispatch(enablePin());
    return true;
  };
}

/** Removes the PIN if the result is `accepted`. */
export function removePin(currentPin: string): Thunk<Promise<PinCheckResult>> {
  return async (dispatch, _getState, { devices }) => {
    const result = await dispatch(verifyPin(currentPin));
    if (result !== 'accepted') {
      return result;
    }
    try {
      await devices.secrets.deleteSecret('pin-hash');
    } catch {
      return 'unavailable';
    }
    dispatch(disablePin());
    return 'accepted';
  };
}
