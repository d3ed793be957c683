import moment from 'moment';
import { useTranslation } from 'react-i18next';
import { DateTimeField, SelectField, TextField } from '../../components';
import { INCIDENT_CATEGORIES, MAX_NOTES_LENGTH } from '../../constants';
import {
  useDevices,
  useTimeFormat,
  useToday,
  type IncidentFields,
} from '../../hooks';
import type { IncidentCategory } from '../../types';

interface IncidentDetailFieldsProps {
  fields: IncidentFields;
}

export default function IncidentDetailFields({
  fields,
}: IncidentDetailFieldsProps) {
  const { t } = useTranslation();
  const { DateTimePicker } = useDevices();
  const { formatDateTime } = useTimeFormat();
  const today = useToday();
  const { category, notes, notesLength, occurredAt } = fields;
  return (
    <>
      <SelectField<IncidentCategory | null>
        label={t('incidents.form.category')}
        error={category.fieldState.error?.message}
        options={INCIDENT_CATEGORIES}
        getOptionLabel={option =>
          option
            ? t(`common.incidentCategory.${option}`)
            : t('incidents.form.categoryPlaceholder')
        }
        value={category.field.value}
        onChange={category.field.onChange}
      />
      <TextField
        ref={notes.field.ref}
        label={t('incidents.form.notes')}
        hint={t('incidents.form.notesCounter', {
          length: notesLength,
          max: MAX_NOTES_LENGTH,
        })}
        error={notes.fieldState.error?.message}
        placeholder={t('incidents.form.notesPlaceholder')}
        // No `maxLength`: it would truncate pasted text without a message.
        multiline
        // The input grows with its text, and the form scrolls to follow the caret.
        scrollEnabled={false}
        value={notes.field.value}
        onChangeText={notes.field.onChange}
      />
      <DateTimeField
        DateTimePicker={DateTimePicker}
        mode="datetime"
        label={t('incidents.form.time')}
        error={occurredAt.fieldState.error?.message}
        value={new Date(occurredAt.field.value)}
        valueLabel={formatDateTime(occurredAt.field.value)}
        maximumDate={moment(today).endOf('day').toDate()}
        confirmLabel={t('incidents.form.setTime')}
        onChange={time => occurredAt.field.onChange(time.toISOString())}
      />
    </>
  );
}
