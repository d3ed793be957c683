import { useState } from 'react';
import { useForm } from 'react-hook-form';
import uuid from 'react-native-uuid';
import {
  deleteIncident,
  saveIncident,
} from '../redux/reducers/incidentsReducer';
import { selectIncidentById } from '../redux/selectors/incidentSelectors';
import { toIsoDateTime } from '../services/clock/local-time';
import type { Incident, RouteParams } from '../types';
import { useCloseScreen } from './useCloseScreen';
import { useDevices } from './useDevices';
import {
  useIncidentFields,
  type IncidentFormValues,
  type ValidIncidentValues,
} from './useIncidentFields';
import { useScanById } from './useScans';
import { useStoreDispatch, useStoreSelector } from './useStore';

function toFormValues(incident: Incident): IncidentFormValues {
  const { category, notes, occurredAt, scanId } = incident;
  return { category, notes, occurredAt, scanId };
}

/** Edits the incident `params.incidentId`, or a new one. */
export function useIncidentForm(params: RouteParams['IncidentForm']) {
  const dispatch = useStoreDispatch();
  const { clock } = useDevices();
  const { isClosing, closeScreen } = useCloseScreen();
  // One id per form, so a repeated submit updates the same incident.
  const [incidentId] = useState(() => params.incidentId ?? uuid.v4());
  const [emptyValues] = useState<IncidentFormValues>(() => ({
    category: null,
    notes: '',
    occurredAt: toIsoDateTime(clock.getTime()),
    scanId: params.scanId ?? null,
  }));
  const storedIncident = useStoreSelector(state =>
    selectIncidentById(state, incidentId),
  );
  const storedValues = storedIncident && toFormValues(storedIncident);

  const { control, formState, handleSubmit } = useForm<
    IncidentFormValues,
    unknown,
    ValidIncidentValues
  >({
    mode: 'onChange',
    defaultValues: storedValues ?? emptyValues,
    // Unedited fields follow the store, where a purge or another screen can change them.
    values: storedValues,
    resetOptions: { keepDirtyValues: true, keepDirty: true, keepErrors: true },
  });
  const fields = useIncidentFields(control, storedIncident);
  const linkedScan = useScanById(fields.scanId.field.value);

  function saveValues(values: ValidIncidentValues) {
    const now = toIsoDateTime(clock.getTime());
    // The store keeps a link to a scan that failed to load, but not to a deleted one.
    const isLinkValid =
      linkedScan !== undefined || values.scanId === storedIncident?.scanId;
    dispatch(
      saveIncident({
        ...values,
        id: incidentId,
        scanId: isLinkValid ? values.scanId : null,
        createdAt: now,
        updatedAt: now,
      }),
    );
    closeScreen();
  }

  return {
    fields,
    hasUnsavedChanges: formState.isDirty && !isClosing,
    isSubmitRejected:
      formState.isSubmitted && Object.keys(formState.errors).length > 0,
    isIncidentMissing:
      params.incidentId !== undefined && !storedIncident && !isClosing,
    submitForm: handleSubmit(saveValues),
    deleteStoredIncident() {
      dispatch(deleteIncident(incidentId));
      closeScreen();
    },
  };
}
