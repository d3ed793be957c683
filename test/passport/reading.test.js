import {
  captureFrames,
  encodeZone,
  ICAO_DATA_LINE,
  ICAO_NAME_LINE,
} from './zones';

test('one frame of the ICAO specimen gives its reading', () => {
  expect(captureFrames([ICAO_NAME_LINE, ICAO_DATA_LINE]).reading).toEqual({
    docType: 'passport',
    issuer: 'UTO',
    firstName: 'ANNA MARIA',
    lastName: 'ERIKSSON',
    dob: '1974-08-12',
    expiry: '2012-04-15',
    flags: [],
  });
});

describe('dates', () => {
  test.each([
    ['650611', '1965-06-11'],
    ['000229', '2000-02-29'],
    ['270107', '2027-01-07'],
    ['270108', '1927-01-08'],
  ])('birth date %s is %s', (dob, expected) => {
    expect(captureFrames(encodeZone({ dob })).reading.dob).toBe(expected);
  });

  test('an expiry year is always 20YY', () => {
    const { reading } = captureFrames(encodeZone({ expiry: '991231' }));
    expect(reading.expiry).toBe('2099-12-31');
  });

  test.each([
    ['dob', '900231', 'Birth date'],
    ['dob', '85<<<<', 'Birth date'],
    ['dob', '<<0314', 'Birth date'],
    ['expiry', '331301', 'Expiry date'],
  ])(
    '%s %s with a matching check digit gives PARSE_ERROR',
    (field, value, label) => {
      expect(
        captureFrames(encodeZone({ [field]: value })).reading,
      ).toMatchObject({
        [field]: null,
        flags: [
          { code: 'PARSE_ERROR', detail: expect.stringContaining(label) },
        ],
      });
    },
  );
});

describe('issuer', () => {
  test('is the issuing state, not the nationality', () => {
    const [nameLine] = encodeZone({ country: 'GBR' });
    const [, dataLine] = encodeZone({ country: 'XXB' });
    expect(captureFrames([nameLine, dataLine]).reading.issuer).toBe('GBR');
  });

  test.each([
    ['P<KMEX', 'MEX'],
    ['PKMEX', 'MEX'],
    ['PMEX', 'MEX'],
    ['PMKOR', 'KOR'],
    ['P<KKOR', 'KOR'],
    ['P0CHN', 'CHN'],
    ['P<6BR', 'GBR'],
    ['PPPOL', 'POL'],
    ['P<D<K<', 'D'],
    ['P<DK<', 'D'],
    ['P<D«', 'D'],
  ])('header %s gives %s and the whole last name', (header, country) => {
    const [nameLine, dataLine] = encodeZone({ country });
    const { reading } = captureFrames([header + nameLine.slice(5), dataLine]);
    expect(reading).toMatchObject({ issuer: country, lastName: 'TESTWOOD' });
  });
});

describe('documentNumber', () => {
  test('has no fillers or check digit', () => {
    const zone = encodeZone({ country: 'CAN', number: 'AB123456' });
    expect(captureFrames(zone).documentNumber).toBe('AB123456');
  });

  test('may have a format that is new for its country', () => {
    const zone = encodeZone({ country: 'CAN', number: 'P123456BC' });
    expect(captureFrames(zone).documentNumber).toBe('P123456BC');
  });

  test.each([
    ['MEX', 'G35397577', '635397577'],
    ['CAN', 'SL123456', '81123456<'],
    ['FIN', 'AB123456', 'AB123456K'],
    ['CAN', 'AB123456', 'AB123456L'],
    ['FIN', 'AB123456', 'AB123456<<'],
    ['USA', 'A05218763', 'AOSZIB763'],
    ['USA', 'A85218763', 'AB85218763'],
    ['D', 'CT0YN1P57', 'CTOYNIP57'],
    ['FIN', 'FP1204567', 'FP12O4567'],
    ['FIN', '001234567', 'OO1234567'],
  ])(
    '%s number %s is the same when read as %s',
    (country, number, recognized) => {
      const [nameLine, dataLine] = encodeZone({ country, number });
      const misread = captureFrames([nameLine, recognized + dataLine.slice(9)]);
      expect(misread).toEqual(captureFrames([nameLine, dataLine]));
    },
  );
});
