import {
  completeFirstLaunch,
  purgeAllRecords,
  saveVenueSettings,
  updateSettings,
  type VenueRules,
  type VenueSettings,
} from '../../redux';
import type { Appearance } from '../../types';
import { useStoreDispatch } from '../app/useStore';

export type { RecordCounts, VenueRules, VenueSettings } from '../../redux';

export function useSettingsActions() {
  const dispatch = useStoreDispatch();
  return {
    completeFirstLaunch: (rules: VenueRules) =>
      dispatch(completeFirstLaunch(rules)),
    saveVenueSettings: (settings: VenueSettings) =>
      dispatch(saveVenueSettings(settings)),
    setAppearance: (appearance: Appearance) =>
      dispatch(updateSettings({ appearance })),
    purgeAllRecords: () => dispatch(purgeAllRecords()),
  };
}
