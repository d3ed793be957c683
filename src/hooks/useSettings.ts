import { selectSettings } from '../redux/selectors/settingsSelectors';
import type { Settings } from '../types';
import { useStoreSelector } from './useStore';

export function useSettings(): Settings {
  return useStoreSelector(selectSettings);
}
