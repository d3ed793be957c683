import { joinInReadingOrder } from '../../src/phone/camera/reading-order';

function createLine(text, left, top, height = 20) {
  const right = left + text.length * 14;
  const corners = [
    { x: left, y: top },
    { x: right, y: top },
    { x: right, y: top + height },
    { x: left, y: top + height },
  ];
  return { text, corners };
}

function tiltLine({ text, corners }, degrees) {
  const sine = Math.sin((degrees * Math.PI) / 180);
  const cosine = Math.cos((degrees * Math.PI) / 180);
  return {
    text,
    corners: corners.map(({ x, y }) => ({
      x: Math.round(x * cosine - y * sine),
      y: Math.round(x * sine + y * cosine),
    })),
  };
}

// In block order: the label column, the value column, then the right column.
const CARD_LINES = [
  createLine('LN', 0, 8, 12),
  createLine('FN', 0, 32, 12),
  createLine('DOB', 0, 56, 12),
  createLine('SAMPLE', 60, 0),
  createLine('JORDAN', 60, 24),
  createLine('01/02/2000', 60, 48),
  createLine('EXP 01/02/2030', 500, 47),
];

test.each([0, 3, -12, 90, 180])(
  'lines are joined into printed rows at a tilt of %i degrees',
  degrees => {
    const lines = CARD_LINES.map(line => tiltLine(line, degrees));

    expect(joinInReadingOrder(lines)).toBe(
      'LN SAMPLE\nFN JORDAN\nDOB 01/02/2000 EXP 01/02/2030',
    );
  },
);

test('a small label stays with a much larger value on its baseline', () => {
  const lines = [
    createLine('01/02/2000', 60, 0, 40),
    createLine('DOB', 0, 28, 12),
    createLine('01/02/2030', 60, 44, 40),
    createLine('EXP', 0, 72, 12),
  ];

  expect(joinInReadingOrder(lines)).toBe('DOB 01/02/2000\nEXP 01/02/2030');
});

test('a tall line beside two rows does not merge them', () => {
  const lines = [
    createLine('SAMPLE', 0, 0),
    createLine('JORDAN', 0, 24),
    createLine('DL', 500, 0, 44),
  ];

  expect(joinInReadingOrder(lines).split('\n').at(-1)).toBe('JORDAN');
});

test('a line without corner points is omitted', () => {
  const lines = [{ text: 'NOISE', corners: [] }, createLine('SAMPLE', 0, 0)];

  expect(joinInReadingOrder(lines)).toBe('SAMPLE');
});
