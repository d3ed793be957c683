/** What one position of a field may hold. */
interface CharacterClass {
  allowed: RegExp;
  /** Maps a character that is not allowed to the allowed one that it resembles. */
  replacements: Partial<Record<string, string>>;
}

const DIGIT_BY_LETTER = {
  O: '0',
  Q: '0',
  D: '0',
  I: '1',
  L: '1',
  Z: '2',
  S: '5',
  G: '6',
  B: '8',
};
const LETTER_BY_DIGIT = { 0: 'O', 1: 'I', 2: 'Z', 5: 'S', 6: 'G', 8: 'B' };
const FILLER_BY_LETTER = { K: '<', L: '<', C: '<' };

/** The symbols of a mask. A mask has one symbol for each position of a field. */
const CHARACTER_CLASSES: Record<string, CharacterClass> = {
  '#': { allowed: /\d/, replacements: DIGIT_BY_LETTER },
  '?': { allowed: /[\d<]/, replacements: DIGIT_BY_LETTER },
  A: { allowed: /[A-Z<]/, replacements: LETTER_BY_DIGIT },
  '<': { allowed: /</, replacements: FILLER_BY_LETTER },
  '*': { allowed: /[A-Z\d<]/, replacements: {} },
  // The alphabets of German and Dutch passport numbers.
  G: { allowed: /[\dCFGHJKLMNPRTVWXYZ]/, replacements: DIGIT_BY_LETTER },
  N: { allowed: /[\dA-NP-Z]/, replacements: DIGIT_BY_LETTER },
};

/** Pairs that a recognizer emits, in either order, for one printed character. */
const DOUBLED_PAIRS = new Set(
  '0O 0Q 0D 1I 1L 1T 2Z 4A 4L 5S 6G 7T 8B 8S 9O <K <L <C'
    .split(' ')
    .flatMap(pair => [pair, pair[1] + pair[0]]),
);

export function hasDoubledPair(text: string): boolean {
  return [...text].some((_, index) =>
    DOUBLED_PAIRS.has(text.slice(index, index + 2)),
  );
}

/** Returns null unless every character is allowed by `mask` or has a replacement. */
export function applyMask(text: string, mask: string): string | null {
  if (text.length !== mask.length) {
    return null;
  }
  let result = '';
  for (let index = 0; index < mask.length; index++) {
    const { allowed, replacements } = CHARACTER_CLASSES[mask[index]];
    const character = allowed.test(text[index])
      ? text[index]
      : replacements[text[index]];
    if (character === undefined) {
      return null;
    }
    result += character;
  }
  return result;
}

/**
 * Like `applyMask`, but `text` may also hold one doubled character, such as
 * `0O` for `0`. Returns null if more than one result is possible.
 *
 * Check digits take no part in a repair: a search for the variant that fits
 * would also find one for an altered field.
 */
export function repairField(text: string, mask: string): string | null {
  if (text.length !== mask.length + 1) {
    return applyMask(text, mask);
  }
  const results = new Set<string | null>();
  for (let index = 0; index < mask.length; index++) {
    const pair = text.slice(index, index + 2);
    const { allowed } = CHARACTER_CLASSES[mask[index]];
    const characters = DOUBLED_PAIRS.has(pair) ? [...pair] : [];
    for (const kept of characters.filter(character =>
      allowed.test(character),
    )) {
      const merged = text.slice(0, index) + kept + text.slice(index + 2);
      results.add(applyMask(merged, mask));
    }
  }
  results.delete(null);
  return results.size === 1 ? [...results][0] : null;
}
