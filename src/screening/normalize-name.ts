// Letters that Unicode normalization does not decompose to a base letter.
const TRANSLITERATIONS: Record<string, string> = {
  Æ: 'AE',
  Ð: 'D',
  Đ: 'D',
  Ħ: 'H',
  Ł: 'L',
  Ø: 'O',
  Œ: 'OE',
  ẞ: 'SS',
  Þ: 'TH',
};

const UPPER_CASE_ASCII = /^[A-Z0-9]*$/;

/** Upper-cases `name` and removes its accents, punctuation and spaces. */
export function normalizeName(name: string): string {
  const compactName = name.toUpperCase().replace(/[ ',.-]/g, '');
  // Most names end here, and skip the much slower Unicode operations.
  if (UPPER_CASE_ASCII.test(compactName)) {
    return compactName;
  }
  return compactName
    .normalize('NFKD')
    .toUpperCase()
    .replace(/[^\p{Lu}\p{Lo}\p{Nd}]/gu, '')
    .replace(/[^A-Z]/g, letter => TRANSLITERATIONS[letter] ?? letter);
}
