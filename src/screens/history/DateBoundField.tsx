import moment from 'moment';
import { useTranslation } from 'react-i18next';
import { DateTimeField, IconButton } from '../../components';
import { useDevices, useToday } from '../../hooks';
import { formatCalendarDate } from '../../i18n';
import type { CalendarDate } from '../../types';

interface DateBoundFieldProps {
  label: string;
  hint?: string;
  date: CalendarDate | null;
  onChange(date: Date | null): void;
}

/** One optional end of a date range. */
export default function DateBoundField({
  label,
  hint,
  date,
  onChange,
}: DateBoundFieldProps) {
  const { t } = useTranslation();
  const { DateTimePicker } = useDevices();
  const today = useToday();
  return (
    <DateTimeField
      DateTimePicker={DateTimePicker}
      mode="date"
      label={label}
      hint={hint}
      value={moment(date ?? today).toDate()}
      valueLabel={
        date ? formatCalendarDate(date) : t('history.filters.anyDate')
      }
      confirmLabel={t('history.filters.setDate')}
      onChange={onChange}
      action={
        date !== null && (
          <IconButton
            icon="close"
            label={t('history.filters.clearDate', { label })}
            onPress={() => onChange(null)}
          />
        )
      }
    />
  );
}
