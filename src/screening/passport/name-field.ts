/** The words of a name field. A word may still have misread fillers at its ends. */
export interface NameField {
  lastWords: string[];
  firstWords: string[];
  /** Whether the field shows no sign of a filler read as a letter. */
  isClean: boolean;
  /** Whether both fillers between the last name and the given names were read. */
  hasSeparator: boolean;
}

const NAME_FIELD_LENGTH = 39;
const WELL_FORMED_FIELD = /^[A-Z]+(<[A-Z]+)*(<<[A-Z]+(<[A-Z]+)*)?<*$/;
/** Signs that a well-formed field holds a filler read as a letter. */
const MISREAD_FILLER_SIGNS = [
  /[KLC]{4}|KKK|LLL/,
  // A word of look-alikes only.
  /<[KLC]{2,}(<|$)/,
  // A K that starts no name, or that ends no given name.
  /<K[BCDFGKMPQTXZ]/,
  /([BDFGHKMPSTVX]|[^AEIOUY][RN]|IA)K[KL]*<{3}/,
];
// A run of fillers and their look-alikes that is longer than any inside a name.
const TEXT_AFTER_PADDING = /([<KLC]{10}).*/;
const FILLER_WORD = /^[KLCS]+$|^[^AEIOUY]*[KLC]{3}[^AEIOUY]*$/;
const SEPARATOR = /<[KLCS]*</;
/** From the least to the most damaged. */
const DAMAGED_SEPARATORS = [
  /<K/,
  /<[CS](?![AEIOUYHT])/,
  /K</,
  /<[CS]/,
  /[CSL]</,
  /KK|LK|CC|CS/,
  /</,
];

function splitWords(text: string): string[] {
  return text.split('<').filter(word => word !== '');
}

function isFieldClean(text: string): boolean {
  if (
    !WELL_FORMED_FIELD.test(text) ||
    MISREAD_FILLER_SIGNS.some(sign => sign.test(text))
  ) {
    return false;
  }
  const hasExactLength = text.length === NAME_FIELD_LENGTH;
  const hasSeparator = /<<[A-Z]/.test(text);
  // A K beside a filler is trusted only if no filler is missing or doubled.
  return /<K|K</.test(text)
    ? hasExactLength && hasSeparator
    : hasExactLength || hasSeparator;
}

/** Whether `text` has its printed length and no filler read as a letter. */
export function isNameFieldExact(text: string): boolean {
  return text.length === NAME_FIELD_LENGTH && isFieldClean(text);
}

/** Returns the words of `text` before its first run of fillers. */
function splitDamagedWords(text: string): string[] {
  const [name] = text.replace(/^[<KLCS]*</, '').split(SEPARATOR);
  return splitWords(name).filter(word => !FILLER_WORD.test(word));
}

function splitDamagedField(text: string): NameField {
  const names = text.replace(/^[<KLC]*</, '').replace(TEXT_AFTER_PADDING, '$1');
  const unpadded = names.replace(/<[<KLCS]*$/, '').replace(/[KLC]+$/, '');
  const separator = [SEPARATOR, ...DAMAGED_SEPARATORS]
    .map(pattern => pattern.exec(unpadded))
    .find(match => match !== null && match.index > 0);
  const lastNameEnd = separator?.index ?? names.length;
  const firstNameStart = lastNameEnd + (separator?.[0].length ?? 0);
  return {
    lastWords: splitDamagedWords(names.slice(0, lastNameEnd)),
    firstWords: splitDamagedWords(names.slice(firstNameStart)),
    isClean: false,
    hasSeparator: SEPARATOR.test(unpadded),
  };
}

/** `text` is the name line after the issuer, padding included. */
export function splitNameField(text: string): NameField {
  if (!isFieldClean(text)) {
    return splitDamagedField(text);
  }
  const [lastName, firstName = ''] = text.split('<<');
  return {
    lastWords: splitWords(lastName),
    firstWords: splitWords(firstName),
    isClean: true,
    hasSeparator: true,
  };
}
