import { selectNightCounts } from '../redux/selectors/scanSelectors';
import { getLatestPassingBirthDate } from '../screening/verdict/age';
import { getNightStart } from '../services/clock/local-time';
import { useClockValue } from './useClockValue';
import { useSettings } from './useSettings';
import { useStoreSelector } from './useStore';
import { useToday } from './useToday';

export function useNightStatus() {
  const { minAge } = useSettings();
  const today = useToday();
  const nightStart = useClockValue(getNightStart);
  return {
    today,
    minAge,
    latestBirthDate: getLatestPassingBirthDate({ today, minAge }),
    counts: useStoreSelector(state => selectNightCounts(state, nightStart)),
  };
}
