import fc from 'fast-check';
import { captureFlagCodes, scanCard } from './fixtures';

const MISMATCH = ['NAME_MISMATCH'];

describe.each([
  '1 <last>\n2 <first> JOY',
  '1.<last> 2.<first>',
  '1<last>\n2<first> J',
  'LN <last>\nFN <first> JOY',
  'DONOR LN <last>\nFN <first> JOY',
  'LN\nFN\n<last>\n<first> JOY',
  '<last>\n<first> JOY',
  '<last>\n<first>\nJOY',
  '<first> JOY\n<last>',
  '<first>\nJOY\n<last>',
  '<last>, <first> JOY',
  '<last> JR., <first> JOY',
  '<last> <first> JOY',
  '<first> JOY <last>',
  '<first> J. <last>, III',
  'Name: <first> JOY <last>',
  '1,2 NAME/NOM\n<last>,\n<first>,JOY',
  'Surname / Nom\n<last>\nGiven names / Prénoms\n<first> JOY',
  'Surname / Nom Issued / Délvré\n<last>\nGiven names Expres\n<first>',
  '<last> CLASS D\nVETERAN <first> JOY HGT 5-06',
  'A1234567 <last>\n08/19/2024 <first>',
  '<last>\n<first> JOY\nMarta Kestrel',
  'Marta Kestrel <last>\n<first> JOY',
  '<last>\nMarta Kestrel , <first> JOY',
  'Marta Kestrel\n<first> JOY <last>',
])('the layout %j', layout => {
  function scanName(first, last) {
    return scanCard({
      name: layout.replace('<first>', first).replace('<last>', last),
    });
  }

  test("passes the barcode's name", () => {
    expect(scanName('MARTA', 'KESTREL')).toEqual([]);
  });

  test.each([
    ['MARTA', 'OSPREY'],
    ['DENISE', 'KESTREL'],
    ['DENISE', 'OSPREY'],
  ])('flags %s %s', (first, last) => {
    expect(scanName(first, last)).toEqual(MISMATCH);
  });
});

describe('edit distance', () => {
  test.each([
    ['KESTREL', 'KASTRAL', []],
    ['KESTREL', 'KASTRAN', MISMATCH],
    ['KESTREL', 'WU', MISMATCH],
    ['LI', 'LIAN', []],
    ['LI', 'LIANG', MISMATCH],
  ])('%s printed as %s gives %j', (lastName, printed, expected) => {
    expect(scanCard({ name: `${printed}\nMARTA JOY` }, { lastName })).toEqual(
      expected,
    );
  });

  test.each([
    'WN LIANG\nMARTA',
    'LIANG JR\nMARTA',
    'LIANG\nMARTA LEE',
    'LIANG\nMARTA\nSS',
  ])('does not apply to a stray token in %j', name => {
    expect(scanCard({ name }, { lastName: 'LI' })).toEqual(MISMATCH);
  });
});

describe('forms of one name', () => {
  test.each([
    ['PEÑA\nZOË', 'ZOE', 'PENA'],
    ['DANGELO\nMARTA', 'MARTA', "D'ANGELO"],
    ['DE LA CRUZ\nANNE-MARIE', 'ANNEMARIE', 'DELACRUZ'],
    ['GARCIA LOPEZ\nMARTA', 'MARTA', 'GARCIA-LOPEZ'],
    ['GARCIA-LOPEZ\nMARTA JOY', 'MARTA', 'GARCIA'],
    ['1 ASHWORTH-\nPENNINGTON\n2 MARTA', 'MARTA', 'ASHWORTH-PENNINGTON'],
    ['MARTA JOY RUIZ DE\nLA FUENTE', 'MARTA', 'RUIZ DE LA FUENTE'],
    ['KESTREL, Marta Joy', 'MARTA', 'KESTREL'],
    ['Marta Joy Kestrel', 'MARTA', 'KESTREL'],
    ['kestrel\nmarta', 'Marta', 'Kestrel'],
    ['McKAY\nJ0SE', 'JOSE', 'MCKAY'],
    ['1 KESTREL\n2 MARTA LANE', 'MARTA', 'KESTREL'],
    ['Ee, MARTA KESTREL', 'MARTA', 'KESTREL'],
    ['KESTREL SR, Marta J', 'MARTA', 'KESTREL'],
    ['KESTREL\nJoy', 'JOY', 'KESTREL'],
    ['First name: MARTA\nMiddle name: JOY\nKESTREL', 'MARTA', 'KESTREL'],
    ['MARTA ST CYR', 'MARTA', 'ST CYR'],
  ])('%j matches %s %s', (name, firstName, lastName) => {
    expect(scanCard({ name }, { firstName, lastName })).toEqual([]);
  });

  test('a compound surname with a different half is flagged', () => {
    expect(
      scanCard({ name: 'GARCIA-MARTIN\nMARTA' }, { lastName: 'GARCIA-LOPEZ' }),
    ).toEqual(MISMATCH);
  });
});

