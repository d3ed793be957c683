import { hasValidCheckDigit } from './check-digit';
import { applyMask, repairField } from './field-repair';

const ANY_NUMBER_MASK = '*********#';

/** The countries that use each mask of a number and its check digit. */
const COUNTRIES_BY_MASK = {
  '##########': ['GBR', 'RUS'],
  '*#########': ['MEX', 'NGA', 'TUR', 'USA', 'ZAF'],
  '**########': ['AUS', 'CHN', 'IRL', 'ITA', 'JPN', 'POL'],
  '***#######': ['ARG', 'ESP'],
  '########<#': ['ISR', 'SWE'],
  '**######<#': ['BEL', 'BRA', 'CAN', 'COL', 'IND', 'NZL', 'PRT', 'UKR'],
  '##**######': ['FRA'],
  '*###*#####': ['KOR'],
  '**######*#': ['PHL', 'SGP'],
  'GGGGGGGGG#': ['D'],
  'NNNNNNNN##': ['NLD'],
};

const MASK_BY_COUNTRY = new Map(
  Object.entries(COUNTRIES_BY_MASK).flatMap(([mask, countries]) =>
    countries.map(country => [country, mask] as const),
  ),
);

/**
 * Reads the number and its check digit. A number may hold letters, so a letter
 * becomes a digit only where the format of `country` rules the letter out.
 * Where the format is unknown, that is an O between two digits.
 */
export function readNumberField(text: string, country: string): string | null {
  const literal = applyMask(text, ANY_NUMBER_MASK);
  if (literal !== null && hasValidCheckDigit(literal)) {
    return literal;
  }
  const mask = MASK_BY_COUNTRY.get(country);
  if (mask !== undefined) {
    return repairField(text, mask) ?? literal;
  }
  return literal?.replace(/(\d)O(?=\d.)/g, (_, digit) => `${digit}0`) ?? null;
}

/**
 * Returns one spelling for all readings of a number field. G and 6, L and 1,
 * S and 8, and K and a filler resemble each other and are equal modulo 10, so
 * no check digit tells them apart.
 */
export function getCanonicalNumber(numberField: string): string | null {
  const canonicalNumber = numberField
    .slice(0, -1)
    .replace(/[<K]+$/, '')
    .replace(/G/g, '6')
    .replace(/L/g, '1')
    .replace(/S/g, '8');
  return canonicalNumber || null;
}
