const WEIGHTS = [7, 3, 1];

/** What `character` adds to the ICAO 9303 checksum of a field at `index`. */
export function getWeightedValue(character: string, index: number): number {
  const value = character === '<' ? 0 : parseInt(character, 36);
  return value * WEIGHTS[index % WEIGHTS.length];
}

/** Whether the last character of `field` is the check digit of the rest. */
export function hasValidCheckDigit(field: string): boolean {
  let sum = 0;
  for (let index = 0; index < field.length - 1; index++) {
    sum += getWeightedValue(field[index], index);
  }
  return field.endsWith(String(sum % 10));
}
