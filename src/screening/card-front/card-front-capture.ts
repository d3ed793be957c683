import type { Flag, LicenseReading, TextCapture } from '../types';
import { compareFrame } from './compare-frame';
import type { FieldComparison } from './field-comparison';
import { getEncodedName } from './name/encoded-name';

/** The number of frames that must agree on a mismatching value. */
const FRAMES_TO_FLAG = 2;
/** At this count, a flag no longer waits for the other field to be read. */
const FRAMES_TO_FLAG_ALONE = 3;

interface FieldState {
  flag: Flag | null;
  isResolved: boolean;
  /** The number of frames that agree with the latest frame's mismatch. */
  agreeingFrameCount: number;
}

/** Returns a function that adds one frame's comparison to one field's state. */
function createFieldTracker(): (comparison: FieldComparison) => FieldState {
  const frameCountByValue = new Map<string, number>();
  let flag: Flag | null = null;

  return comparison => {
    let agreeingFrameCount = 0;
    if (comparison.status === 'mismatch') {
      const { printedValue } = comparison;
      agreeingFrameCount = (frameCountByValue.get(printedValue) ?? 0) + 1;
      frameCountByValue.set(printedValue, agreeingFrameCount);
      if (agreeingFrameCount >= FRAMES_TO_FLAG) {
        flag = comparison.flag;
      }
    }
    const isResolved = flag !== null || comparison.status === 'match';
    return { flag, isResolved, agreeingFrameCount };
  };
}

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
  const trackName = createFieldTracker();
  const trackBirthDate = createFieldTracker();
  let result: LicenseReading | null = null;

  function evaluateFrame(frameText: string): LicenseReading | null {
    const { name, birthDate } = compareFrame(frameText, license);
    const fields = [trackName(name), trackBirthDate(birthDate)];
    const isConclusive =
      fields.every(field => field.isResolved) ||
      fields.some(field => field.agreeingFrameCount >= FRAMES_TO_FLAG_ALONE);
    if (!isConclusive) {
      return null;
    }
    const mismatchFlags = fields.flatMap(field => field.flag ?? []);
    return { ...license, flags: [...license.flags, ...mismatchFlags] };
  }

  return {
    addFrame(frameText) {
      result ??= evaluateFrame(frameText);
      return result;
    },
  };
}
