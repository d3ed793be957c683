import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { DEFAULT_MIN_AGE, DEFAULT_RETENTION_DAYS } from '../../constants';
import type { Settings } from '../../types';

const initialState: Settings = {
  minAge: DEFAULT_MIN_AGE,
  retentionDays: DEFAULT_RETENTION_DAYS,
  defaultMode: 'quick',
  appearance: 'dark',
  disclaimerAcceptedAt: null,
  installFirstLaunchAt: null,
};

const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    updateSettings(settings, action: PayloadAction<Partial<Settings>>) {
      Object.assign(settings, action.payload);
    },
  },
});

export const { updateSettings } = settingsSlice.actions;
export default settingsSlice.reducer;
