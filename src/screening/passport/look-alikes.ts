import { getWeightedValue } from './check-digit';
import { hasKnownNumberFormat } from './passport-number';

/** For a recognized character, the other printed characters that it may stand for. */
type LookAlikes = Partial<Record<string, string>>;

/** Confused even in a frame that shows no other misread. */
export const CLOSE_LOOK_ALIKES: LookAlikes = {
  0: 'O',
  1: 'I',
  B: '8',
  D: '0',
  I: '1',
  O: '0',
  Q: '0',
  S: '5',
  Z: '2',
};

export const ALL_LOOK_ALIKES: LookAlikes = {
  0: 'DOQ',
  1: 'IJZ',
  2: 'Z',
  3: 'J',
  5: 'S',
  7: 'Z',
  8: 'B',
  A: 'Q4',
  B: '8',
  C: 'G',
  D: '0O',
  I: '19JZ',
  L: '4',
  O: '09DQ',
  Q: '0O',
  S: '59',
  T: '17I',
  U: 'V',
  Z: '27',
};

function isSubstitutionPlausible(
  text: string,
  index: number,
  alternative: string,
  country: string,
): boolean {
  if (hasKnownNumberFormat(text, country)) {
    const substituted =
      text.slice(0, index) + alternative + text.slice(index + 1);
    return hasKnownNumberFormat(substituted, country);
  }
  const isInsideDigitRun =
    index > 0 && /^\d{3}$/.test(text.slice(index - 1, index + 2));
  return !isInsideDigitRun;
}

/**
 * Whether some combination of `lookAlikes` accounts for the mismatch of the
 * alphanumeric field `text`. A recognizer repeats such a misread on every frame,
 * so agreement is no evidence against it. The answer withholds a flag and never
 * grants a pass.
 */
export function isExplainedByLookAlikes(
  text: string,
  country: string,
  lookAlikes: LookAlikes,
): boolean {
  let checkDigits = [0];
  [...text.slice(0, -1)].forEach((character, index) => {
    const alternatives = [...(lookAlikes[character] ?? '')].filter(
      alternative => isSubstitutionPlausible(text, index, alternative, country),
    );
    const sums = [character, ...alternatives].flatMap(candidate =>
      checkDigits.map(sum => (sum + getWeightedValue(candidate, index)) % 10),
    );
    checkDigits = [...new Set(sums)];
  });
  return checkDigits.includes(Number(text.slice(-1)));
}
