/** The words of a name field. A word may still have misread fillers at its ends. */
export interface NameWords {
  lastWords: string[];
  firstWords: string[];
}

const NAME_FIELD_LENGTH = 39;
const WELL_FORMED_FIELD = /^[A-Z]+(<[A-Z]+)*(<<[A-Z]+(<[A-Z]+)*)?<*$/;
// Padding is a run of fillers and their look-alikes that is longer than any in a name.
const PADDING = /[<KLC]{10}/;
const FILLER_WORD = /^([KLCS]*|[KLCSEG]*(CC|KK|CEC)[KLCSEGA]*)$/;
/** The forms of the `<<` after the last name, from the least to the most damaged. */
const SEPARATORS = [/<[KLCS]*</, /<[KLCS]|[KLC]</, /KK|LK|CC/, /</];

function splitWords(text: string): string[] {
  return text.split('<').filter(word => word !== '');
}

/** Whether `text` shows no sign of a misread filler. */
export function isNameFieldClean(text: string): boolean {
  return (
    text.length === NAME_FIELD_LENGTH &&
    WELL_FORMED_FIELD.test(text) &&
    !/[KLC]{4}|<[KLC]{2,}(<|$)|<KK/.test(text)
  );
}

function removePadding(text: string): string {
  const paddingIndex = text.search(PADDING);
  return paddingIndex < 0 ? text : text.slice(0, paddingIndex + 10);
}

export function splitNameField(text: string): NameWords {
  if (isNameFieldClean(text)) {
    const [lastName, firstName = ''] = text.split('<<');
    return {
      lastWords: splitWords(lastName),
      firstWords: splitWords(firstName),
    };
  }
  const names = removePadding(text.replace(/^[<KLC]*</, ''));
  const searchedText = names.replace(/[<KLC]*$/, '');
  const separator = SEPARATORS.map(pattern => pattern.exec(searchedText)).find(
    match => match !== null,
  );
  const lastName = separator ? names.slice(0, separator.index) : names;
  const firstName = separator
    ? names
        .slice(separator.index + separator[0].length)
        .replace(/^[<KLC]*</, '')
    : '';
  const [lastWords, firstWords] = [lastName, firstName].map(name =>
    splitWords(name.split(SEPARATORS[0])[0]).filter(
      word => !FILLER_WORD.test(word),
    ),
  );
  return { lastWords, firstWords };
}
