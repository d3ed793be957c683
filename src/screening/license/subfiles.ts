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

/** Restores a dropped CR before the Z subfile that `directory` lists. */
function restoreTerminator(body: string, directory: string): string {
  const zType = /Z[A-Z]/.exec(directory)?.[0];
  if (zType === undefined || Z_SUBFILE.test(body)) {
    return body;
  }
  const markerAndId = `${zType}${zType}`;
  const index = body.lastIndexOf(
    body.includes(markerAndId) ? markerAndId : `${zType}A`,
  );
  return index === -1 ? body : `${body.slice(0, index)}\r${body.slice(index)}`;
}

function removeZSubfiles(body: string): string {
  let identityText = '';
  let remainder = body;
  let zIndex = remainder.search(Z_SUBFILE);
  while (zIndex !== -1) {
    identityText += remainder.slice(0, zIndex);
    remainder = sliceFromMatch(
      remainder.slice(zIndex),
      TERMINATOR_THEN_IDENTITY_SUBFILE,
    );
    zIndex = remainder.search(Z_SUBFILE);
  }
  return identityText + remainder;
}

/**
 * Returns the DL, ID and EN subfiles of `text`, without the directory and
 * without the Z subfiles, which hold each issuer's free text. Subfiles are
 * located by their markers, since cards misstate their offsets and lengths.
 */
export function extractIdentitySubfiles(text: string): string {
  const body = sliceFromMatch(text, FIRST_SUBFILE);
  const directory = text.slice(0, text.length - body.length);
  return removeZSubfiles(
    body.startsWith('Z')
      ? skipLeadingZSubfile(body)
      : restoreTerminator(body, directory),
  );
}
