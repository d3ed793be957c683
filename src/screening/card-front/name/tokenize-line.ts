import { normalizeName } from '../../normalize-name';
import {
  FIELD_WORDS,
  FIRST_NAME_LABELS,
  FULL_NAME_LABELS,
  HEADING_WORDS,
  LAST_NAME_LABELS,
  WORD_FIELD_LABELS,
} from './card-vocabulary';

export type NameLabel = 'first' | 'last' | 'full';

export interface Token {
  /** As recognized, with any trailing comma or hyphen. */
  text: string;
  /** `text`, normalized. */
  letters: string;
  /** Only a `word` can be part of a name. */
  kind: 'word' | 'heading' | 'other' | NameLabel;
}

const TOKEN_PATTERN = /[^\s,.:;/-]+\.?(?: ?[,-])?/g;
// II and III are often recognized with l, 1 or H.
const SUFFIX_PATTERN =
  /(?:^| )(?:JR|SR|IV|I[IL1]|[HIL1]{3}|2ND|3RD)\.?(?=[ ,]|$)/gi;
const LOOKALIKE_LETTERS: Record<string, string> = {
  0: 'O',
  1: 'I',
  5: 'S',
  8: 'B',
  l: 'I',
};

/** Makes each label one token: splits "2JOSE", and joins "Last name". */
function isolateLabels(line: string): string {
  return line
    .replace(/(^| )(\d\d?|[a-z]{1,2})(?=[A-Z]['A-Za-z]+\b)/g, '$1$2 ')
    .replace(/(FIRST|LAST) (NAME)S?/gi, '$1$2');
}

function removeSuffixes(line: string, encodedWords: Set<string>): string {
  return line.replace(SUFFIX_PATTERN, suffix =>
    encodedWords.has(normalizeName(suffix)) ? suffix : '',
  );
}

/** Repairs a single look-alike character in capitals, as in "J0SE" or "Ll". */
function repairLetters(text: string): string {
  return /^[A-Z]+[0158l][A-Z]*[,-]?$/.test(text)
    ? text.replace(/[\dl]/, character => LOOKALIKE_LETTERS[character])
    : text;
}

function classifyToken(text: string, letters: string): Token['kind'] {
  if (LAST_NAME_LABELS.has(letters)) {
    return 'last';
  }
  if (FIRST_NAME_LABELS.has(letters)) {
    return 'first';
  }
  if (FULL_NAME_LABELS.has(letters)) {
    return 'full';
  }
  if (HEADING_WORDS.has(letters)) {
    return 'heading';
  }
  // No card prints a name in lower case, but small labels are recognized so.
  const isMisreadLabel = text === text.toLowerCase();
  const isOther =
    isMisreadLabel ||
    /\d/.test(letters) ||
    FIELD_WORDS.has(letters) ||
    WORD_FIELD_LABELS.has(letters);
  return isOther ? 'other' : 'word';
}

/**
 * Splits `line` into classified tokens. `encodedWords`, the words of the
 * barcode's name, override the vocabulary, since a surname can be any word.
 */
export function tokenizeLine(line: string, encodedWords: Set<string>): Token[] {
  const tokens: Token[] = [];
  let isFieldValue = false;
  const cleanLine = removeSuffixes(isolateLabels(line), encodedWords);
  for (const rawText of cleanLine.match(TOKEN_PATTERN) ?? []) {
    const text = repairLetters(rawText);
    const letters = normalizeName(text);
    if (letters === '') {
      continue;
    }
    const kind = encodedWords.has(letters)
      ? 'word'
      : classifyToken(text, letters);
    tokens.push({ text, letters, kind: isFieldValue ? 'other' : kind });
    isFieldValue = kind === 'other' && WORD_FIELD_LABELS.has(letters);
  }
  return tokens;
}

export function joinLetters(words: Token[]): string {
  return words.map(word => word.letters).join('');
}
