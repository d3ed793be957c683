export interface WordContext {
  /** Words printed outside the zone, where there are no fillers. */
  printedWords: string[];
  /** The words of the same name in every frame so far. */
  zoneWords: string[];
  isFieldClean: boolean;
  followsFiller: boolean;
}

const MIN_WORD_LENGTH = 2;
const FILLER_LETTERS = /^[KLCS]*$/;
/** A first letter that forms no usual start of a name with the letters after it. */
const LEADING_FILLER =
  /^(K(?![AEIOUYHR]|L[AE]|LI[MN]|W[AO]|JE[LRT]|SE|N[IU])|L(?![AEIOUYHJ]|L[EOU])|C(?![AEIOUYHLRZ])|S(?=[BDFGJS]))/;
/** The endings in K, L and C that names have. */
const POSSIBLE_ENDING =
  /([AEIOUY]([RN]?(CK|K|C)|L[LK]?)|[RHDTB]L|[JW]K|[AIOU]SK)$/;
/** The exceptions: a letter after -IA, -IO or -SKI, but for -NIAK and -SIAK. */
const IMPLAUSIBLE_ENDING = /([^NS]IA|IO|SKI)[KC]$|[FRV]IAL$/;
/** A word whose ending is more often its own than the start of the padding. */
const LIKELY_WORD =
  /^(.*([AEIOUY]CK|[^AEIOU]IC|[RN]IK|REK|ANK|(AE|UE|[NR]IE|BE|CHE|XE|AU|[CK]AR)L)|MAR[CK]|[BJW]ILL)(?=[KLC]*$)/;
/** A first or last letter that is as likely to be a filler as to be real. */
const AMBIGUOUS_EDGE = /^K|^S[^AEIOUYHTC]|([IU]C|AN)K$/;

/** Returns the members of `knownWords` that equal `word` but for fillers at its ends. */
function findTrimmedForms(word: string, knownWords: string[]): string[] {
  return knownWords
    .filter(known => known.length >= MIN_WORD_LENGTH && word.includes(known))
    .filter(known => FILLER_LETTERS.test(word.replace(known, '')))
    .sort((first, second) => first.length - second.length);
}

function trimLeadingFillers(word: string): string {
  return word.length > MIN_WORD_LENGTH && LEADING_FILLER.test(word)
    ? trimLeadingFillers(word.slice(1))
    : word;
}

function trimTrailingFillers(word: string): string {
  if (POSSIBLE_ENDING.test(word) && !IMPLAUSIBLE_ENDING.test(word)) {
    return word;
  }
  return LIKELY_WORD.exec(word)?.[0] ?? word.replace(/[KLC]+$/, '');
}

/** Splits `ANNAKMARIA` in two if `ANNA` and `MARIA` were each seen as a word. */
function splitJoinedWords(word: string, knownWords: string[]): string[] {
  for (let index = MIN_WORD_LENGTH; index < word.length; index++) {
    const parts = [word.slice(0, index), word.slice(index + 1)];
    if (
      FILLER_LETTERS.test(word[index]) &&
      parts.every(part => findTrimmedForms(part, knownWords).length > 0)
    ) {
      return parts;
    }
  }
  return [word];
}

function trimFillers(word: string, context: WordContext): string {
  const printedForm = findTrimmedForms(word, context.printedWords).pop();
  if (context.isFieldClean) {
    return word === `${printedForm}K` ? word.slice(0, -1) : word;
  }
  if (printedForm !== undefined) {
    return printedForm;
  }
  const [shortestForm = word] = findTrimmedForms(word, context.zoneWords);
  const trimmed = trimTrailingFillers(shortestForm);
  return context.followsFiller ? trimLeadingFillers(trimmed) : trimmed;
}

/**
 * Removes the fillers that were read as letters of `word`. The printed page
 * decides first. Otherwise the shortest sighting wins, because a real letter is
 * in every frame, and spelling decides the rest.
 */
export function removeMisreadFillers(
  word: string,
  context: WordContext,
): string[] {
  const { printedWords, zoneWords } = context;
  if (printedWords.includes(word)) {
    return [word];
  }
  return splitJoinedWords(word, [...printedWords, ...zoneWords]).map(part =>
    trimFillers(part, context),
  );
}

/** Whether a result of `removeMisreadFillers` may have a letter too many or too few. */
export function isWordAmbiguous(word: string): boolean {
  return (
    word.length <= MIN_WORD_LENGTH ||
    AMBIGUOUS_EDGE.test(word) ||
    (/[KLC]$/.test(word) && !LIKELY_WORD.test(word))
  );
}
