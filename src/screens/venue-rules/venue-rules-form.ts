import { DEFAULT_RETENTION_DAYS } from '../../constants';
import type { VenueRules } from '../../hooks';

export interface VenueRulesFormValues {
  minAge: string;
  retentionDays: string;
  isKeptUntilDeleted: boolean;
}

/** Returns NaN unless `text` is a whole number. Accepts full-width digits. */
function parseWholeNumber(text: string): number {
  const digits = text.normalize('NFKC').trim();
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}

export function isWholeNumberInRange(
  text: string,
  range: { min: number; max: number },
): boolean {
  const value = parseWholeNumber(text);
  return value >= range.min && value <= range.max;
}

export function toVenueRulesFormValues(
  rules: VenueRules,
): VenueRulesFormValues {
  return {
    minAge: String(rules.minAge),
    retentionDays: String(rules.retentionDays ?? DEFAULT_RETENTION_DAYS),
    isKeptUntilDeleted: rules.retentionDays === null,
  };
}

/** `values` must have passed their fields' validation. */
export function toVenueRules(values: VenueRulesFormValues): VenueRules {
  return {
    minAge: parseWholeNumber(values.minAge),
    retentionDays: values.isKeptUntilDeleted
      ? null
      : parseWholeNumber(values.retentionDays),
  };
}
