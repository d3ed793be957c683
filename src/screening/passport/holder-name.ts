import { splitNameField, type NameField } from './name-field';
import type { NameLine } from './name-line';
import { isWordAmbiguous, removeMisreadFillers } from './name-word';

export interface HolderName {
  firstName: string | null;
  lastName: string | null;
  /** Whether another frame is likely to correct the name. */
  isAmbiguous: boolean;
}

/** Returns the earliest of the most frequent non-empty values. */
function findMostFrequent(values: string[]): string | null {
  const countOccurrences = (value: string) =>
    values.filter(other => other === value).length;
  const candidates = values.filter(value => value !== '');
  const maxCount = Math.max(...candidates.map(countOccurrences));
  return candidates.find(value => countOccurrences(value) === maxCount) ?? null;
}

/** Keeps only the least damaged kind of field. */
function selectBestFields(fields: NameField[]): NameField[] {
  return (
    [
      fields.filter(field => field.isClean),
      fields.filter(field => field.hasSeparator),
    ].find(group => group.length > 0) ?? fields
  );
}

/** Reads the name from one passport's `nameLines`, which must not be empty. */
export function readHolderName(
  nameLines: NameLine[],
  printedWords: string[],
): HolderName {
  const fields = selectBestFields(
    nameLines.map(({ text }) => splitNameField(text)),
  );
  const issuerEndsInFiller = nameLines[0].issuer === 'D';

  function readName(key: 'firstWords' | 'lastWords'): string | null {
    const zoneWords = fields.flatMap(field => field[key]);
    const names = fields.map(field =>
      field[key].flatMap((word, index) =>
        removeMisreadFillers(word, {
          printedWords,
          zoneWords,
          isFieldClean: field.isClean,
          followsFiller:
            index > 0 || key === 'firstWords' || issuerEndsInFiller,
        }),
      ),
    );
    return findMostFrequent(names.map(words => words.join(' ')));
  }

  const firstName = readName('firstWords');
  const lastName = readName('lastWords');
  const hasAmbiguousWord = [lastName, firstName]
    .flatMap(name => name?.split(' ') ?? [])
    .some(word => isWordAmbiguous(word) && !printedWords.includes(word));
  const [{ isClean, hasSeparator }] = fields;
  return {
    firstName,
    lastName,
    isAmbiguous: !isClean && (!hasSeparator || hasAmbiguousWord),
  };
}
