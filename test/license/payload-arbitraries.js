import fc from 'fast-check';
import { PREAMBLE } from './payload-builder';

function createDateArbitrary(min, max) {
  return fc
    .date({ min: new Date(min), max: new Date(max), noInvalidDate: true })
    .map(date => date.toISOString().slice(0, 10));
}

const DATE_TEMPLATES = ['$2$3$1', '$1$2$3', '$2-$3-$1'];

const NAME_ENCODERS = [
  (first, last) => [`DCS${last}`, 'DDEN', `DAC${first}`, 'DDFN', 'DADROWE'],
  (first, last) => [`DCS${last},`, `DCT${first},ROWE`],
  (first, last) => [`DCS${last}`, `DCT${first} ROWE`],
  (first, last) => [`DAB${last}`, `DAC${first}`],
  (first, last) => [`DAA${last},${first},ROWE,JR`],
  (first, last) => [`DAA${last}$${first}$ROWE`],
];

const UNUSED_ELEMENTS = [
  'DAG12 EXAMPLE ROW',
  'DAISAMPLETON',
  'DAJKY',
  'DAK000000000',
  'DAYBRO',
  'DAU070 in',
  'DBC2',
  'DBD03182024',
  'DCAD',
  'DCBNONE',
  'DCGUSA',
  'DCU',
  'DDAF',
];

const HEADERS = [
  `${PREAMBLE}ANSI 636023100002`,
  `${PREAMBLE}ANSI 6360230102`,
  `${PREAMBLE}AAMVA6360230102`,
  '@\n\x1c\rANSI 636023030002',
  ' @\n\nANSI636023080002',
  'ANSI 636023110002',
];

const OFFSETS_AND_LENGTHS = ['00410200', '00000000', '\x1f\0\0\0\xe5\0\0\0'];

// What a scanner emits for LF, CR and RS.
const SEPARATOR_SUBSTITUTIONS = [
  ['\n', '\r', '\x1e'],
  ['\r\n', '\r', '\x1e'],
  ['\r\n', '\r\n', ''],
  ['\n', '\n', ''],
  ['\r', '\r', '\x1e'],
  ['\n', '', ''],
  ['\t', '\t', ''],
  ['\x1c', '\r', '\x1e'],
  ['\x90', '\r', '\x1e'],
  ['\x90\n\x90', '\r', '\x1e'],
  ['\ufffd\n\ufffd', '\r', '\x1e'],
  ['|', '|', '\x1e'],
  ['|', '\r', '|'],
  ['~', '~', '~'],
  ['<LF>', '<CR>', '<RS>'],
  ['\n', '<CR>', '<RS>'],
  ['[LF]', '[CR]', '[RS]'],
  ['\\n', '\\r', '\\u001e'],
  ['\\x0a', '\\x0d', '\\x1e'],
  ['%0A', '%0D', '%1E'],
  ['^J', '^M', '^^'],
  ['␊', '␍', '␞'],
];
const SEPARATOR_REMOVALS = [
  ['', '', ''],
  ['', '\r', '\x1e'],
  [' ', ' ', ' '],
];

const holderArbitrary = fc.record({
  documentNumber: fc.stringMatching(/^[A-Y]\d{7,12}$/),
  firstName: fc.constantFrom(
    'TOVAN',
    'DAVID',
    'AMANDA',
    'DACIANA',
    'ZOÉ',
    'ENZO',
    'IDA',
  ),
  lastName: fc.constantFrom(
    'NG',
    'WOODBANKS',
    "D'ORVÁN",
    'VAN DAMME',
    'ALONZO',
    'MARLOW-QUINT',
  ),
  dob: createDateArbitrary('1910-01-01', '2026-12-31'),
  expiry: createDateArbitrary('2000-01-01', '2099-12-31'),
});

function createLayoutArbitrary(separators) {
  return (
    fc
      .record({
        header: fc.constantFrom(...HEADERS),
        offsetAndLength: fc.constantFrom(...OFFSETS_AND_LENGTHS),
        subfileType: fc.constantFrom('DL', 'ID', 'EN'),
        markerStyle: fc.constantFrom('adjacent', 'ownLine', 'absent'),
        zPosition: fc.constantFrom('absent', 'after', 'before'),
        dateTemplate: fc.constantFrom(...DATE_TEMPLATES),
        nameEncoderIndex: fc.nat(NAME_ENCODERS.length - 1),
        padding: fc.constantFrom('', '   '),
        sortKeys: fc.array(fc.nat(99), { minLength: 24, maxLength: 24 }),
        separators: fc.constantFrom(...separators),
      })
      // Only a marker distinguishes the identity subfile from preceding Z text.
      .filter(
        layout =>
          layout.zPosition !== 'before' || layout.markerStyle !== 'absent',
      )
  );
}

function encodeIdentitySubfile(holder, layout) {
  const encodeDate = date =>
    date.replace(/(\d+)-(\d+)-(\d+)/, layout.dateTemplate);
  const elements = [
    `DAQ${holder.documentNumber}`,
    ...NAME_ENCODERS[layout.nameEncoderIndex](
      holder.firstName,
      holder.lastName,
    ),
    `DBB${encodeDate(holder.dob)}`,
    `DBA${encodeDate(holder.expiry)}`,
    ...UNUSED_ELEMENTS,
  ]
    .map((element, index) => ({ element, sortKey: layout.sortKeys[index] }))
    .sort((left, right) => left.sortKey - right.sortKey)
    .map(({ element }) => element + layout.padding);
  const marker = {
    adjacent: layout.subfileType,
    ownLine: `${layout.subfileType}\n`,
    absent: '',
  }[layout.markerStyle];
  return `${marker}${elements.join('\n')}\r`;
}

function encodePayload(holder, layout) {
  const identity = {
    type: layout.subfileType,
    text: encodeIdentitySubfile(holder, layout),
  };
  const freeText = { type: 'ZO', text: 'ZOZOADBB01011909\nZOBDBA01011999\r' };
  const subfiles = {
    absent: [identity],
    after: [identity, freeText],
    before: [freeText, identity],
  }[layout.zPosition];
  const [lineFeed, carriageReturn, recordSeparator] = layout.separators;
  const substitutes = {
    '\n': lineFeed,
    '\r': carriageReturn,
    '\x1e': recordSeparator,
  };
  const payload = [
    layout.header,
    ...subfiles.map(({ type }) => type + layout.offsetAndLength),
    ...subfiles.map(({ text }) => text),
  ].join('');
  return Array.from(
    payload,
    character => substitutes[character] ?? character,
  ).join('');
}

function createLicenseArbitrary(separators) {
  return fc
    .tuple(holderArbitrary, createLayoutArbitrary(separators))
    .map(([holder, layout]) => ({
      holder,
      payload: encodePayload(holder, layout),
    }));
}

/** `{ holder, payload }` for any combination of quirks and any element order. */
export const separatedLicenseArbitrary = createLicenseArbitrary(
  SEPARATOR_SUBSTITUTIONS,
);
export const unseparatedLicenseArbitrary =
  createLicenseArbitrary(SEPARATOR_REMOVALS);
