import { createAction } from '@reduxjs/toolkit';
import type { IsoDateTime } from '../../types';

/** The payload is the retention cutoff. */
export const deleteRecordsBefore = createAction<IsoDateTime>(
  'purge/deleteRecordsBefore',
);

export const deleteAllRecords = createAction('purge/deleteAllRecords');
