import type { CalendarDate, ParsedDocument, TextCapture } from '../types';
import {
  findConfirmedMismatches,
  isLineConsistent,
  isSamePassport,
} from './checksum-evidence';
import type { DataLine } from './data-line';
import { readHolderName } from './holder-name';
import { selectByIssuer } from './name-line';
import { createPassportReading, type ConclusiveLine } from './passport-reading';
import { parseZoneFrame, type ZoneFrame } from './zone-frame';

/** How many frames, from the zone's first sighting, an ambiguous name may take. */
const MAX_NAME_FRAME_COUNT = 3;
const MAX_RETAINED_FRAME_COUNT = 16;

/**
 * Reads a passport's machine-readable zone from the text of consecutive frames.
 * One consistent frame gives a reading, and CHECKSUM_FAIL needs two that agree.
 */
export function createPassportCapture(
  today: CalendarDate,
): TextCapture<ParsedDocument> {
  let frames: ZoneFrame[] = [];
  let frameCount = 0;
  let conclusiveLine: ConclusiveLine | null = null;
  let result: ParsedDocument | null = null;

  function findFramesOfPassport(dataLine: DataLine): ZoneFrame[] {
    return frames.filter(frame => isSamePassport(frame.dataLine, dataLine));
  }

  function evaluateDataLine(dataLine: DataLine): ConclusiveLine | null {
    const mismatches = findConfirmedMismatches(
      dataLine,
      findFramesOfPassport(dataLine),
    );
    const isConclusive = mismatches.length > 0 || isLineConsistent(dataLine);
    return isConclusive ? { dataLine, mismatches } : null;
  }

  function createResult(line: ConclusiveLine): ParsedDocument | null {
    const passportFrames = findFramesOfPassport(line.dataLine);
    const nameLines = selectByIssuer(
      passportFrames.flatMap(frame => frame.nameLine ?? []),
      line.dataLine.nationality,
    );
    if (nameLines.length === 0) {
      return null;
    }
    const { isAmbiguous, ...name } = readHolderName(
      nameLines,
      passportFrames.flatMap(frame => frame.printedWords),
    );
    const isFlagged = line.mismatches.length > 0;
    if (isAmbiguous && !isFlagged && frameCount < MAX_NAME_FRAME_COUNT) {
      return null;
    }
    const [{ issuer }] = nameLines;
    return createPassportReading(line, { issuer, ...name }, today);
  }

  return {
    addFrame(frameText) {
      if (result !== null) {
        return result;
      }
      const frame = parseZoneFrame(frameText);
      if (frame !== null) {
        frames = [...frames, frame].slice(-MAX_RETAINED_FRAME_COUNT);
        conclusiveLine = evaluateDataLine(frame.dataLine) ?? conclusiveLine;
      }
      if (frames.length > 0) {
        frameCount++;
      }
      result = conclusiveLine && createResult(conclusiveLine);
      return result;
    },
  };
}
