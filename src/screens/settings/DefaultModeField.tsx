import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldFrame, SegmentedControl } from '../../components';
import { SCAN_MODES } from '../../constants';
import type { ScanMode } from '../../types';
import type { SettingsFormValues } from './settings-form';

export default function DefaultModeField() {
  const { t } = useTranslation();
  const { field } = useController<SettingsFormValues, 'defaultMode'>({
    name: 'defaultMode',
  });
  return (
    <FieldFrame
      label={t('settings.defaultMode')}
      hint={t('settings.defaultModeHint')}
    >
      <SegmentedControl<ScanMode>
        label={t('settings.defaultMode')}
        options={SCAN_MODES}
        getOptionLabel={mode => t(`common.mode.${mode}`)}
        value={field.value}
        onChange={field.onChange}
      />
    </FieldFrame>
  );
}
