import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../components';
import { useSettings, useSettingsActions } from '../../hooks';
import type { Appearance } from '../../types';

const APPEARANCES: Appearance[] = ['dark', 'light'];

/** Applies immediately; it is not a field of the settings form. */
export default function AppearanceControl() {
  const { t } = useTranslation();
  const { appearance } = useSettings();
  const { setAppearance } = useSettingsActions();
  return (
    <SegmentedControl
      label={t('settings.appearanceTitle')}
      options={APPEARANCES}
      getOptionLabel={option => t(`settings.appearance.${option}`)}
      value={appearance}
      onChange={setAppearance}
    />
  );
}
