import { selectNightCounts } from '../../redux';
import { getLatestPassingBirthDate } from '../../screening';
import { getNightStart } from '../../services';
import { useClockValue } from '../time/useClockValue';
import { useSettings } from '../settings/useSettings';
import { useStoreSelector } from '../app/useStore';
import { useToday } from '../time/useToday';

export function useNightStatus() {
  const { minAge } = useSettings();
  const today = useToday();
  const nightStart = useClockValue(getNightStart);
  return {
    today,
    minAge,
    latestBirthDate: getLatestPassingBirthDate({ today, minAge }),
    admittedCount: useStoreSelector(
      state => selectNightCounts(state, nightStart).admittedCount,
    ),
    deniedCount: useStoreSelector(
      state => selectNightCounts(state, nightStart).deniedCount,
    ),
  };
}
