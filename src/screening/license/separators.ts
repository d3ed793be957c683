const SPELLED_OUT_CONTROL = new RegExp(
  [
    // <LF>, [CR], <0x1E>, <U+90>
    '[<[{](?:LF|CR|[FGRU]S|NUL|SOH|[SE]TX|EOT|(?:0x|U\\+)[0-9A-F]{2,4})[>\\]}]',
    // \n, \x0d, \u001e
    '\\\\(?:[nr]|(?:x|u00)[019][0-9A-F])',
    // %0A
    '%[01][0-9A-F]',
    // Unicode control pictures
    '[\\u2400-\\u241f]',
  ].join('|'),
  'gi',
);
const SPELLED_OUT_CR = /CR|\\r|0D|\u240d/i;

const SUBSTITUTE_SEPARATOR = /\^[JM]|[|~;^\x85\u2028\u2029]/g;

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
