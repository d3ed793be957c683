import { applyMask } from './field-repair';
import { isNameFieldExact } from './name-field';

/** The upper line of a TD3 zone. */
export interface NameLine {
  issuer: string;
  /** The name field with its padding, misread fillers included. */
  text: string;
}

const MIN_LINE_LENGTH = 10;
// A filler, or a run of the letters that fillers are misread as.
const FILLER_EVIDENCE = /<|[KLC]{6}/;
// P and a filler or type letter, with one character lost or added.
const DOCUMENT_CODE = /^(.?P<|P.?)[<KLCS]?$/;
const GERMAN_HEADER = /^P.[KL]?D(<[KL]+<|[<KLCS]<|<K?|[KLC]{2})/;
const ANY_HEADER = /^P.([A-Z]{3})(?=.*<<)/;

function parseGermanLine(line: string): NameLine | null {
  const match = GERMAN_HEADER.exec(line);
  return match && { issuer: 'D', text: line.slice(match[0].length) };
}

/** Finds the issuer by `nationality`, which tolerates a header of the wrong length. */
function parseNationalLine(line: string, nationality: string): NameLine | null {
  if (nationality === 'D') {
    return parseGermanLine(line);
  }
  const issuerIndex = line.indexOf(nationality, 1);
  if (issuerIndex < 0 || !DOCUMENT_CODE.test(line.slice(0, issuerIndex))) {
    return null;
  }
  const text = line.slice(issuerIndex + nationality.length);
  return { issuer: nationality, text };
}

function parseAnyLine(line: string): NameLine | null {
  const match = ANY_HEADER.exec(line);
  return match && { issuer: match[1], text: line.slice(match[0].length) };
}

/** Finds the name line among normalized `lines`. Visas and ID cards have none. */
export function findNameLine(
  lines: string[],
  nationality: string,
): NameLine | null {
  const candidates = lines
    .filter(
      line => line.length >= MIN_LINE_LENGTH && FILLER_EVIDENCE.test(line),
    )
    .filter(line => !/\d{4}/.test(line))
    .map(line => line.replace(/\d/g, digit => applyMask(digit, 'A') ?? ''));
  const nameLines = [
    ...candidates.map(line => parseNationalLine(line, nationality)),
    ...candidates.map(line => parseGermanLine(line) ?? parseAnyLine(line)),
  ];
  return nameLines.find(nameLine => nameLine !== null) ?? null;
}

/**
 * Keeps the `nameLines` with the most credible issuer. No check digit covers the
 * issuer, but `nationality` usually repeats it.
 */
export function selectByIssuer(
  nameLines: NameLine[],
  nationality: string,
): NameLine[] {
  const preferred =
    nameLines.find(({ issuer }) => issuer === nationality) ??
    nameLines.find(({ text }) => isNameFieldExact(text)) ??
    nameLines[0];
  return nameLines.filter(({ issuer }) => issuer === preferred.issuer);
}
