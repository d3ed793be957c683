import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { getUtcDay } from '../../services';
import type { CalendarDate } from '../../types';
import { deleteAllRecords, deleteRecordsBefore } from './purgeActions';

interface StorageStatusState {
  /** The main store, or one of its values, failed to load. */
  hasMainLoadFailed: boolean;
  /** Days with records that failed to load. Removing a day erases those records. */
  unreadableDays: CalendarDate[];
  hasSaveFailed: boolean;
  /** redux-persist saves only after a state change, so a retry increments this. */
  retryCount: number;
}

const initialState: StorageStatusState = {
  hasMainLoadFailed: false,
  unreadableDays: [],
  hasSaveFailed: false,
  retryCount: 0,
};

const storageStatusSlice = createSlice({
  name: 'storageStatus',
  initialState,
  reducers: {
    setSaveFailed(status, action: PayloadAction<boolean>) {
      status.hasSaveFailed = action.payload;
    },
    retrySave(status) {
      status.retryCount += 1;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(deleteRecordsBefore, (status, { payload: cutoff }) => {
        status.unreadableDays = status.unreadableDays.filter(
          day => day >= getUtcDay(cutoff),
        );
      })
      .addCase(deleteAllRecords, status => {
        status.unreadableDays = [];
      }),
});

export const { retrySave, setSaveFailed } = storageStatusSlice.actions;
export default storageStatusSlice.reducer;
