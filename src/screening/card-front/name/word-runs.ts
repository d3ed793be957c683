import type { NameLabel, Token } from './tokenize-line';

/** Consecutive words of one line, in one letter case. */
export interface WordRun {
  words: Token[];
  lineIndex: number;
  label: NameLabel | null;
  isUpperCase: boolean;
  isBesideHeading: boolean;
}

/** The recognizer often gets the case of a shorter word wrong. */
const MIN_LENGTH_FOR_CASE = 3;

function isUpperCaseWord({ text }: Token): boolean {
  return text.replace(/[a-z]/g, '').length > text.length / 2;
}

function hasReliableCase({ letters }: Token): boolean {
  return letters.length >= MIN_LENGTH_FOR_CASE;
}

/** A change of case ends a run, except after a comma, as in "DOE, Jane". */
function continuesRun(runTokens: Token[], token: Token): boolean {
  if (token.kind !== 'word') {
    return token.kind === 'suffix';
  }
  const previous = runTokens.filter(hasReliableCase).pop();
  return (
    !previous ||
    !hasReliableCase(token) ||
    previous.kind === 'suffix' ||
    runTokens[runTokens.length - 1].text.endsWith(',') ||
    isUpperCaseWord(previous) === isUpperCaseWord(token)
  );
}

/** Combines the name labels in `tokens`: "last" with "first" is "full". */
function combineLabels(tokens: Token[]): NameLabel | null {
  const hasLast = tokens.some(({ kind }) => kind === 'last');
  const hasFirst = tokens.some(({ kind }) => kind === 'first');
  if (hasLast !== hasFirst) {
    return hasLast ? 'last' : 'first';
  }
  return hasLast || tokens.some(({ kind }) => kind === 'full') ? 'full' : null;
}

/** A line of labels without values. A lone digit is too often noise. */
function isLabelLine(tokens: Token[]): boolean {
  return (
    tokens.every(({ kind }) => kind !== 'word') &&
    combineLabels(tokens.filter(({ letters }) => letters.length > 1)) !== null
  );
}

function findLabelAbove(lines: Token[][], lineIndex: number): NameLabel | null {
  let topIndex = lineIndex;
  while (topIndex > 0 && isLabelLine(lines[topIndex - 1])) {
    topIndex -= 1;
  }
  return combineLabels(lines.slice(topIndex, lineIndex).flat());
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
      while (
        end < tokens.length &&
        continuesRun(tokens.slice(start, end), tokens[end])
      ) {
        end += 1;
      }
      const words = tokens.slice(start, end);
      runs.push({
        words,
        lineIndex,
        label:
          combineLabels(tokens.slice(previousEnd, start)) ??
          findLabelAbove(lines, lineIndex),
        isUpperCase:
          !words.some(hasReliableCase) ||
          words.filter(hasReliableCase).some(isUpperCaseWord),
        isBesideHeading:
          tokens[start - 1]?.kind === 'heading' ||
          tokens[end]?.kind === 'heading',
      });
      previousEnd = end;
    });
  });
  return runs;
}
