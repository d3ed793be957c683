import type { NameLabel, Token } from './tokenize-line';

/** Consecutive words of one line, in one letter case. */
export interface WordRun {
  words: Token[];
  lineIndex: number;
  label: NameLabel | null;
  isMixedCase: boolean;
  isBesideHeading: boolean;
}

/** The recognizer often gets the case of a shorter word wrong. */
const MIN_LENGTH_FOR_CASE = 3;
/** These letters look alike in both cases, so JOY is often read as "Joy". */
const CASELESS_WORD = /^[A-Z][CIJKMOPSUVWXYZ]{2}$/;

function isMixedCaseWord({ text }: Token): boolean {
  return text.replace(/[a-z]/g, '').length <= text.length / 2;
}

function hasReliableCase(word: Token): boolean {
  return (
    word.letters.length >= MIN_LENGTH_FOR_CASE &&
    !(isMixedCaseWord(word) && CASELESS_WORD.test(word.letters))
  );
}

/** A change of case ends a run, except in the form "DOE, Jane". */
function continuesRun(words: Token[], token: Token | undefined): boolean {
  if (token?.kind !== 'word') {
    return false;
  }
  const previous = words.filter(hasReliableCase).pop();
  return (
    !previous ||
    !hasReliableCase(token) ||
    (previous.text.endsWith(',') && isMixedCaseWord(token)) ||
    isMixedCaseWord(previous) === isMixedCaseWord(token)
  );
}

/** Returns the name label in `tokens`. "last" with "first" is "full". */
function findLabel(tokens: Token[]): NameLabel | null {
  const hasLast = tokens.some(({ kind }) => kind === 'last');
  const hasFirst = tokens.some(({ kind }) => kind === 'first');
  if (hasLast !== hasFirst) {
    return hasLast ? 'last' : 'first';
  }
  return hasLast || tokens.some(({ kind }) => kind === 'full') ? 'full' : null;
}

/** Returns the label of a line without words. A lone digit is too often noise. */
function findHeaderLabel(tokens: Token[] = []): NameLabel | null {
  return tokens.some(({ kind }) => kind === 'word')
    ? null
    : findLabel(tokens.filter(({ letters }) => letters.length > 1));
}

/** Returns the word runs of the tokenized `lines`, in reading order. */
export function findWordRuns(lines: Token[][]): WordRun[] {
  const runs: WordRun[] = [];
  lines.forEach((tokens, lineIndex) => {
    let previousEnd = 0;
    tokens.forEach((token, start) => {
      if (start < previousEnd || token.kind !== 'word') {
        return;
      }
      let end = start + 1;
      while (continuesRun(tokens.slice(start, end), tokens[end])) {
        end += 1;
      }
      const words = tokens.slice(start, end);
      const casedWords = words.filter(hasReliableCase);
      runs.push({
        words,
        lineIndex,
        label:
          findLabel(tokens.slice(previousEnd, start)) ??
          findHeaderLabel(lines[lineIndex - 1]),
        isMixedCase: casedWords.length > 0 && casedWords.every(isMixedCaseWord),
        isBesideHeading:
          tokens[start - 1]?.kind === 'heading' ||
          tokens[end]?.kind === 'heading',
      });
      previousEnd = end;
    });
  });
  return runs;
}
