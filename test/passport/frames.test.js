import { createPassportCapture } from '../../src/screening/passport/passport-capture';
import { captureFrames, encodeZone, TODAY } from './zones';

const PAGE_LINES = [
  'PASSPORT PASSEPORT PASAPORTE',
  'P USA 540218763',
  'Surname / Nom',
  'TESTWOOD',
  'Date of birth 01 JAN 2010',
];
const ZONES = [
  encodeZone(),
  encodeZone({
    country: 'D',
    number: 'CT0YNNP57',
    name: 'VON<PROEF<<ZOE<ANNA',
  }),
  encodeZone({ country: 'CAN', number: 'AB123456', optionalData: 'A1234567' }),
];
const [NAME_LINE, DATA_LINE] = encodeZone();

describe.each(ZONES)('%s', (...zone) => {
  test.each([
    ['lower case', line => line.toLowerCase()],
    ['spaces', line => line.replace(/.{5}/g, '$& ')],
    ['a guillemet for two fillers', line => line.replaceAll('<<', '«')],
    ['a guillemet for one filler', line => line.replaceAll('<', '«')],
    ['full-width fillers', line => line.replaceAll('<', '＜')],
    ['short filler runs', line => line.replace(/<{4,}/, '<<<')],
    ['long filler runs', line => line.replace(/<{4,}/, '$&<<<<<<<')],
    ['fillers read as letters', line => line.replace(/<{4,}/, '<<KLKLL<')],
    ['page edges', line => `| ${line} _\r`],
  ])('reads the same with %s', (_, distortLine) => {
    expect(captureFrames(zone.map(distortLine)).reading).toEqual(
      captureFrames(zone).reading,
    );
  });

  test.each([
    ['below the page text', [...PAGE_LINES, ...zone]],
    ['in reverse order and apart', [zone[1], ...PAGE_LINES, zone[0]]],
    ['joined by a space', [zone.join(' ')]],
    ['repeated', [...zone, ...zone]],
  ])('reads the same with its lines %s', (_, lines) => {
    expect(captureFrames(lines).reading).toEqual(captureFrames(zone).reading);
  });
});

test.each(['9OO3I4', '9DQ3l4', '90O0314', '9003T14', '900314L'])(
  'birth date 900314 is repaired from %s',
  recognized => {
    const lines = [NAME_LINE, DATA_LINE.replace('900314', recognized)];
    expect(captureFrames(lines).reading.dob).toBe('1990-03-14');
  },
);

test.each([
  ['empty text', ['']],
  ['a page without its zone', PAGE_LINES],
  ['a name line alone', [NAME_LINE]],
  ['a data line alone', [...PAGE_LINES, DATA_LINE]],
  ['a visa', [NAME_LINE.replace('P', 'V'), DATA_LINE]],
  ['an ID card', [NAME_LINE.replace('P<', 'IP'), DATA_LINE]],
  ['two passports', [...ZONES[0], ...ZONES[1]]],
  ['oversized text', [NAME_LINE, DATA_LINE, '<'.repeat(1e6)]],
])('frames of %s give no reading', (_, lines) => {
  expect(captureFrames(lines, lines, lines, lines)).toBeNull();
});

test('the name line may arrive in a later frame', () => {
  const { reading } = captureFrames(
    [DATA_LINE],
    [NAME_LINE, DATA_LINE.slice(0, 35)],
  );
  expect(reading.lastName).toBe('TESTWOOD');
});

test('the name of another passport is not used', () => {
  const [otherNameLine, otherDataLine] = encodeZone({
    name: 'ZARVOX<<OMAR',
    number: '111222333',
    dob: '080101',
  });
  const { reading } = captureFrames(
    [otherNameLine, otherDataLine.slice(0, 35)],
    [NAME_LINE, DATA_LINE],
  );
  expect(reading.lastName).toBe('TESTWOOD');
});

test('a passport without a name line does not block the next one', () => {
  const { reading } = captureFrames(
    [DATA_LINE],
    encodeZone({ number: '111222333', dob: '080101' }),
  );
  expect(reading.dob).toBe('2008-01-01');
});

test('the first result is final', () => {
  const capture = createPassportCapture(TODAY);
  const { reading } = capture.addFrame(ZONES[0].join('\n'));
  expect(capture.addFrame(ZONES[1].join('\n')).reading).toBe(reading);
});
