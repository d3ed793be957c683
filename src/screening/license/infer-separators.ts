import { ELEMENT_ID, ID_LENGTH, SEPARATOR } from './syntax';

const VALUE_END = ` *(?:${ELEMENT_ID}|${SEPARATOR}|$)`;
// Ids that cannot be mistaken for part of a name.
const CERTAIN_ID = [
  // Any id before a number or a placeholder.
  `${ELEMENT_ID}(?:\\d|NONE)`,
  // Letter sequences that do not occur in names.
  'DAQ|DC[BDFGJKMNPQST]',
  // Truncation, compliance, sex and state, which have fixed-length values.
  `(?:DD[EFG][TNU]|DDA[FNM]|DBC[MF]|DA[JO][A-Z]{2})${VALUE_END}`,
  // Vehicle class and name suffix.
  `DC[AU][A-Z\\d]{0,3}${VALUE_END}`,
  // Eye and hair color.
  'DA[YZ](?:BAL|BL|BR|GR|HAZ|RED|UNK|WHI)',
].join('|');
const ID_AFTER_DIGIT = `(?=${ELEMENT_ID})(?<=\\d *)`;
// Name and address ids also occur inside names: DAD in HADDAD, DAI in ADAIR.
// They do not count where a name must start, as in DAC + DAISY.
const NAME_START = 'DA[ABC]|DC[ST]|(?:DAA|DCT)[^,$]{1,40}[,$]|-';
const POSSIBLE_ID = `(?=DA[ABCDGI])(?<!${NAME_START})`;
// In AMANDA + DDFN, the letters DAD yield to the certain id that they overlap.
// They also yield to DAC, since the first name is mandatory.
const OVERLAP = `.{1,2}(?:${CERTAIN_ID}|DAC)`;
const ELEMENT_BOUNDARY = new RegExp(
  `(?=${CERTAIN_ID}|${ID_AFTER_DIGIT}|${POSSIBLE_ID})(?!${OVERLAP})`,
);

const NAME_ELEMENT = /^(?:DA[ABC]|DC[ST])/;

// Fewer ids than a number, a name and two dates may be text inside one value.
const MIN_INFERRED_ELEMENT_COUNT = 4;

function getElementId(element: string): string {
  return element.slice(0, ID_LENGTH);
}

/** Returns the ids that start two different `elements` or overlap another id. */
function findAmbiguousIds(elements: string[]): Set<string> {
  const ids = [...new Set(elements)].map(getElementId);
  return new Set(
    ids.filter(
      (id, index) => id.length < ID_LENGTH || ids.indexOf(id) !== index,
    ),
  );
}

/**
 * Inserts LF between the elements of `subfileText`, which has no separators.
 * A name is omitted when the id at its start or at its end is ambiguous. Every
 * candidate date is kept, so that two different ones are read as a conflict.
 */
export function inferSeparators(subfileText: string): string {
  const elements = subfileText.split(ELEMENT_BOUNDARY);
  if (elements.length < MIN_INFERRED_ELEMENT_COUNT) {
    return subfileText;
  }
  const ambiguousIds = findAmbiguousIds(elements);
  const isAmbiguousName = (element: string, index: number) =>
    NAME_ELEMENT.test(element) &&
    elements
      .slice(index, index + 2)
      .some(each => ambiguousIds.has(getElementId(each)));
  return elements
    .filter((element, index) => !isAmbiguousName(element, index))
    .join('\n');
}
