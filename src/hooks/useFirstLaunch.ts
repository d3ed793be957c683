import { updateSettings } from '../redux/reducers/settingsReducer';
import { toIsoDateTime } from '../services/clock/local-time';
import type { Settings } from '../types';
import { useDevices } from './useDevices';
import { useStoreDispatch } from './useStore';

export function useFirstLaunch() {
  const dispatch = useStoreDispatch();
  const { clock } = useDevices();

  function completeFirstLaunch(initialSettings: Partial<Settings>) {
    const disclaimerAcceptedAt = toIsoDateTime(clock.getTime());
    dispatch(updateSettings({ ...initialSettings, disclaimerAcceptedAt }));
  }

  return { completeFirstLaunch };
}
