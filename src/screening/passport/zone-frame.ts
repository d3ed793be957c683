import { parseDataLine, type DataLine } from './data-line';
import { isNameFieldExact } from './name-field';
import { findNameLine, type NameLine } from './name-line';

/** What is kept of one frame's text. */
export interface ZoneFrame {
  dataLine: DataLine;
  nameLine: NameLine | null;
  /** The words printed outside the zone that also occur in `nameLine`. */
  printedWords: string[];
  /** Whether the name line shows no misread, which is a measure of the frame's quality. */
  isWellFormed: boolean;
}

// Several times the text of two passport pages.
const MAX_FRAME_LENGTH = 8192;
// A zone line has 44 characters, but runs of fillers are read at any length.
const MAX_LINE_LENGTH = 72;
const MIN_LINE_LENGTH = 10;

/**
 * A guillemet stands for one filler or for two. The count matters only where it
 * separates the last name from the given names.
 */
function replaceGuillemets(line: string): string {
  const hasSeparator = /.{5}[<«]{2}[A-Z]*[AEIOUY]/.test(line);
  const separated = hasSeparator
    ? line
    : line.replace(/(.{4}[A-Z])«(?=[A-Z])/, '$1<<');
  return separated.replace(/«/g, '<');
}

/** Reduces `line` to the zone's alphabet: A to Z, digits and the filler. */
function normalizeLine(line: string): string {
  const reduced = line
    .normalize('NFKD')
    .toUpperCase()
    .replace(/[‹≤]/g, '<')
    .replace(/[^A-Z\d<«]/g, '');
  return reduced.includes('«') ? replaceGuillemets(reduced) : reduced;
}

/** Separates the zone's lines where a recognizer joined them with a space. */
function splitJoinedLines(line: string): string[] {
  const segments = line.split(/\s+/);
  return segments.join('').length > MAX_LINE_LENGTH ? segments : [line];
}

/** Returns the distinct normalized lines that have the length of a zone line. */
function findCandidateLines(lines: string[]): string[] {
  const candidates = lines
    .flatMap(splitJoinedLines)
    .filter(line => line.length >= MIN_LINE_LENGTH)
    .filter(line => line.replace(/\s/g, '').length <= MAX_LINE_LENGTH)
    .map(normalizeLine);
  return [...new Set(candidates)];
}

function findPrintedWords(lines: string[], nameText: string): string[] {
  const words = lines
    .filter(line => line.length <= MAX_LINE_LENGTH)
    .filter(line => !normalizeLine(line).includes('<'))
    .flatMap(line => line.split(/[\s,-]+/))
    .map(normalizeLine)
    .filter(word => word.length > 1 && nameText.includes(word));
  return [...new Set(words)];
}

/** Returns null unless `frameText` holds the data line of exactly one passport. */
export function parseZoneFrame(frameText: string): ZoneFrame | null {
  if (frameText.length > MAX_FRAME_LENGTH) {
    return null;
  }
  const lines = [...new Set(frameText.split(/[\r\n]+/))];
  const normalizedLines = findCandidateLines(lines);
  const dataLines = normalizedLines.flatMap(line => parseDataLine(line) ?? []);
  if (dataLines.length !== 1) {
    return null;
  }
  const [dataLine] = dataLines;
  const nameLine = findNameLine(normalizedLines, dataLine.nationality);
  const printedWords = nameLine ? findPrintedWords(lines, nameLine.text) : [];
  const isWellFormed = nameLine !== null && isNameFieldExact(nameLine.text);
  return { dataLine, nameLine, printedWords, isWellFormed };
}
