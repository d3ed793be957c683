import fc from 'fast-check';
import {
  createCardFrontCapture,
  hasComparableFields,
} from '../../src/screening/card-front/card-front-capture';
import {
  captureFlagCodes,
  createFrame,
  createLicense,
  scanCard,
} from './fixtures';

const GENUINE = createFrame();
const OTHER_NAME = createFrame({ name: '1 OSPREY-HALL\n2 MARTA JOY' });
const OTHER_DOB = createFrame({ dates: 'DOB 03/07/1991' });

describe('agreement between frames', () => {
  test('one matching frame returns the license unchanged', () => {
    const capture = createCardFrontCapture(createLicense());
    expect(capture.addFrame(GENUINE)).toEqual(createLicense());
  });

  test('one mismatching frame is inconclusive', () => {
    expect(captureFlagCodes([OTHER_NAME])).toBeNull();
  });

  test('two frames that agree raise the flag', () => {
    expect(captureFlagCodes([OTHER_DOB, '', OTHER_DOB])).toEqual([
      'DOB_MISMATCH',
    ]);
  });

  test('two different mismatching dates are inconclusive', () => {
    const misread = createFrame({ dates: 'DOB 08/07/1994' });
    expect(captureFlagCodes([OTHER_DOB, misread])).toBeNull();
  });

  test('two different mismatching names are inconclusive', () => {
    const misread = createFrame({ name: '1 KFSIRFI\n2 MARTA JOY' });
    expect(captureFlagCodes([OTHER_NAME, misread])).toBeNull();
  });

  test('frames need to agree only on the mismatching part of the name', () => {
    const misread = createFrame({ name: '1 OSPREY-HALL\n2 MARIA JAY' });
    expect(captureFlagCodes([OTHER_NAME, misread])).toEqual(['NAME_MISMATCH']);
  });

  test('frames need to agree on only one of two mismatching parts', () => {
    const frame = createFrame({ name: '1 OSPREY\n2 DENISE' });
    const misread = createFrame({ name: '1 OSPREY\n2 DFNIS' });
    expect(captureFlagCodes([frame, misread])).toEqual(['NAME_MISMATCH']);
  });

  test('a matching frame passes after a misread', () => {
    expect(captureFlagCodes([OTHER_DOB, GENUINE])).toEqual([]);
  });

  test('matching fields from different frames do not pass', () => {
    expect(captureFlagCodes([OTHER_NAME, OTHER_DOB])).toBeNull();
  });

  test('a flag waits a frame for the other field', () => {
    const name = '1 OSPREY\n2 MARTA';
    const noDate = createFrame({ name, dates: '' });
    const both = createFrame({ name, dates: 'DOB 03/07/1991' });
    expect(captureFlagCodes([noDate, both, both])).toEqual([
      'NAME_MISMATCH',
      'DOB_MISMATCH',
    ]);
  });

  test("a flag accepts the other field's match from an earlier frame", () => {
    const noDate = createFrame({ name: '1 OSPREY-HALL\n2 MARTA', dates: '' });
    expect(captureFlagCodes([OTHER_NAME, noDate])).toEqual(['NAME_MISMATCH']);
  });

  test('an illegible name does not suppress a birth date mismatch', () => {
    expect(scanCard({ name: '', dates: 'DOB 03/07/1991' })).toEqual([
      'DOB_MISMATCH',
    ]);
  });

  test('a date seen in another field does not pass in a later frame', () => {
    const bothDates = createFrame({ dates: '05/02/1975\n03/07/1994' });
    const issueDateOnly = createFrame({ dates: '03/07/1994' });
    expect(captureFlagCodes([bothDates, issueDateOnly])).toBeNull();
  });

  test("another person's card gets both flags without labels or an address", () => {
    expect(
      scanCard({ name: 'DENISE OSPREY', address: '', dates: '05/02/1975' }),
    ).toEqual(['NAME_MISMATCH', 'DOB_MISMATCH']);
  });

  test("a genuine card passes after two frames that miss the last name's line", () => {
    const givenNamesOnly = createFrame({ name: 'MARTA JOY' });
    expect(captureFlagCodes([givenNamesOnly, givenNamesOnly, GENUINE])).toEqual(
      [],
    );
  });

  test("frames that miss the last name's line do not flag a name that matched", () => {
    const noDate = createFrame({ dates: '' });
    const glare = createFrame({ name: 'MARTA JOY' });
    expect(captureFlagCodes([noDate, glare, glare, glare])).toBeNull();
  });

  test('three frames flag an unlabelled two-word name', () => {
    expect(scanCard({ name: 'MARTA OSPREY' })).toEqual(['NAME_MISMATCH']);
  });

  test('the first result is final', () => {
    expect(captureFlagCodes([GENUINE, OTHER_DOB, OTHER_DOB])).toEqual([]);
  });

  test('captures share no state', () => {
    captureFlagCodes([OTHER_DOB]);
    expect(captureFlagCodes([OTHER_DOB])).toBeNull();
  });
});

