import { updateSettings } from '../../redux';
import { toIsoDateTime } from '../../services';
import type { Settings } from '../../types';
import { useDevices } from '../app/useDevices';
import { useStoreDispatch } from '../app/useStore';

export function useFirstLaunch() {
  const dispatch = useStoreDispatch();
  const { clock } = useDevices();

  function completeFirstLaunch(initialSettings: Partial<Settings>) {
    const disclaimerAcceptedAt = toIsoDateTime(clock.getTime());
    dispatch(updateSettings({ ...initialSettings, disclaimerAcceptedAt }));
  }

  return { completeFirstLaunch };
}
