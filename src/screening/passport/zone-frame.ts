import { parseDataLine, type DataLine } from './data-line';
import { findNameLine, type NameLine } from './name-line';

/** What is kept of one frame's text. */
export interface ZoneFrame {
  dataLine: DataLine;
  nameLine: NameLine | null;
  /** The words printed outside the zone that also occur in `nameLine`. */
  printedWords: string[];
}

// Several times the text of two passport pages.
const MAX_FRAME_LENGTH = 8192;
// A zone line has 44 characters, but runs of fillers are read at any length.
const MAX_LINE_LENGTH = 72;

/** Reduces `line` to the zone's alphabet: A to Z, digits and the filler. */
function normalizeLine(line: string): string {
  return line
    .normalize('NFKD')
    .toUpperCase()
    .replace(/[«≪]/g, '<<')
    .replace(/[‹〈≤]/g, '<')
    .replace(/[^A-Z\d<]/g, '');
}

/** Separates the zone's lines where a recognizer joined them with a space. */
function splitJoinedLines(line: string): string[] {
  const segments = line.split(/\s+/);
  return segments.join('').length > MAX_LINE_LENGTH ? segments : [line];
}

function findPrintedWords(lines: string[], nameText: string): string[] {
  return lines
    .filter(line => !normalizeLine(line).includes('<'))
    .flatMap(line => line.split(/[\s,-]+/))
    .map(normalizeLine)
    .filter(word => word.length > 1 && nameText.includes(word));
}

/** Returns null unless `frameText` holds the data line of exactly one passport. */
export function parseZoneFrame(frameText: string): ZoneFrame | null {
  if (frameText.length > MAX_FRAME_LENGTH) {
    return null;
  }
  const lines = frameText.split(/[\r\n]+/).flatMap(splitJoinedLines);
  const normalizedLines = [...new Set(lines.map(normalizeLine))].filter(
    line => line.length <= MAX_LINE_LENGTH,
  );
  const dataLines = normalizedLines.flatMap(line => parseDataLine(line) ?? []);
  if (dataLines.length !== 1) {
    return null;
  }
  const [dataLine] = dataLines;
  const nameLine = findNameLine(normalizedLines, dataLine.nationality);
  const printedWords = nameLine ? findPrintedWords(lines, nameLine.text) : [];
  return { dataLine, nameLine, printedWords };
}
