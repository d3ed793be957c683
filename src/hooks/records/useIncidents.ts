import { selectIncidents, selectIncidentsByScanId } from '../../redux';
import type { Incident, IncidentCategory } from '../../types';
import { useStoreSelector } from '../app/useStore';

/** Newest first. A null `category` matches every incident. */
export function useFilteredIncidents(category: IncidentCategory | null) {
  const allIncidents = useStoreSelector(selectIncidents);
  return {
    incidents: allIncidents.filter(
      incident => category === null || incident.category === category,
    ),
    totalCount: allIncidents.length,
  };
}

export function useLinkedIncidents(scanId: string): Incident[] {
  return useStoreSelector(state => selectIncidentsByScanId(state, scanId));
}
