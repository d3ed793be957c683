import {
  selectIncidents,
  selectScanCount,
  type RecordCounts,
} from '../../redux';
import { useStoreSelector } from '../app/useStore';

export function useRecordCounts(): RecordCounts {
  const scanCount = useStoreSelector(selectScanCount);
  const incidents = useStoreSelector(selectIncidents);
  return { scanCount, incidentCount: incidents.length };
}
