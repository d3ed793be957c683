import { inferSeparators, replaceSubstituteSeparators } from './separators';
import { extractIdentitySubfiles } from './subfiles';
import {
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

type ElementId = (typeof USED_ELEMENT_IDS)[number];

/** Each element is its id followed by its value, in payload order. */
export type Elements = string[];

const ID_LENGTH = 3;

const ELEMENT_START = `(?:^|${SEPARATOR})${PADDING}*(?:${IDENTITY_MARKER} *)?`;
const ELEMENT = new RegExp(
  [
    `(?:${USED_ELEMENT_IDS.join('|')})`,
    // Checked after the id, so that it does not run at every character.
    `(?<=${ELEMENT_START}.{${ID_LENGTH}})`,
    // The value, without trailing padding.
    `[^${SEPARATOR_CHARACTERS}]*(?<!${PADDING})`,
  ].join(''),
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
