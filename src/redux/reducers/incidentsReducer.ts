import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Incident } from '../../types';
import { deleteAllRecords, deleteRecordsBefore } from './purgeActions';

export interface IncidentsState {
  records: Incident[];
  /** Incidents by the `docNumberHash` of their scan. `linkIncidents` derives it. */
  byDocumentHash: Record<string, Incident[] | undefined>;
}

const initialState: IncidentsState = { records: [], byDocumentHash: {} };

const incidentsSlice = createSlice({
  name: 'incidents',
  initialState,
  reducers: {
    /** Inserts the incident, or updates all but the `createdAt` of the one with its id. */
    saveIncident({ records }, { payload: incident }: PayloadAction<Incident>) {
      const index = records.findIndex(({ id }) => id === incident.id);
      if (index === -1) {
        records.push(incident);
      } else {
        records[index] = { ...incident, createdAt: records[index].createdAt };
      }
    },
    deleteIncident(state, { payload: incidentId }: PayloadAction<string>) {
      state.records = state.records.filter(({ id }) => id !== incidentId);
    },
  },
  extraReducers: builder =>
    builder
      .addCase(deleteRecordsBefore, (state, { payload: cutoff }) => {
        const keptRecords = state.records.filter(
          ({ occurredAt }) => occurredAt >= cutoff,
        );
        if (keptRecords.length < state.records.length) {
          state.records = keptRecords;
        }
      })
      .addCase(deleteAllRecords, () => initialState),
});

export const { saveIncident, deleteIncident } = incidentsSlice.actions;
export default incidentsSlice.reducer;
