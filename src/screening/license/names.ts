import { clearPlaceholder, selectValue, type ElementValues } from './elements';

interface HolderName {
  /** The first given name only. Empty for a holder with a single name. */
  firstName: string | null;
  lastName: string | null;
}

const NAME_DELIMITER = /[,$@;^]/;
const WORD = /[^\s,$@;^]+/g;
const SUFFIX = /[\s,](?:JR|SR|II|III|IV|\d(?:ST|ND|RD|TH))\.?$/i;
const WITHOUT_OUTER_COMMAS = /[^\s,](?:.*[^\s,])?/;

// A name this long, or with a date in it, has run into the elements after it.
const MAX_NAME_LENGTH = 80;
const DIGIT_RUN = /\d{8}/;

function getFirstGivenName(givenNames: string): string {
  return clearPlaceholder(givenNames.match(WORD)?.[0] ?? '');
}

function trimLastName(lastName: string): string {
  return clearPlaceholder(WITHOUT_OUTER_COMMAS.exec(lastName)?.[0] ?? '');
}

/** Names are stored, so one that holds other payload text is discarded. */
function discardRawText(name: string | null): string | null {
  return name === null || name.length > MAX_NAME_LENGTH || DIGIT_RUN.test(name)
    ? null
    : name;
}

/** Reads `LAST,FIRST,MIDDLE` with any delimiter, or else `FIRST MIDDLE LAST`. */
export function splitFullName(fullName: string) {
  const name = fullName.replace(SUFFIX, '');
  const delimiterIndex = name.search(NAME_DELIMITER);
  if (delimiterIndex !== -1) {
    return {
      firstName: getFirstGivenName(name.slice(delimiterIndex)),
      lastName: trimLastName(name.slice(0, delimiterIndex)),
    };
  }
  const words = name.trim().split(/\s+/);
  return {
    firstName: words.length > 1 ? words[0] : '',
    lastName: words[words.length - 1],
  };
}

/** A dedicated name element takes precedence over the full name. */
export function readHolderName({
  firstName = [],
  givenNames = [],
  lastName = [],
  fullName = [],
}: ElementValues): HolderName {
  const splitNames = fullName.map(splitFullName);
  const firstNames = [
    ...firstName.map(getFirstGivenName),
    ...givenNames.map(getFirstGivenName),
    ...splitNames.map(name => name.firstName),
  ];
  const lastNames = [
    ...lastName.map(trimLastName),
    ...splitNames.map(name => name.lastName),
  ];
  return {
    firstName: discardRawText(selectValue(firstNames)),
    lastName: discardRawText(selectValue(lastNames)),
  };
}
