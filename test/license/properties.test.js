import fc from 'fast-check';
import { readLicense } from '../../src/screening/license/read-license';
import cases from '../cases/licenses.json';
import {
  separatedLicenseArbitrary,
  unseparatedLicenseArbitrary,
} from './payload-arbitraries';
import {
  buildElements,
  buildSubfile,
  joinSubfiles,
  PREAMBLE,
  readFields,
} from './payload-builder';

fc.configureGlobal({ seed: 20270107, numRuns: 1000 });

const licenseArbitrary = fc.oneof(
  separatedLicenseArbitrary,
  unseparatedLicenseArbitrary,
);

/** Returns the distinct values of `field` over every prefix of `payload`. */
function readPrefixes(payload, field) {
  const values = Array.from(
    { length: payload.length + 1 },
    (_, length) => readLicense(payload.slice(0, length))?.reading[field],
  );
  return [...new Set(values.filter(Boolean))];
}

test('any combination of quirks reads as the encoded holder', () => {
  fc.assert(
    fc.property(separatedLicenseArbitrary, ({ holder, payload }) => {
      expect(readFields(payload)).toMatchObject({
        ...holder,
        issuer: 'OH',
        flags: [],
      });
    }),
  );
});

test('a payload without separators reads as the encoded dates', () => {
  fc.assert(
    fc.property(unseparatedLicenseArbitrary, ({ holder, payload }) => {
      expect(readFields(payload)).toMatchObject({
        dob: holder.dob,
        expiry: holder.expiry,
      });
    }),
  );
});

test('a payload without separators reads as the encoded names or null', () => {
  fc.assert(
    fc.property(unseparatedLicenseArbitrary, ({ holder, payload }) => {
      const { firstName, lastName } = readFields(payload);
      expect([holder.firstName, null]).toContain(firstName);
      expect([holder.lastName, null]).toContain(lastName);
    }),
  );
});

test('reordered elements read the same', () => {
  const elements = buildElements({
    DAA: 'OTHER,NAME',
    DCT: 'GIVEN NAMES',
    DDE: 'T',
    DAH: 'DBB01011970',
  });
  const readInOrder = order =>
    readFields(joinSubfiles(buildSubfile('DL', order)));
  const expected = readInOrder(elements);
  fc.assert(
    fc.property(
      fc.shuffledSubarray(elements, { minLength: elements.length }),
      order => {
        expect(readInOrder(order)).toEqual(expected);
      },
    ),
  );
});

test('a truncated payload yields only the encoded dates', () => {
  fc.assert(
    fc.property(licenseArbitrary, ({ holder, payload }) => {
      expect(readPrefixes(payload, 'dob')).toEqual([holder.dob]);
      expect(readPrefixes(payload, 'expiry')).toEqual([holder.expiry]);
    }),
    { numRuns: 60 },
  );
});

test.each(cases.filter(each => each.expect.dob && each.expect.expiry))(
  'truncating case $id yields only its dates',
  ({ input, expect: expected }) => {
    expect(readPrefixes(input.barcode, 'dob')).toEqual([expected.dob]);
    expect(readPrefixes(input.barcode, 'expiry')).toEqual([expected.expiry]);
  },
);

test('random text yields no date and a PARSE_ERROR', () => {
  const tokenArbitrary = fc.oneof(
    fc.constantFrom(
      `${PREAMBLE}ANSI 636023`,
      'DL',
      'ID',
      'ZO',
      'DAA',
      'DAQ',
      'DBA',
      'DBB',
      'DCS',
      '\n',
      '\r',
      '|',
      '%BC',
      '^',
      ';636028',
      '=',
      '777',
    ),
    fc.string({ unit: 'binary', maxLength: 4 }),
  );
  const textArbitrary = fc
    .string({ unit: tokenArbitrary, size: 'medium' })
    .filter(text => text.trim() !== '');
  fc.assert(
    fc.property(textArbitrary, text => {
      expect(readFields(text)).toMatchObject({
        dob: null,
        expiry: null,
        flags: expect.arrayContaining([
          expect.objectContaining({ code: 'PARSE_ERROR' }),
        ]),
      });
    }),
  );
});

test('inserted characters never change a date to another date', () => {
  const insertionArbitrary = fc
    .string({ unit: 'binary-ascii', maxLength: 4 })
    .filter(text => !/\d/.test(text));
  fc.assert(
    fc.property(
      licenseArbitrary,
      fc.nat(),
      insertionArbitrary,
      ({ holder, payload }, offset, insertion) => {
        const index = offset % payload.length;
        const { dob, expiry } = readFields(
          payload.slice(0, index) + insertion + payload.slice(index),
        );
        expect([holder.dob, null]).toContain(dob);
        expect([holder.expiry, null]).toContain(expiry);
      },
    ),
  );
});