test.each([
  { heading: 'FIRST IN FLIGHT' },
  { dates: 'ISS AUG 19, 2024\nDOB MAR 07, 1994' },
])('a name in title case passes beside the capitals of %j', frame => {
  expect(
    scanCard({
      ...frame,
      name: 'Marta Joy Kestrel',
      address: '418 Linden Ave\nDayton, OH 45402',
    }),
  ).toEqual([]);
});

test.each(['KESTREL\nJoy', '1 KESTREL\n2Joy'])(
  'a different first name is flagged when its case is misread, as in %j',
  name => {
    expect(scanCard({ name })).toEqual(MISMATCH);
  },
);

test('a signature does not pass a card that is printed in title case', () => {
  expect(
    scanCard({
      name: 'OSPREY, Marta Joy',
      address: '418 Linden Ave\nDayton, OH 45402',
      footer: 'Marta Kestrel',
    }),
  ).toEqual(MISMATCH);
});

test('an unknown word between the last and first name is no reading', () => {
  expect(scanCard({ name: 'KESTREL\nEXCELSIOR\nMARTA JOY' })).toBeNull();
});

test('month names are not read as a name', () => {
  expect(
    scanCard({ name: '', dates: 'ISS AUG 19, 2024\nDOB MAR 07, 1991' }),
  ).toEqual(['DOB_MISMATCH']);
});

describe('truncated names', () => {
  test('a truncated last name is compared on its encoded length', () => {
    expect(
      scanCard(
        { name: 'KESTRELLINGTON\nMARTA' },
        { isLastNameTruncated: true },
      ),
    ).toEqual([]);
  });

  test('a truncated first name is compared on its encoded length', () => {
    expect(
      scanCard({ name: 'KESTREL\nMARTALENA' }, { isFirstNameTruncated: true }),
    ).toEqual([]);
  });

  test('a prefix without the truncation mark is flagged', () => {
    expect(scanCard({ name: 'KESTRELLINGTON\nMARTA' })).toEqual(MISMATCH);
  });

  test('a truncated name with a different prefix is flagged', () => {
    expect(
      scanCard({ name: 'OSPREYLINGTON\nMARTA' }, { isLastNameTruncated: true }),
    ).toEqual(MISMATCH);
  });
});

describe("the barcode's name elsewhere on the card", () => {
  test.each([
    ['KESTREL', { address: '418 KESTREL AVE\nDAYTON, OH 45402' }],
    ['KESTREL', { address: '1 KESTREL LANE\nDAYTON, OH 45402' }],
    ['KESTREL', { address: '418 LINDEN AVE\nKESTREL, OH 45402' }],
    ['KESTREL', { address: '418 LINDEN AVE\nKESTREL\nOH 45402' }],
    ['KESTREL', { address: '418 LINDEN AVE\nDONOR\nKESTRE!, OH 45402' }],
    ['KESTREL', { address: 'KESTREL\nDAYTON, OH 45402 DONOR' }],
    ['BROWN', { footer: 'EYES BROWN' }],
    ['WASHINGTON', { heading: 'WASHINGTON' }],
  ])('%s in %j is not the printed name', (lastName, frame) => {
    expect(scanCard({ ...frame, name: 'MARTA\nOSPREY' }, { lastName })).toEqual(
      MISMATCH,
    );
  });

  test.each(['1 KESTREL\n2 DENISE MARTA', 'KESTREL, DENISE MARTA'])(
    'the middle name in %j is not the first name',
    name => {
      expect(scanCard({ name })).toEqual(MISMATCH);
    },
  );

  test('an unlabelled word before the first name is inconclusive', () => {
    expect(scanCard({ name: 'EXCELSIOR MARTA KESTREL' })).toBeNull();
  });

  test.each([
    '418 LINDEN AVE\nDONOR\nKESTREL,',
    'KESTREL, 45402',
    'KESTREL WAY\nDONOR\nDAYTON, OH 45402',
    'KESTREL',
    'KESTREL\nDAYTON',
    'KESTREL\nHgt 509 GRN',
  ])('the partly legible address %j is inconclusive', address => {
    expect(scanCard({ name: 'OSPREY\nMARTA', address })).toBeNull();
  });

  test('a name between the first and last words is inconclusive', () => {
    expect(scanCard({ name: 'MARTA KESTREL OSPREY' })).toBeNull();
  });

  test('labelled first and last names are not interchangeable', () => {
    expect(scanCard({ name: 'LN MARTA\nFN KESTREL' })).toEqual(MISMATCH);
  });
});

