import { createSlice } from '@reduxjs/toolkit';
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

const pinSlice = createSlice({ name: 'pin', initialState, reducers: {} });

export default pinSlice.reducer;
