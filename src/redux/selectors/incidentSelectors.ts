import { createSelector } from '@reduxjs/toolkit';
import { compareNewestFirst } from '../../services';
import type { Incident } from '../../types';
import type { RootState } from '../store/storeTypes';

export function sortIncidents(incidents: Incident[]): Incident[] {
  return [...incidents].sort(
    (left, right) =>
      compareNewestFirst(left.occurredAt, right.occurredAt) ||
      compareNewestFirst(left.createdAt, right.createdAt),
  );
}

/** Newest first. */
export const selectIncidents = createSelector(
  [(state: RootState) => state.incidents.records],
  sortIncidents,
);

export function selectIncidentById(
  state: RootState,
  incidentId: string,
): Incident | undefined {
  return state.incidents.records.find(({ id }) => id === incidentId);
}

export const selectIncidentsByScanId = createSelector(
  [selectIncidents, (_state: RootState, scanId: string) => scanId],
  (incidents, scanId) =>
    incidents.filter(incident => incident.scanId === scanId),
);
