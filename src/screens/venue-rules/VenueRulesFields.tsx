import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Checkbox, TextField } from '../../components';
import { MIN_AGE_RANGE, RETENTION_DAYS_RANGE } from '../../constants';
import {
  isWholeNumberInRange,
  type VenueRulesFormValues,
} from './venue-rules-form';

/** Requires a `FormProvider` whose values include `VenueRulesFormValues`. */
export default function VenueRulesFields() {
  const { t } = useTranslation();
  const minAge = useController<VenueRulesFormValues, 'minAge'>({
    name: 'minAge',
    rules: {
      validate: text =>
        isWholeNumberInRange(text, MIN_AGE_RANGE) ||
        t('common.venueRules.minAgeError', MIN_AGE_RANGE),
    },
  });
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
      <TextField
        ref={minAge.field.ref}
        label={t('common.venueRules.minAge')}
        hint={t('common.venueRules.minAgeHint', MIN_AGE_RANGE)}
        error={minAge.fieldState.error?.message}
        icon="door"
        inputMode="numeric"
        value={minAge.field.value}
        onChangeText={minAge.field.onChange}
      />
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
