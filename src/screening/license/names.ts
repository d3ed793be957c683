import {
  clearPlaceholder,
  getValue,
  type ElementId,
  type Elements,
} from './elements';

interface NameParts {
  /** The first given name only. Empty for a holder with a single name. */
  firstName: string;
  lastName: string;
}

const NAME_DELIMITER = /[,$@;^]/;
const WORD = /[^\s,$@;^]+/;
const SUFFIX = /[\s,](?:JR|SR|II|III|IV|\d(?:ST|ND|RD|TH))\.?$/i;
const WITHOUT_OUTER_COMMAS = /[^\s,](?:.*[^\s,])?/;

// A name this long, or with a date in it, has run into the elements after it.
const MAX_NAME_LENGTH = 80;
const DATE_DIGITS = /\d{8}/;

function trimCommas(text: string): string {
  return WITHOUT_OUTER_COMMAS.exec(text)?.[0] ?? '';
}

function getFirstGivenName(givenNames: string): string {
  return clearPlaceholder(WORD.exec(givenNames)?.[0] ?? '');
}

function removeSuffix(fullName: string): string {
  const suffixIndex = fullName.search(SUFFIX);
  return suffixIndex === -1
    ? fullName
    : trimCommas(fullName.slice(0, suffixIndex));
}

/** Reads `LAST,FIRST,MIDDLE` with any delimiter, or else `FIRST MIDDLE LAST`. */
export function splitFullName(fullName: string): NameParts {
  const name = removeSuffix(fullName);
  const delimiterIndex = name.search(NAME_DELIMITER);
  if (delimiterIndex !== -1) {
    return {
      firstName: getFirstGivenName(name.slice(delimiterIndex)),
      lastName: name.slice(0, delimiterIndex).trim(),
    };
  }
  const words = name.split(/\s+/);
  return {
    firstName: words.length > 1 ? words[0] : '',
    lastName: words[words.length - 1],
  };
}

/** Names are stored, so one that holds other payload text is discarded. */
function getName(elements: Elements, id: ElementId): string | null {
  const name = getValue(elements, id);
  return name === null ||
    name.length > MAX_NAME_LENGTH ||
    DATE_DIGITS.test(name)
    ? null
    : name;
}

function readFullName(elements: Elements): NameParts | null {
  const fullName = getName(elements, 'DAA');
  return fullName ? splitFullName(fullName) : null;
}

/** Returns '' for a holder with a single name, and null if none is encoded. */
export function readFirstName(elements: Elements): string | null {
  const firstName = getName(elements, 'DAC');
  if (firstName) {
    return getFirstGivenName(firstName);
  }
  const givenNames = getName(elements, 'DCT');
  if (givenNames) {
    return getFirstGivenName(givenNames);
  }
  return readFullName(elements)?.firstName ?? firstName ?? givenNames;
}

export function readMiddleName(elements: Elements): string | undefined {
  return getName(elements, 'DAD') || undefined;
}

export function readLastName(elements: Elements): string | null {
  const lastName = getName(elements, 'DCS') || getName(elements, 'DAB');
  return lastName
    ? trimCommas(lastName)
    : (readFullName(elements)?.lastName ?? null);
}