describe.each([
  'WASHINGTON',
  'LANE',
  'STREET',
  'CLASS',
  'DRIVER',
  'HAIR',
  'LAST',
  'NO',
])('the surname %s', lastName => {
  test.each([
    '1 <last>\n2 MARTA JOY',
    '<last>\nMARTA JOY',
    '<last>, MARTA JOY',
    'MARTA JOY <last>',
  ])('passes in the layout %j', layout => {
    expect(
      scanCard({ name: layout.replace('<last>', lastName) }, { lastName }),
    ).toEqual([]);
  });
});

describe('a partly legible name', () => {
  test.each([
    '',
    'KESTREL',
    '1 KESTREL',
    '2 MARTA JOY',
    'MARTA J',
    'EE\nMARTA',
    'MARTA\nMarta Kestrel',
    'MARTA\nMorla Kestrel',
    'KESTREL\nMarta Kestrel',
    'MARTA LOUISE',
    'MARTA,JOY',
    'MARTA\nLOUISE',
    'MARTA JOY\nMarta Kestrel',
  ])('%j is no reading', name => {
    expect(scanCard({ name })).toBeNull();
  });

  test.each(['MARTA JOY', 'MARTA J'])(
    '%j is no reading when a short surname is dropped',
    name => {
      expect(scanCard({ name }, { lastName: 'LI' })).toBeNull();
    },
  );

  test('a three-word name without the short surname is flagged', () => {
    expect(scanCard({ name: 'MARTA JOY OSPREY' }, { lastName: 'LI' })).toEqual(
      MISMATCH,
    );
  });

  test('a misread short surname outranks noise above the address', () => {
    expect(
      scanCard({ name: 'Ll\nMARTA JOY\nAVS' }, { lastName: 'LI' }),
    ).toEqual([]);
  });

  test('an unrecognized street does not stand in for the last name', () => {
    expect(
      scanCard({
        name: 'MARTA',
        address: '1 BIRCH WAY\nDAYTON, OH 45402 191 BRO',
      }),
    ).toBeNull();
  });

  test('one line of a wrapped surname is no reading', () => {
    expect(
      scanCard(
        { name: '1 RUIZ DE\n2 MARTA' },
        { lastName: 'RUIZ DE LA FUENTE' },
      ),
    ).toBeNull();
  });

  test('a compound surname alone is no reading', () => {
    expect(
      scanCard({ name: 'GARCIA LOPEZ' }, { lastName: 'GARCIA LOPEZ' }),
    ).toBeNull();
  });
});

describe('text blocks in any order', () => {
  const BLOCKS = [
    'OHIO',
    'DRIVER LICENSE',
    '418 LINDEN AVE\nDAYTON, OH 45402',
    'DOB\n03/07/1994',
    'ISS 08/19/2024',
    'EXP 08/19/2030',
    'SEX F\nEYES BRO',
    'ORGAN DONOR',
    'Marta Kestrel',
  ];

  test.each([
    [['KESTREL\nMARTA JOY'], []],
    [['1 KESTREL', '2 MARTA JOY'], []],
    [['MARTA JOY KESTREL'], []],
    [['OSPREY\nMARTA JOY'], MISMATCH],
    [['MARTA JOY OSPREY'], MISMATCH],
    [['1 OSPREY', '2 DENISE'], MISMATCH],
    [['KESTREL, DENISE'], MISMATCH],
  ])('the name blocks %j give %j', (nameBlocks, expected) => {
    const blocks = [...BLOCKS, ...nameBlocks];
    fc.assert(
      fc.property(
        fc.shuffledSubarray(blocks, { minLength: blocks.length }),
        shuffled => {
          const frame = shuffled.join('\n');
          expect(captureFlagCodes([frame, frame])).toEqual(expected);
        },
      ),
      { seed: 1, numRuns: 100 },
    );
  });
});

describe("with the barcode's middle name", () => {
  const license = { middleName: 'ODALYS' };

  test.each([
    ['first', '1 KESTREL\n2 ODALYS'],
    ['last', 'MARTA ODALYS'],
  ])('a hidden %s name is no reading', (_part, name) => {
    expect(scanCard({ name }, license)).toBeNull();
  });

  test('another first name before the middle name is flagged', () => {
    expect(scanCard({ name: '1 KESTREL\n2 SIOBHAN ODALYS' }, license)).toEqual([
      'NAME_MISMATCH',
    ]);
  });
});
