import type { LicenseReading, TextCapture } from '../types';
import { compareFrame } from './compare-frame';
import { FieldTracker } from './field-tracker';
import { getEncodedName } from './name/encoded-name';

/** With this many agreeing frames, a flag stops waiting for the other field. */
const FRAMES_TO_FLAG_ALONE = 3;

/** False when `license` has neither a name nor a birth date to compare. */
export function hasComparableFields(license: LicenseReading): boolean {
  return getEncodedName(license) !== null || Boolean(license.dob);
}

/**
 * Compares frames of a card front with `license`. The result is `license` with
 * any mismatch flags appended, and later frames do not change it.
 */
export function createCardFrontCapture(
  license: LicenseReading,
): TextCapture<LicenseReading> {
  const nameField = new FieldTracker();
  const birthDateField = new FieldTracker();
  const fields = [nameField, birthDateField];
  let result: LicenseReading | null = null;

  function evaluateFrame(frameText: string): LicenseReading | null {
    const { name, birthDate } = compareFrame(frameText, license);
    nameField.addComparison(name);
    birthDateField.addComparison(birthDate);

    const flags = fields.flatMap(field => field.flag ?? []);
    if (flags.length === 0) {
      const isConsistent =
        name.status === 'match' &&
        birthDate.status === 'match' &&
        fields.every(field => field.isMatched);
      return isConsistent ? license : null;
    }
    const isConclusive =
      fields.every(field => field.flag !== null || field.isMatched) ||
      fields.some(field => field.agreeingFrameCount >= FRAMES_TO_FLAG_ALONE);
    return isConclusive
      ? { ...license, flags: [...license.flags, ...flags] }
      : null;
  }

  return {
    addFrame(frameText) {
      result ??= evaluateFrame(frameText);
      return result;
    },
  };
}
