import type { Settings } from '../../types';
import type { RootState } from '../store/storeTypes';

export function selectSettings(state: RootState): Settings {
  return state.settings;
}
