import {
  captureFrames,
  encodeZone,
  ICAO_DATA_LINE,
  ICAO_NAME_LINE,
  replaceCharacter,
} from './zones';

const ZONE = encodeZone({ optionalData: '92345678' });
const [NAME_LINE, DATA_LINE] = ZONE;
const INDEXES = {
  number: 4,
  birthYear: 14,
  birthDay: 18,
  dobCheckDigit: 19,
  expiryYear: 22,
  optionalData: 30,
  compositeDigit: 43,
};

function incrementDigits(...indexes) {
  const dataLine = indexes.reduce(
    (line, index) =>
      replaceCharacter(line, index, (Number(line[index]) + 1) % 10),
    DATA_LINE,
  );
  return [NAME_LINE, dataLine];
}

describe('a mismatch in two frames', () => {
  test.each([
    ['number', 'passport number'],
    ['birthYear', 'birth date'],
    ['dobCheckDigit', 'birth date'],
    ['expiryYear', 'expiry date'],
    ['optionalData', 'personal number'],
    ['compositeDigit', 'bottom line as a whole'],
  ])('at %s names the %s', (position, label) => {
    const altered = incrementDigits(INDEXES[position]);
    expect(captureFrames(altered, altered).reading.flags).toEqual([
      {
        code: 'CHECKSUM_FAIL',
        detail: `The ${label} does not match its check digit`,
      },
    ]);
  });

  test('of several fields gives one flag', () => {
    const altered = incrementDigits(
      INDEXES.number,
      INDEXES.birthYear,
      INDEXES.expiryYear,
    );
    expect(captureFrames(altered, altered).reading.flags).toEqual([
      {
        code: 'CHECKSUM_FAIL',
        detail:
          'The passport number, birth date and expiry date do not match their check digits',
      },
    ]);
  });

  test.each([9, 19, 27, 43])(
    'at index %i of the ICAO specimen is flagged for every wrong digit',
    index => {
      const wrongDigits = [...'0123456789'.replace(ICAO_DATA_LINE[index], '')];
      for (const digit of wrongDigits) {
        const altered = [
          ICAO_NAME_LINE,
          replaceCharacter(ICAO_DATA_LINE, index, digit),
        ];
        expect(captureFrames(altered, altered).reading.flags).toMatchObject([
          { code: 'CHECKSUM_FAIL' },
        ]);
      }
    },
  );

  test('shows the date as printed', () => {
    const altered = [ICAO_NAME_LINE, ICAO_DATA_LINE.replace('7408', '7108')];
    expect(captureFrames(altered, altered).reading).toMatchObject({
      dob: '1971-08-12',
      flags: [{ code: 'CHECKSUM_FAIL' }],
    });
  });

  test('is flagged across an unreadable frame', () => {
    const altered = incrementDigits(INDEXES.birthYear);
    const { reading } = captureFrames(altered, ['PASSPORT'], altered);
    expect(reading.flags).toMatchObject([{ code: 'CHECKSUM_FAIL' }]);
  });

  test('leaves unread a date that mismatches in one of them', () => {
    const { reading } = captureFrames(
      incrementDigits(INDEXES.expiryYear),
      incrementDigits(INDEXES.expiryYear, INDEXES.birthYear),
    );
    expect(reading.dob).toBeNull();
  });
});

describe('a possible misread', () => {
  const misread = incrementDigits(INDEXES.birthYear);

  test('in one frame gives no reading', () => {
    expect(captureFrames(misread)).toBeNull();
  });

  test('with another value in each frame gives no reading', () => {
    expect(
      captureFrames(misread, incrementDigits(INDEXES.birthDay)),
    ).toBeNull();
  });

  test('is overruled by a consistent frame', () => {
    expect(captureFrames(misread, ZONE).reading).toMatchObject({
      dob: '1990-03-14',
      flags: [],
    });
  });

  test('is not flagged after a frame in which the field matched', () => {
    const truncated = [NAME_LINE, DATA_LINE.slice(0, 40)];
    expect(captureFrames(truncated, misread, misread)).toBeNull();
  });

  test('of Z as I is not flagged when the frames have other misreads', () => {
    const [nameLine, dataLine] = encodeZone({
      country: 'ESP',
      number: 'ZNR943179',
    });
    const lines = [`${nameLine}LLKL`, dataLine.replace('ZNR', 'INR')];
    expect(captureFrames(lines, lines, lines, lines)).toBeNull();
  });

  test.each([
    [
      'O read as 0 between digits',
      { country: 'KOR', number: 'M479O9043' },
      '9O9',
      '909',
    ],
    [
      'O read as 0 in the personal number',
      { optionalData: '<99076178O' },
      '8O',
      '80',
    ],
    ['9 read as O', {}, '900314', 'O00314'],
    ['O read as 0', { country: 'JPN', number: 'TO5396540' }, 'TO5', 'T05'],
    ['0 read as O', { country: 'FIN', number: 'FP0396540' }, 'FP0', 'FPO'],
    ['9 read as S', {}, '900314', 'S00314'],
    ['a doubled birth date digit', {}, '900314', '9003114'],
    [
      'a doubled digit after a leading 0',
      { dob: '050314' },
      '050314',
      '0503114',
    ],
    [
      'an ambiguous doubled pair in the birth date',
      { dob: '660120' },
      '660120',
      'G60O120',
    ],
    [
      'an ambiguous doubled pair in the number',
      { country: 'FRA', number: '09RQ05607', dob: '400101' },
      '09RQ',
      'O09RQ',
    ],
    ['a doubled expiry digit', {}, '330520', '3305520'],
    ['a lost expiry digit', { optionalData: '12345678' }, '330520', '33020'],
    ['a lost personal number digit', { optionalData: '12345678' }, '345', '35'],
    ['a lost composite digit', {}, /.$/, ''],
  ])(
    'is not flagged when every frame has %s',
    (_, passport, printed, recognized) => {
      const [nameLine, dataLine] = encodeZone(passport);
      const lines = [nameLine, dataLine.replace(printed, recognized)];
      expect(captureFrames(lines, lines, lines, lines)).toBeNull();
    },
  );
});

describe('a doubled character that shifts the fields after it', () => {
  test('does not make an altered personal number fit', () => {
    const [nameLine] = encodeZone({ country: 'FRA' });
    const alteredLine = '07FU030917FRA4912309M0001018239980909316<<52';
    const lines = [nameLine, replaceCharacter(alteredLine, 27, 'B8')];
    expect(captureFrames(lines, lines)).toBeNull();
  });

  test('does not give another expiry date', () => {
    const [nameLine, dataLine] = encodeZone({
      country: 'ESP',
      number: 'NCU816300',
      dob: '230103',
      expiry: '000522',
      optionalData: '8821762S',
    });
    const lines = [nameLine, dataLine.replace('000522', '0O00522')];
    expect(captureFrames(lines, lines)).toBeNull();
  });
});
