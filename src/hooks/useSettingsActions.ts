import { updateSettings } from '../redux/reducers/settingsReducer';
import { purgeAllRecords } from '../redux/thunks/purgeThunks';
import {
  previewRetentionChange,
  saveVenueSettings,
  type VenueSettings,
} from '../redux/thunks/settingsThunks';
import type { Appearance } from '../types';
import { useStoreDispatch } from './useStore';

export type {
  RecordCounts,
  VenueSettings,
} from '../redux/thunks/settingsThunks';

export function useSettingsActions() {
  const dispatch = useStoreDispatch();
  return {
    previewRetentionChange: (retentionDays: number | null) =>
      dispatch(previewRetentionChange(retentionDays)),
    saveVenueSettings: (settings: VenueSettings) =>
      dispatch(saveVenueSettings(settings)),
    setAppearance: (appearance: Appearance) =>
      dispatch(updateSettings({ appearance })),
    purgeAllRecords: () => dispatch(purgeAllRecords()),
  };
}
