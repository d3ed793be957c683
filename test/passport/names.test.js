import { captureFrames, encodeZone } from './zones';

const [, DATA_LINE] = encodeZone();
const MISREAD_PADDING = 'LLLLLLLLLLLLKLKLK';
const EMPTY_FRAME = [''];

function createNoisyFrame(nameField, pageLines = []) {
  return [...pageLines, `P<USA${nameField}${MISREAD_PADDING}`, DATA_LINE];
}

function formatName({ reading }) {
  return `${reading.lastName}, ${reading.firstName}`;
}

test.each([
  ['KIM<<KAI', 'KIM', 'KAI'],
  ['BELL<<JACK<MICHAEL', 'BELL', 'JACK MICHAEL'],
  ['LLOYD<<KWESI<K', 'LLOYD', 'KWESI K'],
  ['VAN<DER<KLUGT<<LILY', 'VAN DER KLUGT', 'LILY'],
  ['KC<<SMITA', 'KC', 'SMITA'],
  ['SUKARNI', 'SUKARNI', null],
  ['SITI<AMINAH', 'SITI AMINAH', null],
  [
    'MUSTERBECK<QUILLFELL<<MAXIMILIANA<ANNIK',
    'MUSTERBECK QUILLFELL',
    'MAXIMILIANA ANNIK',
  ],
])('one clean frame of %s keeps every letter', (name, lastName, firstName) => {
  expect(captureFrames(encodeZone({ name })).reading).toMatchObject({
    lastName,
    firstName,
  });
});

describe('with misread fillers', () => {
  test.each([
    ['KIM<<KAI<', 'KIM, KAI'],
    ['BELL<<JACK', 'BELL, JACK'],
    ['CLARK<<MICHAEL', 'CLARK, MICHAEL'],
    ['WOZNIAK<<BILL<', 'WOZNIAK, BILL'],
    ['LEE<<KLAUS<KARL<', 'LEE, KLAUS KARL'],
    ['FALK<<LLOYD', 'FALK, LLOYD'],
    ['BECKLER<<PAUL', 'BECKLER, PAUL'],
    ['KLUGE<<CHLOE', 'KLUGE, CHLOE'],
    ['KVITOVA<<ERIC<', 'KVITOVA, ERIC'],
  ])('%s keeps its real letters', (nameField, expected) => {
    const frame = createNoisyFrame(nameField);
    expect(formatName(captureFrames(frame, frame, frame))).toBe(expected);
  });

  test.each([
    'TESTWOOD<<ANNA<MARIA',
    'TESTWOOD<<ANNA<KMARIAK<K<',
    'TESTWOOD<K<ANNA<MARIA<<<KKK<',
    'TESTWOODK<ANNA<MARIACC',
    'TESTWOOD<KANNA<MARIA<',
    'TESTWOODKKANNA<MARIA<',
    'TESTWOODK<<ANNA<MARIA<<<ccccecca',
  ])('%s loses its fillers', nameField => {
    const frame = createNoisyFrame(nameField);
    expect(formatName(captureFrames(frame, frame, frame))).toBe(
      'TESTWOOD, ANNA MARIA',
    );
  });

  test('a letter that another frame lacks is a filler', () => {
    const frames = ['ZARVOX<<KERIC<', 'ZARVOX<<ERIC<'].map(field =>
      createNoisyFrame(field),
    );
    expect(formatName(captureFrames(...frames))).toBe('ZARVOX, ERIC');
  });

  test.each([
    ['ZARVOX<<KERICK', 'Eric', 'ZARVOX, ERIC'],
    ['ZARVOX<<KWESI', 'Kwesi', 'ZARVOX, KWESI'],
    ['ZARVOX<<NIKHIL', 'NIKHIL', 'ZARVOX, NIKHIL'],
    ['ZARVOX<<ANNAKMARIA', 'Anna-María', 'ZARVOX, ANNA MARIA'],
  ])('%s follows the printed name %s', (nameField, printedName, expected) => {
    const frame = createNoisyFrame(nameField, [printedName]);
    expect(formatName(captureFrames(frame))).toBe(expected);
  });
});

describe('an ambiguous name', () => {
  const frame = createNoisyFrame('ZARVOX<<KERIC<');

  test('waits for another frame', () => {
    expect(captureFrames(frame)).toBeNull();
  });

  test('delays the reading by at most two frames', () => {
    const { reading } = captureFrames(frame, EMPTY_FRAME, EMPTY_FRAME);
    expect(reading.lastName).toBe('ZARVOX');
  });
});

test('an unambiguous name needs one frame despite misread padding', () => {
  const result = captureFrames(createNoisyFrame('ZARVOX<<KJOHNKK'));
  expect(formatName(result)).toBe('ZARVOX, JOHN');
});

test.each(['JOHN', 'JAMES', 'MARIA'])(
  'one K between %s and clean padding is a filler',
  firstName => {
    const { reading } = captureFrames(
      encodeZone({ name: `ZARVOX<<${firstName}K` }),
    );
    expect(reading.firstName).toBe(firstName);
  },
);

test('a misread of the printed name takes no letter from a clean zone', () => {
  const result = captureFrames([
    'JAME',
    ...encodeZone({ name: 'ZARVOX<<JAMES' }),
  ]);
  expect(formatName(result)).toBe('ZARVOX, JAMES');
});

test('a word is not shortened to another word of the same name', () => {
  const frame = createNoisyFrame('WILLIAMS<<WILLIAM<');
  expect(formatName(captureFrames(frame))).toBe('WILLIAMS, WILLIAM');
});
