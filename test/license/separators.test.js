import { buildPayload, DEFAULT_FIELDS, readFields } from './payload-builder';

const HEADER = '@ANSI 636023100001DL00310100DL';
const DATES = 'DBB06121995DBA06122030';

test.each(['4|DBB01011970', '4<LF>DBB01011970', '4\\nDBB01011970'])(
  'does not split the value %j when the payload has line feeds',
  address => {
    expect(
      readFields(buildPayload({ DBB: null, DAG: address })).dob,
    ).toBeNull();
  },
);

describe('without separators', () => {
  test.each([
    ['DCSADAMSDACDANIEL', 'DANIEL', 'ADAMS'],
    ['DCSWOODBANKSDACDACIANA', 'DACIANA', 'WOODBANKS'],
    ['DCSLINDAHLDACDAVIDDADLEE', 'DAVID', 'LINDAHL'],
    ['DCSFORDDDENDACAMANDADDFN', 'AMANDA', 'FORD'],
    ['DACLINDADCSMIRANDA', 'LINDA', 'MIRANDA'],
    ['DCSMIRANDADACLINDA', 'LINDA', 'MIRANDA'],
    ['DABNGDACJODAONC', 'JO', 'NG'],
    ['DCSNG,DAISAMPLETONDCTJO,ANN', 'JO', 'NG'],
    ['DAAJORDAN,DAISY,R', 'DAISY', 'JORDAN'],
  ])('reads the names in %s', (names, firstName, lastName) => {
    expect(readFields(`${HEADER}DAQT0001234${names}${DATES}`)).toMatchObject({
      ...DEFAULT_FIELDS,
      firstName,
      lastName,
    });
  });

  test.each([
    'DCSHADDADDDENDACJODDFNDADLEE',
    'DCSADAIRDDENDACJODDFNDAISAMPLETON',
  ])('omits the last name whose end is ambiguous in %s', names => {
    expect(readFields(`${HEADER}${names}${DATES}`)).toMatchObject({
      firstName: 'JO',
      lastName: null,
      flags: [],
    });
  });

  test('rejects the birth date when the address holds a second one', () => {
    const payload = `${HEADER}DCSNGDACJO${DATES}DAG4 DBB01011970 LANE`;
    expect(readFields(payload).dob).toBeNull();
  });

  test('takes no birth date from the middle of an address', () => {
    const payload = `${HEADER}DCSNGDACJODAG4 DBB01011970 LANEDBA06122030`;
    expect(readFields(payload).dob).toBeNull();
  });

  test('takes no birth date from a payload cut inside its first element', () => {
    expect(readFields(`${HEADER}DAG4 DBB01011970`).dob).toBeNull();
  });
});
