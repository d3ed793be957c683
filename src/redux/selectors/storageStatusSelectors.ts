import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '../store/storeTypes';

export const selectStorageStatus = createSelector(
  [
    ({ storageStatus }: RootState) =>
      storageStatus.hasMainLoadFailed ||
      storageStatus.unreadableDays.length > 0,
    ({ storageStatus }: RootState) => storageStatus.hasSaveFailed,
  ],
  (hasLoadFailed, hasSaveFailed) => ({ hasLoadFailed, hasSaveFailed }),
);
