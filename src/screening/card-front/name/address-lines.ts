export type AddressLineKind = 'street' | 'city';

const STREET_PATTERNS = [
  // A house number that is too long to be a field number, then a word.
  /(?:^|[^\w/.-])\d{3,5} (?:[NSEW]\.? )?[A-Z]{3}/i,
  // A street type that is not also a name.
  /[A-Z]{2} (?:AVE|AVENUE|BLVD|CIR|CRES|CT|DR|DRIVE|HWY|LN|PKWY|PL|RD|ROAD|ST)\b(?! ?\.? ?[A-Z]{4})/i,
  // A street type that is also a name, after a number that is not field 1 or 2.
  /(?:\d\d|[3-9]),? .*\b(?:COURT|LANE|PLACE|RUE|STREET|WAY)\b/i,
  /\b(?:APT|BOX|UNIT)\W*\d/i,
];

// A state and a ZIP code, or a Canadian postal code.
const CITY_PATTERN =
  /[A-Z]{2}(?:[,.] ?| )\w{2,3},? \d{5}(?:-\d{4})?\b|\b[A-Z]\d[A-Z] ?\d[A-Z]\d\b/i;

/** Returns, for each of `lines`, the part of the address that it holds. */
export function classifyAddressLines(
  lines: string[],
): (AddressLineKind | null)[] {
  const isCityLine = lines.map(line => CITY_PATTERN.test(line));
  return lines.map((line, lineIndex) => {
    if (isCityLine[lineIndex]) {
      return 'city';
    }
    return STREET_PATTERNS.some(pattern => pattern.test(line))
      ? 'street'
      : null;
  });
}
