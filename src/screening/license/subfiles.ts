import { ELEMENT_ID, IDENTITY_MARKER, PADDING, SEPARATOR } from './syntax';

const GAP = `(?:${SEPARATOR}|${PADDING})*`;
const MARKED_ELEMENT = `${IDENTITY_MARKER}${GAP}D[A-Z]{2}`;

// A directory never holds three letters in a row, and every element id does.
const FIRST_SUBFILE = new RegExp(`${MARKED_ELEMENT}|${ELEMENT_ID}|Z[A-Z]{2}`);

// A Z subfile follows the terminator CR, or follows any separator and repeats
// its type, as in `ZOZOA`. Any other Z element is a stray in the current subfile.
const Z_TYPE = 'Z[A-Z]';
const AFTER_TERMINATOR = `(?<=\\r${PADDING}*${Z_TYPE})`;
const AFTER_SEPARATOR = `(?<=${SEPARATOR}${PADDING}*${Z_TYPE})`;
const Z_SUBFILE = new RegExp(
  `${Z_TYPE}(?:${AFTER_TERMINATOR}|${AFTER_SEPARATOR}${GAP}(?:${Z_TYPE}|$))`,
);

const TERMINATOR_THEN_IDENTITY_SUBFILE = new RegExp(`\\r\\n?${MARKED_ELEMENT}`);

// For a payload that lacks the CR or the marker, most reliable first.
const UNCERTAIN_IDENTITY_SUBFILE_STARTS = [
  new RegExp(`${SEPARATOR}${PADDING}*${MARKED_ELEMENT}`),
  new RegExp(`\\r${ELEMENT_ID}`),
  new RegExp(MARKED_ELEMENT),
];

function sliceFromMatch(text: string, pattern: RegExp): string {
  const index = text.search(pattern);
  return index === -1 ? '' : text.slice(index);
}

function skipLeadingZSubfile(body: string): string {
  if (TERMINATOR_THEN_IDENTITY_SUBFILE.test(body)) {
    return sliceFromMatch(body, TERMINATOR_THEN_IDENTITY_SUBFILE);
  }
  const candidates = UNCERTAIN_IDENTITY_SUBFILE_STARTS.map(pattern =>
    sliceFromMatch(body, pattern),
  );
  // A candidate without the document number DAQ may be more Z text.
  return candidates.find(candidate => candidate.includes('DAQ')) ?? '';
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
