import { hasValidCheckDigit } from './check-digit';
import { applyMask, repairField } from './field-repair';

const ANY_NUMBER_MASK = '*********#';
const DOUBLED_FILLER = /^(.{8}<)[<KLC](?=.$)/;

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

/** Whether `text` is a number and check digit in the format known for `country`. */
export function hasKnownNumberFormat(text: string, country: string): boolean {
  const mask = MASK_BY_COUNTRY.get(country);
  return mask !== undefined && applyMask(text, mask) === text;
}

/**
 * A number may hold letters, so a letter becomes a digit only where the format
 * of `country` rules it out. In an unknown format, that is an O between digits.
 */
function repairNumber(text: string, country: string): string | null {
  const mask = MASK_BY_COUNTRY.get(country);
  if (mask !== undefined) {
    return repairField(text, mask);
  }
  const repaired = text.replace(/\dO+(?=\d.)/g, run => run.replace(/O/g, '0'));
  return applyMask(repaired, ANY_NUMBER_MASK);
}

/**
 * Reads the number and its check digit. A number that matches as recognized is
 * accepted in any format, since countries change theirs.
 */
export function readNumberField(text: string, country: string): string | null {
  const field = text.replace(DOUBLED_FILLER, '$1');
  const readings = [
    repairNumber(field, country),
    applyMask(field, ANY_NUMBER_MASK),
  ].filter(reading => reading !== null);
  return readings.find(hasValidCheckDigit) ?? readings[0] ?? null;
}

/**
 * Returns one spelling for all consistent readings of a number field. No check
 * digit tells G from 6, L from 1, S from 8 or K from a filler, which are equal
 * modulo 10, and two misreads of 0 as O can cancel out.
 */
export function getCanonicalNumber(numberField: string): string | null {
  const canonicalNumber = numberField
    .slice(0, -1)
    .replace(/[<K]+$/, '')
    .replace(/G/g, '6')
    .replace(/L/g, '1')
    .replace(/O/g, '0')
    .replace(/S/g, '8');
  return canonicalNumber || null;
}
