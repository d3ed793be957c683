import { inferSeparators, replaceSubstituteSeparators } from './separators';
import { extractIdentitySubfiles } from './subfiles';
import {
  IDENTITY_MARKER,
  PADDING,
  SEPARATOR,
  SEPARATOR_CHARACTERS,
} from './syntax';

// The elements that the app reads. All others, the street address included, are skipped.
const FIELD_BY_ELEMENT_ID = {
  DAA: 'fullName',
  DAB: 'lastName',
  DCS: 'lastName',
  DAC: 'firstName',
  DCT: 'givenNames',
  DDE: 'lastNameTruncation',
  DDF: 'firstNameTruncation',
  DBB: 'dob',
  DBA: 'expiry',
  DAQ: 'documentNumber',
  DAJ: 'mailingState',
  DAO: 'residenceState',
} as const;

type ElementId = keyof typeof FIELD_BY_ELEMENT_ID;
type Field = (typeof FIELD_BY_ELEMENT_ID)[ElementId];

/** Each field's values in payload order. A placeholder is an empty string. */
export type ElementValues = Partial<Record<Field, string[]>>;

const ELEMENT_START = `(?:^|${SEPARATOR})${PADDING}*(?:${IDENTITY_MARKER} *)?`;
const KNOWN_ID = Object.keys(FIELD_BY_ELEMENT_ID).join('|');
const VALUE_WITHOUT_TRAILING_PADDING = `[^${SEPARATOR_CHARACTERS}]*(?<!${PADDING})`;
const ELEMENT = new RegExp(
  `${ELEMENT_START}(${KNOWN_ID})(${VALUE_WITHOUT_TRAILING_PADDING})`,
  'g',
);

const PLACEHOLDER = /^(?:none|unavl|unavail|unavailable)$/i;

export function clearPlaceholder(value: string): string {
  return PLACEHOLDER.test(value) ? '' : value;
}

function collectValues(subfileText: string): ElementValues {
  const values: ElementValues = {};
  for (const match of subfileText.matchAll(ELEMENT)) {
    const field = FIELD_BY_ELEMENT_ID[match[1] as ElementId];
    values[field] ??= [];
    values[field].push(clearPlaceholder(match[2].trim()));
  }
  return values;
}

function hasMultipleFields(values: ElementValues): boolean {
  return Object.keys(values).length > 1;
}

/**
 * Reads the identity elements of `text`, a payload after its IIN. Each repair
 * applies only if the text does not split without it, so a pipe or an id inside
 * a value stays part of that value.
 */
export function readElements(text: string): ElementValues {
  const values = collectValues(extractIdentitySubfiles(text));
  if (hasMultipleFields(values)) {
    return values;
  }
  const repairedText = extractIdentitySubfiles(
    replaceSubstituteSeparators(text),
  );
  const repairedValues = collectValues(repairedText);
  return hasMultipleFields(repairedValues)
    ? repairedValues
    : collectValues(inferSeparators(repairedText));
}

/** Prefers a non-empty value. Returns null when `values` has no entries. */
export function selectValue(values: string[] = []): string | null {
  return values.find(value => value !== '') ?? values[0] ?? null;
}
