import { ELEMENT_ID, IDENTITY_MARKER, PADDING, SEPARATOR } from './syntax';

const GAP = `(?:${SEPARATOR}|${PADDING})*`;
const MARKED_ELEMENT = `${IDENTITY_MARKER}${GAP}D[A-Z]{2}`;

// A directory never holds three letters in a row, and every element id does.
const FIRST_SUBFILE = new RegExp(`${MARKED_ELEMENT}|${ELEMENT_ID}|Z[A-Z]{2}`);

// Follows the subfile terminator CR, or shows its marker, as in `ZOZOA`.
const Z_SUBFILE = new RegExp(
  `\\r${PADDING}*Z[A-Z]|${SEPARATOR}${PADDING}*Z[A-Z]${GAP}Z[A-Z]{2}`,
);

const TERMINATOR_THEN_IDENTITY_SUBFILE = new RegExp(`\\r\\n?${MARKED_ELEMENT}`);

// Where the identity subfile starts after a leading Z subfile, most reliable first.
const IDENTITY_SUBFILE_PATTERNS = [
  TERMINATOR_THEN_IDENTITY_SUBFILE,
  new RegExp(`${SEPARATOR}${PADDING}*${MARKED_ELEMENT}`),
  new RegExp(`\\r${ELEMENT_ID}`),
  new RegExp(MARKED_ELEMENT),
];

function sliceFromMatch(text: string, pattern: RegExp): string {
  const index = text.search(pattern);
  return index === -1 ? '' : text.slice(index);
}

function skipLeadingZSubfile(body: string): string {
  const pattern = IDENTITY_SUBFILE_PATTERNS.find(each => each.test(body));
  return pattern ? sliceFromMatch(body, pattern) : '';
}

/** Finds the Z subfile that `directory` lists when the CR before it was dropped. */
function findUnterminatedZSubfile(body: string, directory: string): number {
  const zType = /Z[A-Z]/.exec(directory)?.[0];
  if (zType === undefined) {
    return -1;
  }
  const markerIndex = body.lastIndexOf(`${zType}${zType}`);
  return markerIndex === -1 ? body.lastIndexOf(`${zType}A`) : markerIndex;
}

/** `body` starts with an identity subfile. */
function removeZSubfiles(body: string, directory = ''): string {
  const delimitedIndex = body.search(Z_SUBFILE);
  const zIndex =
    delimitedIndex === -1
      ? findUnterminatedZSubfile(body, directory)
      : delimitedIndex;
  if (zIndex === -1) {
    return body;
  }
  const remainder = sliceFromMatch(
    body.slice(zIndex),
    TERMINATOR_THEN_IDENTITY_SUBFILE,
  );
  return body.slice(0, zIndex) + removeZSubfiles(remainder);
}

/**
 * Returns the DL, ID and EN subfiles of `text`, without the directory and
 * without the Z subfiles, which hold each issuer's free text. Subfiles are
 * located by their markers, since cards misstate their offsets and lengths.
 */
export function extractIdentitySubfiles(text: string): string {
  const body = sliceFromMatch(text, FIRST_SUBFILE);
  const directory = text.slice(0, text.length - body.length);
  return body.startsWith('Z')
    ? removeZSubfiles(skipLeadingZSubfile(body))
    : removeZSubfiles(body, directory);
}
