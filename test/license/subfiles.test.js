import {
  buildElements,
  buildSubfile,
  DEFAULT_FIELDS,
  joinSubfiles,
  readFields,
} from './payload-builder';

const DL_SUBFILE = buildSubfile('DL', buildElements());
const DL_SUBFILE_WITHOUT_DOB = buildSubfile('DL', buildElements({ DBB: null }));
const Z_SUBFILE = buildSubfile('ZO', [
  'ZOADLDBB01011970',
  'DBB01011980',
  'DCSOTHER',
  'IDDBB01011960',
]);

test('skips a Z subfile after the DL subfile', () => {
  expect(readFields(joinSubfiles(DL_SUBFILE, Z_SUBFILE))).toMatchObject(
    DEFAULT_FIELDS,
  );
});

test('skips a Z subfile before the DL subfile', () => {
  expect(readFields(joinSubfiles(Z_SUBFILE, DL_SUBFILE))).toMatchObject(
    DEFAULT_FIELDS,
  );
});

test.each([
  ['after', [DL_SUBFILE_WITHOUT_DOB, Z_SUBFILE]],
  ['before', [Z_SUBFILE, DL_SUBFILE_WITHOUT_DOB]],
  ['instead of', [Z_SUBFILE]],
])('takes no birth date from a Z subfile %s the DL subfile', (_, subfiles) => {
  expect(readFields(joinSubfiles(...subfiles)).dob).toBeNull();
});

test('takes no birth date from a binary signature that holds CR', () => {
  const signature = buildSubfile('ZO', ['ZOA\x02\xff\rDBB01011980\n\x7f']);
  expect(
    readFields(joinSubfiles(DL_SUBFILE_WITHOUT_DOB, signature)).dob,
  ).toBeNull();
});

test('reads past a Z element inside the DL subfile', () => {
  const [first, ...others] = buildElements();
  const subfile = buildSubfile('DL', [first, 'ZOAY', ...others]);
  expect(readFields(joinSubfiles(subfile))).toMatchObject(DEFAULT_FIELDS);
});

test('reads past an unknown first element', () => {
  const subfile = buildSubfile('DL', ['DZZ DBB01011970', ...buildElements()]);
  expect(readFields(joinSubfiles(subfile))).toMatchObject(DEFAULT_FIELDS);
});

test('accepts DL and ID subfiles that agree', () => {
  const idSubfile = buildSubfile('ID', buildElements());
  expect(readFields(joinSubfiles(DL_SUBFILE, idSubfile))).toMatchObject(
    DEFAULT_FIELDS,
  );
});

test('combines DL and ID subfiles around a Z subfile', () => {
  const idSubfile = buildSubfile('ID', ['DBB06121995']);
  expect(
    readFields(joinSubfiles(DL_SUBFILE_WITHOUT_DOB, Z_SUBFILE, idSubfile)),
  ).toMatchObject(DEFAULT_FIELDS);
});

test('rejects a birth date on which the DL and ID subfiles differ', () => {
  const idSubfile = buildSubfile('ID', buildElements({ DBB: '06122010' }));
  expect(readFields(joinSubfiles(DL_SUBFILE, idSubfile)).dob).toBeNull();
});

test('keeps a last name that resembles the Z subfile marker', () => {
  const subfile = buildSubfile('DL', buildElements({ DCS: 'ZOZOYA' }));
  expect(readFields(joinSubfiles(subfile, Z_SUBFILE)).lastName).toBe('ZOZOYA');
});

test('finds an unmarked DL subfile after a leading Z subfile', () => {
  const payload = joinSubfiles(buildSubfile('ZO', ['ZOAY']), DL_SUBFILE);
  expect(readFields(payload.replace('DLDAQ', 'DAQ'))).toMatchObject(
    DEFAULT_FIELDS,
  );
});
