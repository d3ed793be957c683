import { ELEMENT_ID } from './syntax';

const SPELLED_OUT_CONTROL = new RegExp(
  [
    '[<[{](?:LF|CR|[FGRU]S|NUL|SOH|[SE]TX|EOT|(?:0x|U\\+)[0-9A-F]{2,4})[>\\]}]',
    '\\\\(?:[nr]|(?:x|u00)[019][0-9A-F])',
    '%[01][0-9A-F]',
    '[\\u2400-\\u241f]', // Unicode control pictures
  ].join('|'),
  'gi',
);
const SPELLED_OUT_CR = /CR|\\r|0D|\u240d/i;

const SUBSTITUTE_SEPARATOR = /\^[JM]|[|~;^\x85\u2028\u2029]/g;

// An id that cannot be part of a name, given its letters or the value after it.
const CERTAIN_ID = [
  `${ELEMENT_ID}(?:\\d|NONE)`,
  'DAQ|DC[BDFGJKMNPQST]',
  `(?:DD[EFG][TNU]|DDA[FNM]|DBC[MF]|DAJ[A-Z]{2}) *(?:${ELEMENT_ID}|$)`,
  `DC[AU][A-Z\\d]{0,3} *(?:${ELEMENT_ID}|$)`,
  'DA[YZ](?:BAL|BL|BR|GR|HAZ|RED|UNK|WHI)',
].join('|');
const ID_AFTER_DIGIT = `(?=${ELEMENT_ID})(?<=\\d *)`;
// Name and address ids also occur inside names: DAD in HADDAD, DAI in ADAIR.
const POSSIBLE_ID = '(?<!DA[ABC]|DC[ST])DA[ABCDGI]';
// In AMANDA + DDFN, the letters DAD overlap the certain id DDF.
const OVERLAP = `.{1,2}(?:${CERTAIN_ID})`;
const ELEMENT_BOUNDARY = new RegExp(
  `(?=${CERTAIN_ID}|${ID_AFTER_DIGIT}|${POSSIBLE_ID})(?!${OVERLAP})`,
);

const NAME_ELEMENT = /^(?:DA[ABC]|DC[ST])/;

// Fewer ids than a number, a name and two dates may be text inside one value.
const MIN_INFERRED_ELEMENT_COUNT = 4;

/** Converts notations such as `<LF>`, `\x1e` and `%0D` to CR or LF. */
export function decodeSpelledOutControls(text: string): string {
  return text.replace(SPELLED_OUT_CONTROL, notation =>
    SPELLED_OUT_CR.test(notation) ? '\r' : '\n',
  );
}

/** Converts pipes, and other characters that scanners substitute, to LF. */
export function replaceSubstituteSeparators(text: string): string {
  return text.replace(SUBSTITUTE_SEPARATOR, '\n');
}

function getElementId(element: string): string {
  return element.slice(0, 3);
}

/** Returns the ids that start two or more different `elements`. */
function findAmbiguousIds(elements: string[]): Set<string> {
  const ids = [...new Set(elements)].map(getElementId);
  return new Set(ids.filter((id, index) => ids.indexOf(id) !== index));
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
