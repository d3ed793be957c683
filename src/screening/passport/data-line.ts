import { hasValidCheckDigit } from './check-digit';
import { applyMask, repairField } from './field-repair';
import { readNumberField } from './passport-number';

export interface CheckedField {
  /** The repaired characters, followed by their check digit. */
  text: string;
  /** False if a repair or the alignment could be the cause of a mismatch. */
  isReliable: boolean;
}

/** The lower line of a TD3 zone. An unread field is null. */
export interface DataLine {
  nationality: string;
  number: CheckedField | null;
  dob: CheckedField;
  expiry: CheckedField;
  optionalData: CheckedField | null;
  composite: CheckedField | null;
}

/** The fields before the sex marker. */
type LeadingFields = Pick<DataLine, 'number' | 'nationality' | 'dob'>;

const NUMBER_FIELD_LENGTH = 10;
const COUNTRY_MASK = 'AAA';
// Fillers stand for the unknown parts of a birth date.
const DOB_MASK = '??????#';
const EXPIRY_MASK = '#######';
const OPTIONAL_DATA_LENGTH = 14;
// M, F, X or a filler, and the letters that they are misread as.
const SEX_MARKER = /[MFX<HNWEPK]/;
// Germany's code is the letter D and two fillers.
const GERMAN_CODE = /^[D0O]<<$|^D[<KLC]+$/;

/** Where the leading fields end, if each is exact or has one doubled character. */
const ALIGNMENTS = [0, 1].flatMap(numberExcess =>
  [0, 1].flatMap(countryExcess =>
    [0, 1].map(dobExcess => {
      const numberEnd = NUMBER_FIELD_LENGTH + numberExcess;
      const countryEnd = numberEnd + COUNTRY_MASK.length + countryExcess;
      const dobEnd = countryEnd + DOB_MASK.length + dobExcess;
      return { numberEnd, countryEnd, dobEnd };
    }),
  ),
);

/** O for 0 is the only repair that is certain enough to support a flag. */
function createField(text: string, recognizedText: string): CheckedField {
  const isReliable =
    text.replace(/O/g, '0') === recognizedText.replace(/O/g, '0');
  return { text, isReliable };
}

function readLeadingFields(
  line: string,
  { numberEnd, countryEnd, dobEnd }: (typeof ALIGNMENTS)[number],
): LeadingFields | null {
  const countryText = line.slice(numberEnd, countryEnd);
  const nationality = GERMAN_CODE.test(countryText)
    ? 'D'
    : repairField(countryText, COUNTRY_MASK);
  const dobText = line.slice(countryEnd, dobEnd);
  const dob = repairField(dobText, DOB_MASK);
  if (nationality === null || nationality.includes('<') || dob === null) {
    return null;
  }
  const numberText = line.slice(0, numberEnd);
  const number = readNumberField(numberText, nationality);
  return {
    nationality,
    number: number === null ? null : createField(number, numberText),
    dob: createField(dob, dobText),
  };
}

/** `text` runs from the end of the expiry field to the composite check digit. */
function readOptionalData(text: string): CheckedField | null {
  if (/^[<KLCSE]*(0|O|[<KLC])$/.test(text)) {
    return { text: '<'.repeat(OPTIONAL_DATA_LENGTH) + '0', isReliable: true };
  }
  const checkDigit = applyMask(text.slice(-1), '#');
  const literal = text.slice(0, -1);
  const hasExactLength = literal.length === OPTIONAL_DATA_LENGTH;
  const data =
    hasExactLength && hasValidCheckDigit(literal + checkDigit)
      ? literal
      : literal.replace(/<[<KLC]*$/, '');
  if (checkDigit === null || data.length > OPTIONAL_DATA_LENGTH) {
    return null;
  }
  return createField(data.padEnd(OPTIONAL_DATA_LENGTH, '<') + checkDigit, text);
}

/** Reads the fields in `text`, which follows the sex marker. */
function readTrailingFields(
  text: string,
  { number, dob }: LeadingFields,
): Omit<DataLine, keyof LeadingFields> | null {
  const expiryText = text.slice(0, EXPIRY_MASK.length);
  const expiry = applyMask(expiryText, EXPIRY_MASK);
  if (expiry === null) {
    return null;
  }
  const remainder = text.slice(EXPIRY_MASK.length);
  const optionalData = readOptionalData(remainder.slice(0, -1));
  // A character added to or lost from the expiry field shifts the optional data.
  const isAligned =
    remainder.startsWith('<') ||
    (optionalData !== null && hasValidCheckDigit(optionalData.text));
  const compositeDigit = applyMask(remainder.slice(-1), '#');
  const isComplete = number && optionalData && compositeDigit;
  return {
    expiry: isAligned
      ? createField(expiry, expiryText)
      : { text: expiry, isReliable: false },
    optionalData,
    composite: isComplete
      ? {
          text:
            number.text +
            dob.text +
            expiry +
            optionalData.text +
            compositeDigit,
          // A lone 0 after the fillers may be a line that lost its last digit.
          isReliable: /([\dO]{2}|<[1-9])$/.test(remainder),
        }
      : null,
  };
}

/**
 * Parses a normalized line. Returns null if it is no data line, or if its
 * fields can be aligned in ways that give different values.
 */
export function parseDataLine(line: string): DataLine | null {
  const candidates = ALIGNMENTS.flatMap(alignment => {
    const leading =
      SEX_MARKER.test(line.charAt(alignment.dobEnd)) &&
      readLeadingFields(line, alignment);
    const trailing =
      leading && readTrailingFields(line.slice(alignment.dobEnd + 1), leading);
    return leading && trailing ? [{ ...leading, ...trailing }] : [];
  });
  const withNumber = candidates.filter(candidate => candidate.number !== null);
  const preferred = withNumber.length > 0 ? withNumber : candidates;
  const values = new Set(
    preferred.map(({ number, dob, expiry }) =>
      [number?.text, dob.text, expiry.text].join(),
    ),
  );
  return values.size === 1 ? preferred[0] : null;
}
