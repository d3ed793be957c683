import {
  createCheckedField,
  isFieldValid,
  type CheckedField,
} from './checked-field';
import { applyMask, hasDoubledPair, repairField } from './field-repair';
import { readOptionalData } from './optional-data';
import { readNumberField } from './passport-number';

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
// M, F, X or a filler, and the letters that they are misread as.
const SEX_MARKER = /[MFX<HNWEPK]/;
// Germany's code is the letter D and two fillers.
const GERMAN_CODE = /^[D0O]<<$|^D[<KLC]+$/;
const SHORT_GERMAN_CODE = /^.{10}D<(?=[\dO])/;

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
  // A digit at an end of the country code may belong to the adjacent field, and
  // a letter at an end of an overlong field may belong to the country code.
  const countryStartsWithDigit = /^\d/.test(countryText);
  const isDobOverlong = dobText.length > DOB_MASK.length;
  const isNumberAligned = !countryStartsWithDigit && !isDobOverlong;
  const isDobAligned = !/\d$/.test(countryText);
  const mayBeShiftedLeft = countryStartsWithDigit && isDobOverlong;
  const mayBeShiftedRight =
    number === null &&
    numberEnd > NUMBER_FIELD_LENGTH &&
    !/\d$/.test(numberText);
  if (mayBeShiftedLeft || mayBeShiftedRight) {
    return null;
  }
  return {
    nationality,
    number:
      number === null
        ? null
        : createCheckedField(number, numberText, isNumberAligned),
    dob: createCheckedField(dob, dobText, isDobAligned),
  };
}

/** Reads the fields in `text`, which follows the sex marker. */
function readTrailingFields(
  text: string,
  { number, dob }: LeadingFields,
): Omit<DataLine, keyof LeadingFields> | null {
  const expiryText = text.slice(0, EXPIRY_MASK.length);
  const repairedExpiry = applyMask(expiryText, EXPIRY_MASK);
  if (repairedExpiry === null) {
    return null;
  }
  const remainder = text.slice(EXPIRY_MASK.length);
  const optionalData = readOptionalData(remainder.slice(0, -1));
  // A character added to or lost from the expiry field shifts the optional data.
  const isExpiryAligned =
    remainder.startsWith('<') ||
    (isFieldValid(optionalData) && optionalData?.isReliable === true);
  if (!isExpiryAligned && hasDoubledPair(expiryText + remainder.charAt(0))) {
    return null;
  }
  const expiry = createCheckedField(
    repairedExpiry,
    expiryText,
    isExpiryAligned,
  );

  const compositeDigit = applyMask(remainder.slice(-1), '#');
  const endsInFiller = /[<KLC]S?$/.test(remainder);
  if (
    number === null ||
    optionalData === null ||
    compositeDigit === null ||
    endsInFiller
  ) {
    return { expiry, optionalData, composite: null };
  }
  // A lone 0 after the fillers may be a line that lost its last digit.
  const hasCompleteEnding = /([\dO]\d|<[1-9])$/.test(remainder);
  const composite = {
    text:
      number.text + dob.text + expiry.text + optionalData.text + compositeDigit,
    isReliable:
      hasCompleteEnding &&
      [number, dob, expiry, optionalData].every(field => field.isReliable),
  };
  return { expiry, optionalData, composite };
}

/**
 * Parses a normalized line. Returns null if it is no data line, or if its
 * fields can be aligned in ways that give different values.
 */
export function parseDataLine(text: string): DataLine | null {
  const line = text.replace(SHORT_GERMAN_CODE, '$&<');
  const candidates = ALIGNMENTS.flatMap(alignment => {
    const hasSexMarker = SEX_MARKER.test(line.charAt(alignment.dobEnd));
    const leading = hasSexMarker ? readLeadingFields(line, alignment) : null;
    if (leading === null) {
      return [];
    }
    const trailing = readTrailingFields(
      line.slice(alignment.dobEnd + 1),
      leading,
    );
    return trailing === null ? [] : [{ ...leading, ...trailing }];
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
