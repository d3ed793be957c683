import { selectNightCounts } from '../redux/selectors/scanSelectors';
import { getLatestPassingBirthDate } from '../screening/verdict/age';
import { getNightStart, toLocalDate } from '../services/clock/local-time';
import { useClockValue } from './useClockValue';
import { useSettings } from './useSettings';
import { useStoreSelector } from './useStore';

export function useNightStatus() {
  const { minAge } = useSettings();
  const today = useClockValue(toLocalDate);
  const nightStart = useClockValue(getNightStart);
  return {
    today,
    minAge,
    latestBirthDate: getLatestPassingBirthDate({ today, minAge }),
    counts: useStoreSelector(state => selectNightCounts(state, nightStart)),
  };
}
