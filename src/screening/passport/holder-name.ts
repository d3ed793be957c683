import { isNameFieldClean, splitNameField } from './name-field';

export interface HolderName {
  firstName: string | null;
  lastName: string | null;
  /** Whether another frame could show that a letter of the name is a filler. */
  isAmbiguous: boolean;
}

/** Reads the name from the name fields of one passport's frames. */
export function readHolderName(
  texts: string[],
  _printedWords: string[],
): HolderName {
  const text = texts.find(isNameFieldClean) ?? texts[0];
  const { lastWords, firstWords } = splitNameField(text);
  return {
    firstName: firstWords.join(' ').replace(/[KL]{3,}$/, '') || null,
    lastName: lastWords.join(' ') || null,
    isAmbiguous: false,
  };
}
