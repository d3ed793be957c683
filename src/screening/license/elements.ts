import { inferSeparators } from './infer-separators';
import { replaceSubstituteSeparators } from './separators';
import { extractIdentitySubfiles } from './subfiles';
import {
  ELEMENT_ID,
  ID_LENGTH,
  IDENTITY_MARKER,
  PADDING,
  SEPARATOR,
  SEPARATOR_CHARACTERS,
} from './syntax';

// Every other element, the street address included, is skipped.
const USED_ELEMENT_IDS = [
  'DAA', // full name, version 1
  'DAB', // last name, version 1
  'DAC', // first name
  'DAD', // middle names
  'DAJ', // state of the mailing address
  'DAO', // state of residence, version 1
  'DAQ', // document number
  'DBA', // expiry date
  'DBB', // birth date
  'DCS', // last name
  'DCT', // given names, versions 2 and 3
  'DDE', // last name truncation
  'DDF', // first name truncation
] as const;

export type ElementId = (typeof USED_ELEMENT_IDS)[number];

/** Each element is its id followed by its value, in payload order. */
export type Elements = string[];

// Two markers are adjacent when a scanner drops the bytes of a binary directory.
const ELEMENT_START = `(?:^|${SEPARATOR})${PADDING}*(?:${IDENTITY_MARKER} *){0,2}`;
const USED_ID = `D(?:${USED_ELEMENT_IDS.map(id => id.slice(1)).join('|')})`;
const UNPADDED_VALUE = `[^${SEPARATOR_CHARACTERS}]*(?<!${PADDING})`;
// Starts with the literal D and looks behind for the element's start, because
// Hermes tries the first term of a pattern at every character.
const ELEMENT = new RegExp(
  `${USED_ID}(?<=${ELEMENT_START}${ELEMENT_ID})${UNPADDED_VALUE}`,
  'g',
);

const PLACEHOLDER = /^(?:none|unavl|unavail|unavailable)$/i;

export function clearPlaceholder(value: string): string {
  return PLACEHOLDER.test(value) ? '' : value;
}

function matchElements(subfileText: string): Elements {
  return subfileText.match(ELEMENT) ?? [];
}

/**
 * Reads the identity elements of `text`, a payload after its IIN. Each repair
 * applies only if the text does not split without it, so a pipe or an id inside
 * a value stays part of that value.
 */
export function readElements(text: string): Elements {
  const elements = matchElements(extractIdentitySubfiles(text));
  if (elements.length > 1) {
    return elements;
  }
  const repairedText = extractIdentitySubfiles(
    replaceSubstituteSeparators(text),
  );
  const repairedElements = matchElements(repairedText);
  return repairedElements.length > 1
    ? repairedElements
    : matchElements(inferSeparators(repairedText));
}

function extractValue(element: string): string {
  return clearPlaceholder(element.slice(ID_LENGTH).trim());
}

/** Returns '' for an empty or placeholder value, and null if `id` is absent. */
export function getValue(elements: Elements, id: ElementId): string | null {
  const element = elements.find(each => each.startsWith(id) && each !== id);
  if (element !== undefined) {
    return extractValue(element);
  }
  return elements.includes(id) ? '' : null;
}

export function getAllValues(elements: Elements, id: ElementId): string[] {
  return elements.filter(element => element.startsWith(id)).map(extractValue);
}