describe('flags', () => {
  function captureFlags(frame, license = createLicense()) {
    const capture = createCardFrontCapture(license);
    capture.addFrame(frame);
    return capture.addFrame(frame).flags;
  }

  test('a name mismatch shows both names', () => {
    expect(captureFlags(OTHER_NAME)[0].detail).toBe(
      'Card says MARTA JOY OSPREY-HALL, barcode says MARTA KESTREL',
    );
  });

  test('a birth date mismatch shows both dates', () => {
    expect(captureFlags(OTHER_DOB)[0].detail).toBe(
      'Card says Mar 7, 1991, barcode says Mar 7, 1994',
    );
  });

  test("mismatch flags follow the barcode's own flags", () => {
    const flags = Object.freeze([{ code: 'PARSE_ERROR', detail: 'No expiry' }]);
    const result = captureFlags(OTHER_DOB, createLicense({ flags }));
    expect(result.map(flag => flag.code)).toEqual([
      'PARSE_ERROR',
      'DOB_MISMATCH',
    ]);
  });
});

describe('fields that the barcode lacks', () => {
  test.each([
    [{ firstName: null }, { name: '1 KESTREL\n2 DENISE' }],
    [{ lastName: '' }, { name: '1 OSPREY\n2 MARTA' }],
    [{ firstName: null, lastName: null }, { name: '1 OSPREY\n2 DENISE' }],
    [{ dob: null }, { dates: 'DOB 01/01/1980' }],
  ])('%j is not compared', (license, frame) => {
    expect(scanCard(frame, license)).toEqual([]);
  });

  test('a holder with a single name passes', () => {
    expect(
      scanCard({ heading: '', name: 'KESTREL' }, { firstName: null }),
    ).toEqual([]);
  });

  test.each(['1 OSPREY\n2 MARTA', 'OSPREY'])(
    'the last name is still compared with %j',
    name => {
      expect(scanCard({ name }, { firstName: null })).toEqual([
        'NAME_MISMATCH',
      ]);
    },
  );

  test('the birth date is compared without an expiry date', () => {
    expect(scanCard({ dates: 'DOB 03/07/1991' }, { expiry: null })).toEqual([
      'DOB_MISMATCH',
    ]);
  });

  test.each([
    [{ firstName: null, lastName: null, dob: null }, false],
    [{ firstName: '', lastName: ' - ', dob: null }, false],
    [{ firstName: null, lastName: null }, true],
    [{ firstName: null, dob: null }, true],
  ])('hasComparableFields with %j is %s', (overrides, expected) => {
    expect(hasComparableFields(createLicense(overrides))).toBe(expected);
  });
});

describe("the card's back", () => {
  const BACKS = [
    'CLASS: D - Operator\nRESTRICTIONS: Corrective lenses\nDOB 03/07/1994',
    'ENDORSEMENTS: NONE\n03/07/1994\nMarta Kestrel\nRev 04/16/2010',
    'OUTSIDE MIRROR\nDAYLIGHT HOURS\n1970 BROAD ST\nCOLUMBUS, OH 43223\n03/07/1994',
    '1 OUTSIDE MIRROR\n2 HEARING AID\nDOB 03/07/1994',
    'Report a change of name within ten days\nDOB 03/07/1991',
  ];

  test.each(BACKS)('is no reading: %j', back => {
    expect(captureFlagCodes([back, back, back, back])).toBeNull();
  });

  test('does not vouch for an altered front', () => {
    expect(captureFlagCodes([...BACKS, OTHER_DOB, OTHER_DOB])).toEqual([
      'DOB_MISMATCH',
    ]);
  });

  test('does not count against a genuine front', () => {
    expect(captureFlagCodes([...BACKS, ...BACKS, GENUINE])).toEqual([]);
  });
});

describe('malformed text', () => {
  test('CR LF, tabs and repeated spaces read like clean text', () => {
    const frame = GENUINE.replace(/ /g, ' \t ').replace(/\n/g, ' \r\n\r\n');
    expect(captureFlagCodes([frame])).toEqual([]);
  });

  test.each(['A', 'AB ', 'WORD\n', '1', '1/', '\n'])(
    'a megabyte of %j is no reading',
    unit => {
      const frame = unit.repeat(1_000_000 / unit.length);
      expect(captureFlagCodes([frame, frame, frame])).toBeNull();
    },
  );

  test('random text is no reading', () => {
    const line = fc.oneof(fc.string(), fc.string({ unit: 'binary' }));
    fc.assert(
      fc.property(fc.array(line, { maxLength: 30, size: 'max' }), lines => {
        const frame = lines.join('\n');
        expect(captureFlagCodes([frame, frame, frame])).toBeNull();
      }),
      { seed: 1, numRuns: 200 },
    );
  });
});
