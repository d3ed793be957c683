const WEIGHTS = [7, 3, 1];

/** Whether the last character of `field` is the ICAO 9303 check digit of the rest. */
export function hasValidCheckDigit(field: string): boolean {
  let sum = 0;
  for (let index = 0; index < field.length - 1; index++) {
    const value = field[index] === '<' ? 0 : parseInt(field[index], 36);
    sum += value * WEIGHTS[index % WEIGHTS.length];
  }
  return field.endsWith(String(sum % 10));
}
