import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import uuid from 'react-native-uuid';
import { deleteIncident, saveIncident, selectIncidentById } from '../../redux';
import { toIsoDateTime } from '../../services';
import type { Incident, RouteParams } from '../../types';
import { useCloseScreen } from '../app/useCloseScreen';
import { useDevices } from '../app/useDevices';
import {
  useIncidentFields,
  type IncidentFormValues,
  type ValidIncidentValues,
} from './useIncidentFields';
import { useScanById } from './useScans';
import { useStoreDispatch, useStoreSelector } from '../app/useStore';

// Keeps the second tap of a double tap on Save from reaching the screen below,
// where Admit and Deny are in the same position.
const CLOSE_AFTER_SAVE_MS = 350;

function toFormValues(incident: Incident): IncidentFormValues {
  const { category, notes, occurredAt, scanId } = incident;
  return { category, notes, occurredAt, scanId };
}

/** Edits the incident `params.incidentId`, or a new one. */
export function useIncidentForm(params: RouteParams['IncidentForm']) {
  const dispatch = useStoreDispatch();
  const { clock } = useDevices();
  const { isClosing, closeScreen } = useCloseScreen();
  const [isSaved, setIsSaved] = useState(false);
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

  useEffect(() => {
    if (isSaved) {
      const timeoutId = setTimeout(closeScreen, CLOSE_AFTER_SAVE_MS);
      return () => clearTimeout(timeoutId);
    }
  }, [isSaved, closeScreen]);

  function saveValues(values: ValidIncidentValues) {
    const now = toIsoDateTime(clock.getTime());
    // A stored link to an absent scan is kept: that scan only failed to load.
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
    setIsSaved(true);
  }

  return {
    fields,
    isSaved,
    hasUnsavedChanges: formState.isDirty && !isSaved && !isClosing,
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
