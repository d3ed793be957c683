import moment from 'moment';
import { useController, useFormState, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MAX_NOTES_LENGTH } from '../../constants';
import { getRetentionCutoff } from '../../services';
import type { Incident, IncidentCategory, IsoDateTime } from '../../types';
import { useDevices } from '../app/useDevices';
import { useSettings } from '../settings/useSettings';
import { useTimeFormat } from '../time/useTimeFormat';

export interface IncidentFormValues extends Pick<
  Incident,
  'notes' | 'occurredAt' | 'scanId'
> {
  category: IncidentCategory | null;
}

export interface ValidIncidentValues extends IncidentFormValues {
  category: IncidentCategory;
}

export type IncidentFields = ReturnType<typeof useIncidentFields>;

/** Counts code points, because `length` counts an emoji as two. */
function countCharacters(text: string): number {
  return [...text].length;
}

/** Registers the fields of the incident form, with their validation rules. */
export function useIncidentFields(
  control: Control<IncidentFormValues, unknown, ValidIncidentValues>,
  storedIncident: Incident | undefined,
) {
  const { t } = useTranslation();
  const { clock } = useDevices();
  const { retentionDays } = useSettings();
  const { formatDateTime } = useTimeFormat();
  const { defaultValues } = useFormState({ control });

  function getNotesError(notes: string): string | undefined {
    const excessCount = countCharacters(notes) - MAX_NOTES_LENGTH;
    return excessCount > 0
      ? t('incidents.errors.notesTooLong', {
          count: excessCount,
          max: MAX_NOTES_LENGTH,
        })
      : undefined;
  }

  function getTimeError(time: IsoDateTime): string | undefined {
    const nowMs = clock.getTime();
    const isEdited = time !== defaultValues?.occurredAt;
    // A picker displays no seconds, so any time in the current minute is accepted.
    if (isEdited && moment(time).isAfter(nowMs, 'minute')) {
      return t('incidents.errors.timeInFuture');
    }
    // Also rejects the unedited time of an incident that was purged while open.
    const cutoff = getRetentionCutoff(retentionDays, nowMs);
    if (
      time !== storedIncident?.occurredAt &&
      cutoff !== null &&
      time < cutoff
    ) {
      return t('incidents.errors.timePastRetention', {
        cutoff: formatDateTime(cutoff),
      });
    }
    return undefined;
  }

  const category = useController({
    control,
    name: 'category',
    rules: { required: t('incidents.errors.categoryRequired') },
  });
  const notes = useController({
    control,
    name: 'notes',
    rules: { validate: getNotesError },
  });
  const occurredAt = useController({
    control,
    name: 'occurredAt',
    rules: { validate: getTimeError },
  });
  const scanId = useController({ control, name: 'scanId' });

  return {
    category,
    notes,
    notesLength: countCharacters(notes.field.value),
    occurredAt,
    scanId,
  };
}
