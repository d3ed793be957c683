const STREET_PATTERNS = [
  // A house number that is too long to be a field number, then a word.
  /(?:^|[^\w/.-])(?<!\d{3} )\d{3,5} (?:[NSEW]\.? )?(?!E[VY]ES|HAIR|LBS|SEX|WGT)[A-Z]{3}/i,
  // A street type that is not also a name, and not the start of one (ST CYR).
  /[A-Z]{2} (?:AVE|AVENUE|BLVD|CIR|CRES|CT|DR|DRIVE|HWY|LN|PKWY|PL|RD|ROAD|ST)\b(?!\.? ?[A-Z]{3})/i,
  // A street type that is also a name, after a number that is not field 1 or 2.
  /(?:^| )(?:\d{2,5}|[3-9])(?:TH|,)? (?:\S+ ){0,3}(?:CIRCLE|COURT|LANE|PLACE|RUE|STREET|TERRACE|TRAIL|WAY)\b/i,
  /\b(?:APT|BOX|UNIT)\W*\d/i,
];

// A ZIP code after a state or a comma, or a Canadian postal code.
const CITY_PATTERN =
  /[A-Z]{2}\S{0,2}(?:(?:[,.] ?| )\w{2,3},?|,) \d{5}(?:-\d{4})?\b|\b[A-Z]\d[A-Z] ?\d[A-Z]\d\b/i;

const TITLE_CASE_STREET = /\d(?:[a-z]{2})? (?:[NSEW] )?[A-Z][a-z]/;

/** Allows for a second street line and another column. */
const MAX_LINES_TO_CITY = 3;

export interface AddressLines {
  firstIndex: number;
  /** Includes the line where a misread street or city would be. */
  indexes: number[];
  /** True when both the street and the city are legible. */
  isComplete: boolean;
  isTitleCase: boolean;
}

function isCityLine(line: string): boolean {
  return CITY_PATTERN.test(line);
}

function isStreetLine(line: string): boolean {
  // Neither a ZIP code nor a number after it is a house number.
  const [text] = line.split(CITY_PATTERN);
  return STREET_PATTERNS.some(pattern => pattern.test(text));
}

function findIndexes(lines: string[], predicate: (line: string) => boolean) {
  return lines.flatMap((line, index) => (predicate(line) ? [index] : []));
}

/** Returns null when `lines` has neither a street nor a city. */
export function findAddressLines(lines: string[]): AddressLines | null {
  const streetIndexes = findIndexes(lines, isStreetLine);
  const cityIndexes = findIndexes(lines, isCityLine);
  if (streetIndexes.length === 0 && cityIndexes.length === 0) {
    return null;
  }
  const cityIndex = cityIndexes[0] ?? streetIndexes[0] + 1;
  const streetIndex = streetIndexes.find(
    index => index <= cityIndex && cityIndex - index <= MAX_LINES_TO_CITY,
  );
  const firstIndex = streetIndex ?? cityIndex - 1;
  const indexAboveCity = Math.max(firstIndex, cityIndex - 1);
  return {
    firstIndex,
    indexes: [...streetIndexes, ...cityIndexes, indexAboveCity, cityIndex],
    isComplete: streetIndex !== undefined && cityIndexes.length > 0,
    isTitleCase: TITLE_CASE_STREET.test(lines[firstIndex] ?? ''),
  };
}
