// Regular expression fragments for the parts of an AAMVA payload.

/** Character class contents. Any of these ends an element, not only LF. */
export const SEPARATOR_CHARACTERS = '\\x00-\\x1f\\x90';

/** Spaces, the remaining control characters, and undecodable bytes (U+FFFD). */
export const PADDING = '[ \\x7f-\\x8f\\x91-\\xa0\\ufffd]';

export const SEPARATOR = `[${SEPARATOR_CHARACTERS}]`;

/** The type of a subfile that holds identity fields: license, ID card, enhanced. */
export const IDENTITY_MARKER = '(?:DL|ID|EN)';

/** The standard element ids of every version lie between DAA and DDZ. */
export const ELEMENT_ID = 'D[A-D][A-Z]';

export const ID_LENGTH = 3;
