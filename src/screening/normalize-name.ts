// Letters that Unicode normalization does not decompose to a base letter.
const TRANSLITERATIONS: Record<string, string> = {
  Æ: 'AE',
  Ð: 'D',
  Đ: 'D',
  Ł: 'L',
  Ø: 'O',
  Œ: 'OE',
  Þ: 'TH',
};

/** Upper-cases `name` and removes its accents, punctuation and spaces. */
export function normalizeName(name: string): string {
  return name
    .normalize('NFKD')
    .toUpperCase()
    .replace(/[^\p{Lu}\p{Lo}\p{Nd}]/gu, '')
    .replace(/[^A-Z]/g, letter => TRANSLITERATIONS[letter] ?? letter);
}
