import { NAME_LIKE_STREET_TYPES } from './card-vocabulary';

const NAME_LIKE_TYPE = [...NAME_LIKE_STREET_TYPES].join('|');

const STREET_PATTERNS = [
  // A house number that is too long to be a field number, then a word.
  /(?:^|[^\w/.-])(?<!\d{3} )\d{3,5} (?:[NSEW]\.? )?(?!E[VY]ES|HAIR|LBS|SEX|WGT)[A-Z]{3}/i,
  // A street type that is not also a name, and not the start of one (ST CYR).
  /[A-Z]{2} (?:AVE|AVENUE|BLVD|CIR|CRES|CT|DR|DRIVE|HWY|LN|PKWY|PL|RD|ROAD|ST)\b(?!\.? ?[A-Z]{3})/i,
  // A street type that is also a name, after a number that is not field 1 or 2.
  new RegExp(
    `(?:^| )(?:\\d{2,5}|[3-9])(?:TH|,)? (?:\\S+ ){0,3}(?:${NAME_LIKE_TYPE})\\b`,
    'i',
  ),
  /\b(?:APT|BOX|UNIT)\W*\d/i,
];

// A ZIP code after a state or a comma, or a Canadian postal code.
const CITY_PATTERN =
  /[A-Z]{2}\S{0,2}(?:(?:[,.] ?| )\w{2,3},?|,) \d{5}(?:-\d{4})?\b|\b[A-Z]\d[A-Z] ?\d[A-Z]\d\b/i;

const TITLE_CASE_STREET = /\d(?:[a-z]{2})? (?:[NSEW] )?[A-Z][a-z]/;

/** Allows for a second street line and another column. */
const MAX_LINES_TO_CITY = 3;

export interface AddressLines {
  /** The top line, or -1 when no address is recognized. */
  startIndex: number;
  recognizedIndexes: number[];
  /** The lines where a misread street or city would be. */
  suspectedIndexes: number[];
  isTitleCase: boolean;
}

function findLineIndexes(lines: string[], patterns: RegExp[]): number[] {
  return lines.flatMap((line, index) =>
    patterns.some(pattern => pattern.test(line)) ? [index] : [],
  );
}

function findSuspectedIndexes(
  streetIndexes: number[],
  cityIndexes: number[],
): number[] {
  if (cityIndexes.length === 0) {
    return streetIndexes.map(index => index + 1);
  }
  return cityIndexes
    .filter(index => !streetIndexes.includes(index))
    .map(index => index - 1);
}

export function findAddressLines(lines: string[]): AddressLines {
  const streetIndexes = findLineIndexes(lines, STREET_PATTERNS);
  const cityIndexes = findLineIndexes(lines, [CITY_PATTERN]);
  const endIndex = cityIndexes[0] ?? streetIndexes[0] ?? -1;
  const startIndex =
    streetIndexes.find(
      index => index <= endIndex && endIndex - index <= MAX_LINES_TO_CITY,
    ) ?? endIndex;
  return {
    startIndex,
    recognizedIndexes: [...streetIndexes, ...cityIndexes],
    suspectedIndexes: findSuspectedIndexes(streetIndexes, cityIndexes),
    isTitleCase: TITLE_CASE_STREET.test(lines[startIndex] ?? ''),
  };
}
