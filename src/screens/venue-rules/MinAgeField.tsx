import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../components';
import { MIN_AGE_RANGE } from '../../constants';
import {
  isWholeNumberInRange,
  type VenueRulesFormValues,
} from './venue-rules-form';

/** Requires a `FormProvider` whose values include `VenueRulesFormValues`. */
export default function MinAgeField() {
  const { t } = useTranslation();
  const { field, fieldState } = useController<VenueRulesFormValues, 'minAge'>({
    name: 'minAge',
    rules: {
      validate: text =>
        isWholeNumberInRange(text, MIN_AGE_RANGE) ||
        t('common.venueRules.minAgeError', MIN_AGE_RANGE),
    },
  });
  return (
    <TextField
      ref={field.ref}
      label={t('common.venueRules.minAge')}
      hint={t('common.venueRules.minAgeHint', MIN_AGE_RANGE)}
      error={fieldState.error?.message}
      icon="door"
      inputMode="numeric"
      value={field.value}
      onChangeText={field.onChange}
    />
  );
}
