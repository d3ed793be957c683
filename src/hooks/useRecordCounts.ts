import { selectIncidents } from '../redux/selectors/incidentSelectors';
import { selectScanCount } from '../redux/selectors/scanSelectors';
import type { RecordCounts } from '../redux/thunks/settingsThunks';
import { useStoreSelector } from './useStore';

export function useRecordCounts(): RecordCounts {
  const scanCount = useStoreSelector(selectScanCount);
  const incidents = useStoreSelector(selectIncidents);
  return { scanCount, incidentCount: incidents.length };
}
