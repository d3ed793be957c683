import { scanCard } from './fixtures';

const MISMATCH = ['DOB_MISMATCH'];

describe.each([
  'DOB 03/07/1994',
  '3DOB03/07/1994',
  'pos 03-07-1994',
  'DOB 3/7/1994',
  'DOB 03.07.1994',
  'DOB 03/07/ 1994',
  'DOB O3/O7/l994',
  'DOB 03071994',
  '0310711994',
  '1994/0307',
  'DOB 03-07-94 EXP 08-19-30',
  '08/19/24 03/07/94 08/19/30',
  'DOB/DDN 1994/03/07',
  'Date de naissance (A-M-J) : 1994-03-07',
  'DOB: 1994-Mar-07',
  'DOB: 07 MAR 1994',
  'DOB 07MAR94',
  'Né(e) le 7 mars 1994',
  'March 7, 1994',
  'DOB 07/03/1994 EXP 19/08/2030',
  'Issued Date of birth Expires\n08/19/2024 03/07/1994 08/19/2030',
  '08/19/2030\n08/19/2024\n03/07/1994',
  'UNDER 21 UNTIL\n03/07/2015\n03/07/1994',
  'AGE 21 IN 03/07/2015\n03/07/1994\n08/19/2029\n08/19/2030',
  'Rev 01/21/2001\n03/07/1994',
  '03/07/1994\n03/07/94',
])('the dates %j', dates => {
  test('match a birth date of 1994-03-07', () => {
    expect(scanCard({ dates }, { dob: '1994-03-07' })).toEqual([]);
  });

  test('mismatch a birth date one day later', () => {
    expect(scanCard({ dates }, { dob: '1994-03-08' })).toEqual(MISMATCH);
  });
});

test('an exchanged month and day is flagged on a month-first card', () => {
  expect(scanCard({ dates: 'DOB 07/03/1994 EXP 08/19/2030' })).toEqual(
    MISMATCH,
  );
});

test('an exchanged month and day is no reading while the order is unknown', () => {
  expect(scanCard({ dates: 'DOB 07/03/1994' })).toBeNull();
});

test('a two-digit birth year matches for a holder over 90', () => {
  expect(
    scanCard({ dates: '03/07/33\n08/19/30' }, { dob: '1933-03-07' }),
  ).toEqual([]);
});

describe("the barcode's birth date elsewhere on the card", () => {
  test.each([
    'ISS 03/07/1994\nDOB 05/02/1975',
    'ISS 03/07/1994\nDOB 05/02/2001',
    '03/07/1994\n05/02/1975',
    'Date of birth Issued\n05/02/2001 03/07/1994',
    '05/02/1975\noe 03/07/1994',
    'DOB 03/07/1991\n03071994',
    'DOB 03/07/1998\n03/07/94',
    '03/07/1998\n03/07/1994',
  ])('does not hide the mismatch in %j', dates => {
    expect(scanCard({ dates })).toEqual(MISMATCH);
  });
});

describe('an illegible birth date', () => {
  test.each([
    'DOB 03/0?/19\nISS 08/19/2024 EXP 08/19/2030',
    'DOB 03/47/1994',
    'DOB\n08/19/2024',
    '08/19/2024\n08/19/2030',
    '4a15s 03/07/1994',
    'UNDER 21 UNTIL 03/07/2015',
    '03071994',
  ])('%j is no reading', dates => {
    expect(scanCard({ dates })).toBeNull();
  });

  test('is not replaced by the issue date of a card that lasts decades', () => {
    expect(
      scanCard({ dates: '08/19/2015\n03/07/2059' }, { expiry: '2059-03-07' }),
    ).toBeNull();
  });
});
