import { selectSettings } from '../../redux';
import type { Settings } from '../../types';
import { useStoreSelector } from '../app/useStore';

export function useSettings(): Settings {
  return useStoreSelector(selectSettings);
}
