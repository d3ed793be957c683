import type { CornerPoint } from 'react-native-vision-camera-ocr-plus';

export interface RecognizedLine {
  text: string;
  /** Clockwise from the top left of the text. */
  corners: CornerPoint[];
}

/** A line in the coordinates of the document, with its tilt removed. */
interface UprightLine {
  text: string;
  left: number;
  centerY: number;
  height: number;
}

const CORNER_COUNT = 4;

/** The mean direction of the top edges, weighted by length, in radians. */
function getTiltAngle(lines: RecognizedLine[]): number {
  let sumX = 0;
  let sumY = 0;
  for (const { corners } of lines) {
    const [topLeft, topRight] = corners;
    sumX += topRight.x - topLeft.x;
    sumY += topRight.y - topLeft.y;
  }
  return Math.atan2(sumY, sumX);
}

function rotatePoint({ x, y }: CornerPoint, angle: number): CornerPoint {
  return {
    x: x * Math.cos(angle) - y * Math.sin(angle),
    y: x * Math.sin(angle) + y * Math.cos(angle),
  };
}

function removeTilt(line: RecognizedLine, tiltAngle: number): UprightLine {
  const [topLeft, , bottomRight, bottomLeft] = line.corners.map(corner =>
    rotatePoint(corner, -tiltAngle),
  );
  return {
    text: line.text,
    left: topLeft.x,
    centerY: (topLeft.y + bottomRight.y) / 2,
    height: Math.abs(bottomLeft.y - topLeft.y),
  };
}

/** True if the center of the shorter line is within the height of the taller. */
function areInSameRow(first: UprightLine, second: UprightLine): boolean {
  const maxDistance = Math.max(first.height, second.height) / 2;
  return Math.abs(first.centerY - second.centerY) <= maxDistance;
}

function groupIntoRows(lines: UprightLine[]): UprightLine[][] {
  const rows: UprightLine[][] = [];
  for (const line of [...lines].sort((a, b) => a.centerY - b.centerY)) {
    const lastRow = rows.at(-1);
    if (lastRow?.every(rowLine => areInSameRow(rowLine, line))) {
      lastRow.push(line);
    } else {
      rows.push([line]);
    }
  }
  return rows;
}

function joinRow(row: UprightLine[]): string {
  return [...row]
    .sort((a, b) => a.left - b.left)
    .map(line => line.text)
    .join(' ');
}

/**
 * Returns one text line per printed row, top to bottom. ML Kit orders its lines
 * by block, which separates a label from its value and splits a row at any gap.
 */
export function joinInReadingOrder(lines: RecognizedLine[]): string {
  const locatedLines = lines.filter(
    line => line.corners.length === CORNER_COUNT,
  );
  const tiltAngle = getTiltAngle(locatedLines);
  const uprightLines = locatedLines.map(line => removeTilt(line, tiltAngle));
  return groupIntoRows(uprightLines).map(joinRow).join('\n');
}
