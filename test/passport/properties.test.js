import fc from 'fast-check';
import { parse } from 'mrz';
import {
  captureFrames,
  encodeZone,
  findOracleMismatches,
  passportArbitrary,
  replaceCharacter,
} from './zones';

const RUN_OPTIONS = { seed: 9303, numRuns: 500 };
const LETTERS_BY_DIGIT = { 0: 'OQD', 1: 'Il', 2: 'Z', 5: 'S', 6: 'G', 8: 'B' };
const ALPHANUMERIC_RANGES = [
  [0, 9],
  [28, 42],
];
const CHECKED_INDEXES = [...Array(44).keys()].filter(
  index => ![10, 11, 12, 20].includes(index),
);

const alterationArbitrary = fc.record({
  index: fc.constantFrom(...CHECKED_INDEXES),
  digit: fc.nat(9),
});
const misreadsArbitrary = fc.array(
  fc.record({
    digitIndex: fc.nat(43),
    letterIndex: fc.nat(2),
    kind: fc.constantFrom('replace', 'insertBefore', 'insertAfter'),
  }),
  { maxLength: 4 },
);

/** Replaces digits of `line` with look-alike letters, or doubles them with one. */
function applyMisreads(line, misreads) {
  const characters = [...line];
  const indexes = [...characters.keys()].filter(
    index => LETTERS_BY_DIGIT[line[index]],
  );
  for (const { digitIndex, letterIndex, kind } of misreads) {
    const index = indexes[digitIndex % indexes.length];
    const digit = line[index];
    const letters = LETTERS_BY_DIGIT[digit];
    const letter = letters[letterIndex % letters.length];
    characters[index] = {
      replace: letter,
      insertBefore: letter + digit,
      insertAfter: digit + letter,
    }[kind];
  }
  return characters;
}

function captureRepeatedFrame(lines) {
  return captureFrames(lines, lines, lines);
}

test('a clean zone reads as the mrz package reads it', () => {
  const nameArbitrary = fc.stringMatching(
    /^([B-Z][AEIOU]){1,4}[KL]?<<([B-Z][AEIOU]){1,4}(<[A-Z])?$/,
  );
  fc.assert(
    fc.property(passportArbitrary, nameArbitrary, (passport, name) => {
      const zone = encodeZone({ ...passport, name });
      const { fields } = parse(zone);
      const { dob, expiry, ...reading } = captureFrames(zone).reading;
      const dates = [dob, expiry].map(date =>
        date.slice(2).replaceAll('-', ''),
      );
      expect({ ...reading, dates }).toMatchObject({
        issuer: fields.issuingState,
        firstName: fields.firstName,
        lastName: fields.lastName,
        dates: [fields.birthDate, fields.expirationDate],
        flags: findOracleMismatches(zone),
      });
    }),
    RUN_OPTIONS,
  );
});

/** Whether some of `misreads` turn an alphanumeric field into one that is valid as it stands. */
function isAlterationCancelled(nameLine, dataLine, misreads) {
  const subsets = misreads.reduce(
    (all, misread) => [...all, ...all.map(subset => [...subset, misread])],
    [[]],
  );
  const lines = subsets.flatMap(subset =>
    ALPHANUMERIC_RANGES.map(([start, end]) => {
      const field = applyMisreads(dataLine, subset).slice(start, end).join('');
      return (
        dataLine.slice(0, start) +
        field.slice(0, end - start).toUpperCase() +
        dataLine.slice(end)
      );
    }),
  );
  return [...new Set(lines)].some(
    line => findOracleMismatches([nameLine, line]).length === 0,
  );
}

test('no repair makes an altered zone fit its check digits', () => {
  fc.assert(
    fc.property(
      passportArbitrary,
      alterationArbitrary,
      misreadsArbitrary,
      (passport, { index, digit }, misreads) => {
        const [nameLine, dataLine] = encodeZone(passport);
        const alteredLine = replaceCharacter(dataLine, index, digit);
        const characters = applyMisreads(alteredLine, misreads);
        fc.pre(dataLine[index] !== '<');
        fc.pre(findOracleMismatches([nameLine, alteredLine]).length > 0);
        fc.pre(!isAlterationCancelled(nameLine, alteredLine, misreads));
        const result = captureRepeatedFrame([nameLine, characters.join('')]);
        const flagCodes = result?.reading.flags.map(flag => flag.code);
        expect([undefined, ['CHECKSUM_FAIL']]).toContainEqual(flagCodes);
      },
    ),
    RUN_OPTIONS,
  );
});

test('a genuine zone with repeated misreads is read correctly or not at all', () => {
  fc.assert(
    fc.property(passportArbitrary, misreadsArbitrary, (passport, misreads) => {
      const [nameLine, dataLine] = encodeZone(passport);
      const misreadLine = applyMisreads(dataLine, misreads).join('');
      const expected = captureFrames([nameLine, dataLine]).reading;
      const result = captureRepeatedFrame([nameLine, misreadLine]);
      expect([undefined, expected]).toContainEqual(result?.reading);
    }),
    RUN_OPTIONS,
  );
});

test('a genuine zone that is cut off is never flagged', () => {
  fc.assert(
    fc.property(
      passportArbitrary,
      fc.nat(3),
      fc.integer({ min: 20, max: 44 }),
      (passport, start, end) => {
        const [nameLine, dataLine] = encodeZone(passport);
        const result = captureRepeatedFrame([
          nameLine,
          dataLine.slice(start, end),
        ]);
        expect(result?.reading.flags ?? []).toEqual([]);
      },
    ),
    RUN_OPTIONS,
  );
});

test('junk text gives no reading', () => {
  const lineArbitrary = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.stringMatching(/^(P<)?[0-9MFKL<«]{30,50}$/),
  );
  fc.assert(
    fc.property(fc.array(lineArbitrary), lines => {
      expect(captureFrames(lines)).toBeNull();
    }),
    RUN_OPTIONS,
  );
});

test('a junk name field leaves the dates readable', () => {
  const [, dataLine] = encodeZone();
  fc.assert(
    fc.property(fc.stringMatching(/^[AEKLCS<« ]{0,40}$/), nameField => {
      const { reading } = captureRepeatedFrame([
        `P<USA${nameField}<<<<<`,
        dataLine,
      ]);
      expect(reading.dob).toBe('1990-03-14');
    }),
    RUN_OPTIONS,
  );
});
