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
  lastIndex: number;
  isStreetLegible: boolean;
  isTitleCase: boolean;
}

function isStreetLine(line: string): boolean {
  // A ZIP code is not a house number.
  const text = line.replace(CITY_PATTERN, '');
  return STREET_PATTERNS.some(pattern => pattern.test(text));
}

/**
 * Returns the range of `lines` from the street to the city. When only one of
 * the two is legible, the other is taken to be its adjacent line.
 */
export function findAddressLines(lines: string[]): AddressLines | null {
  const cityIndex = lines.findIndex(line => CITY_PATTERN.test(line));
  const isCityLegible = cityIndex >= 0;
  const isNearCity = (index: number) =>
    index <= cityIndex && cityIndex - index <= MAX_LINES_TO_CITY;
  const streetIndex = lines.findIndex(
    (line, index) =>
      (!isCityLegible || isNearCity(index)) && isStreetLine(line),
  );
  const isStreetLegible = streetIndex >= 0;
  if (!isStreetLegible && !isCityLegible) {
    return null;
  }
  return {
    firstIndex: isStreetLegible ? streetIndex : cityIndex - 1,
    lastIndex: isCityLegible ? cityIndex : streetIndex + 1,
    isStreetLegible,
    isTitleCase: isStreetLegible && TITLE_CASE_STREET.test(lines[streetIndex]),
  };
}
