import { pdf417 } from 'bwip-js/browser';
import moment from 'moment';
import type { License } from './licenses';
import type { Passport } from './passports';

type Context = OffscreenCanvasRenderingContext2D;

// A bundled font gives the same pixels, and so the same text, on every machine.
const FONT_FAMILY = 'NotoSans-Medium';
const WIDTH = 1200;
const CARD_HEIGHT = 756;
const PASSPORT_HEIGHT = 844;
const MARGIN = 60;
const CONTENT_WIDTH = WIDTH - 2 * MARGIN;

/** Must resolve before a specimen is drawn. */
export async function loadSpecimenFont(): Promise<void> {
  await document.fonts.load(`16px ${FONT_FAMILY}`);
}

function drawBlankDocument(title: string, height: number): Context {
  const context = new OffscreenCanvas(WIDTH, height).getContext('2d')!;
  context.fillStyle = '#f4f4f0';
  context.roundRect(0, 0, WIDTH, height, 40);
  context.fill();
  context.fillStyle = '#111111';
  context.font = `40px ${FONT_FAMILY}`;
  context.fillText(`SPECIMEN ${title}`, MARGIN, 100);
  return context;
}

function drawTextLines(context: Context, lines: string[]): void {
  lines.forEach((line, index) => {
    context.fillText(line, MARGIN, 200 + index * 76, CONTENT_WIDTH);
  });
}

export function drawLicenseBack(payload: string): ImageBitmap {
  const context = drawBlankDocument('DRIVER LICENSE', CARD_HEIGHT);
  const options = {
    bcid: 'pdf417',
    text: payload,
    columns: 11,
    eclevel: 5,
    scale: 4,
  };
  const barcode = pdf417(document.createElement('canvas'), options);
  context.drawImage(
    barcode,
    Math.round((WIDTH - barcode.width) / 2),
    Math.round((CARD_HEIGHT - barcode.height) / 2),
  );
  return context.canvas.transferToImageBitmap();
}

export function drawLicenseFront(license: License): ImageBitmap {
  const context = drawBlankDocument('DRIVER LICENSE', CARD_HEIGHT);
  drawTextLines(context, [
    `DL ${license.documentNumber}`,
    `EXP ${moment(license.expiry).format('MM/DD/YYYY')}`,
    `LN ${license.lastName}`,
    `FN ${license.firstName}`,
    '12 EXAMPLE ROW',
    `PORT DEMO, ${license.jurisdiction} 12011`,
    `DOB ${moment(license.dob).format('MM/DD/YYYY')}`,
  ]);
  return context.canvas.transferToImageBitmap();
}

export function drawPassport(
  passport: Passport,
  mrzLines: string[],
): ImageBitmap {
  const context = drawBlankDocument('PASSPORT', PASSPORT_HEIGHT);
  drawTextLines(context, [
    `${passport.lastName}, ${passport.firstName}`,
    `Born ${moment(passport.dob).format('DD MMM YYYY')}`,
  ]);

  // The zone has a fixed pitch, so each character is centred in its own cell.
  context.font = `36px ${FONT_FAMILY}`;
  context.textAlign = 'center';
  mrzLines.forEach((line, lineIndex) => {
    const pitch = CONTENT_WIDTH / line.length;
    [...line].forEach((character, index) => {
      const x = MARGIN + (index + 0.5) * pitch;
      context.fillText(character, x, 700 + lineIndex * 70, pitch - 2);
    });
  });
  return context.canvas.transferToImageBitmap();
}
