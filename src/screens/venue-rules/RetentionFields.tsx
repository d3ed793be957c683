import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Checkbox, TextField } from '../../components';
import { RETENTION_DAYS_RANGE } from '../../constants';
import {
  isWholeNumberInRange,
  type VenueRulesFormValues,
} from './venue-rules-form';

/** Requires a `FormProvider` whose values include `VenueRulesFormValues`. */
export default function RetentionFields() {
  const { t } = useTranslation();
  const retentionDays = useController<VenueRulesFormValues, 'retentionDays'>({
    name: 'retentionDays',
    rules: {
      validate: (text, values) =>
        values.isKeptUntilDeleted ||
        isWholeNumberInRange(text, RETENTION_DAYS_RANGE) ||
        t('common.venueRules.retentionError', RETENTION_DAYS_RANGE),
    },
  });
  const keepUntilDeleted = useController<
    VenueRulesFormValues,
    'isKeptUntilDeleted'
  >({ name: 'isKeptUntilDeleted' });

  return (
    <>
      {!keepUntilDeleted.field.value && (
        <TextField
          ref={retentionDays.field.ref}
          label={t('common.venueRules.retention')}
          hint={t('common.venueRules.retentionHint', RETENTION_DAYS_RANGE)}
          error={retentionDays.fieldState.error?.message}
          icon="calendar"
          inputMode="numeric"
          value={retentionDays.field.value}
          onChangeText={retentionDays.field.onChange}
        />
      )}
      <Checkbox
        label={t('common.venueRules.keepUntilDeleted')}
        isChecked={keepUntilDeleted.field.value}
        onChange={keepUntilDeleted.field.onChange}
      />
    </>
  );
}
