import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { getLockoutEnd, MAX_PIN_ATTEMPTS } from '../../services';
import type { IsoDateTime } from '../../types';

export interface PinState {
  isPinSet: boolean;
  failedAttemptCount: number;
  lockedUntil: IsoDateTime | null;
}

const initialState: PinState = {
  isPinSet: false,
  failedAttemptCount: 0,
  lockedUntil: null,
};

const pinSlice = createSlice({
  name: 'pin',
  initialState,
  reducers: {
    enablePin: () => ({ ...initialState, isPinSet: true }),
    disablePin: () => initialState,
    recordFailedPinAttempt(state, action: PayloadAction<{ nowMs: number }>) {
      const attemptCount = state.failedAttemptCount + 1;
      if (attemptCount < MAX_PIN_ATTEMPTS) {
        state.failedAttemptCount = attemptCount;
        state.lockedUntil = null;
      } else {
        state.failedAttemptCount = 0;
        state.lockedUntil = getLockoutEnd(action.payload.nowMs);
      }
    },
    resetPinAttempts(state) {
      state.failedAttemptCount = 0;
      state.lockedUntil = null;
    },
  },
});

export const {
  enablePin,
  disablePin,
  recordFailedPinAttempt,
  resetPinAttempts,
} = pinSlice.actions;

export default pinSlice.reducer;
