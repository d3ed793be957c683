import type { VenueSettings } from '../../hooks';
import type { ScanMode } from '../../types';
import {
  toVenueRules,
  toVenueRulesFormValues,
  type VenueRulesFormValues,
} from '../venue-rules/venue-rules-form';

export interface SettingsFormValues extends VenueRulesFormValues {
  defaultMode: ScanMode;
}

export function toSettingsFormValues(
  settings: VenueSettings,
): SettingsFormValues {
  return {
    ...toVenueRulesFormValues(settings),
    defaultMode: settings.defaultMode,
  };
}

export function toVenueSettings(values: SettingsFormValues): VenueSettings {
  return { ...toVenueRules(values), defaultMode: values.defaultMode };
}
