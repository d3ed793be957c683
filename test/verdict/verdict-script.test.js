import { spawnSync } from 'node:child_process';
import cases from '../cases/licenses.json';
import { buildPayload } from '../license/payload-builder';

const POLICY = { today: '2027-01-07', minAge: 21 };
const LICENSE_REQUEST = { ...POLICY, barcode: buildPayload() };

/** A string in `requests` is sent as it is, and any other value as JSON. */
function runVerdictScript(requests) {
  const lines = requests.map(request =>
    typeof request === 'string' ? request : JSON.stringify(request),
  );
  const { stdout, status } = spawnSync('npm', ['run', '-s', 'verdict'], {
    input: lines.join('\n'),
    encoding: 'utf8',
  });
  const responses = stdout
    .trim()
    .split('\n')
    .map(line => JSON.parse(line));
  return { responses, status };
}

describe('license cases', () => {
  let run;

  beforeAll(() => {
    run = runVerdictScript(cases.map(each => each.input));
  });

  test.each(cases.map((each, index) => ({ ...each, index })))(
    '$id',
    ({ index, expect: expected }) => {
      expect(run.responses[index]).toMatchObject(expected);
    },
  );

  test('exit with status 0', () => {
    expect(run.status).toBe(0);
  });
});

describe('other requests', () => {
  // The specimen of ICAO Doc 9303.
  const PASSPORT_FRAME =
    'P<UTOERIKSSON<<ANNA<MARIA<<<<<<<<<<<<<<<<<<<\nL898902C36UTO7408122F1204159ZE184226B<<<<<10';
  const ALTERED_FRONT_FRAME =
    'DRIVER LICENSE\n3 DOB 06/12/1991 4b EXP 06/12/2030\n1 OSTRAVELL\n2 TOVAN\n8 12 EXAMPLE ROW';
  const EXAMPLES = [
    {
      title: 'assesses passport frames',
      request: { ...POLICY, passportFrames: Array(3).fill(PASSPORT_FRAME) },
      expected: { verdict: 'fail', flags: ['EXPIRED'], dob: '1974-08-12' },
    },
    {
      title: 'gives no verdict for inconclusive passport frames',
      request: { ...POLICY, passportFrames: [''] },
      expected: { verdict: null },
    },
    {
      title: 'compares front frames with the barcode',
      request: {
        ...LICENSE_REQUEST,
        frontFrames: Array(3).fill(ALTERED_FRONT_FRAME),
      },
      expected: { verdict: 'review', flags: ['DOB_MISMATCH'] },
    },
    {
      title: 'gives no verdict for inconclusive front frames',
      request: { ...LICENSE_REQUEST, frontFrames: [''] },
      expected: { verdict: null },
    },
    {
      title: 'does not split a request at a Unicode line separator',
      request: { ...POLICY, barcode: buildPayload({ DAG: '12 A\u2028ROW' }) },
      expected: { verdict: 'pass' },
    },
    {
      title: 'reads a request that spans several input chunks',
      request: { ...POLICY, barcode: 'É'.repeat(100000) },
      expected: { verdict: 'review', flags: ['PARSE_ERROR'] },
    },
  ];
  let run;

  beforeAll(() => {
    run = runVerdictScript(EXAMPLES.map(example => example.request));
  });

  test.each(EXAMPLES.map((example, index) => ({ ...example, index })))(
    '$title',
    ({ index, expected }) => {
      expect(run.responses[index]).toMatchObject(expected);
    },
  );
});

describe('invalid lines', () => {
  const INVALID_REQUESTS = [
    ['{"barcode": DCSOSTRAVELL', /^line is not valid JSON$/],
    ['[]', /JSON object/],
    [{ ...LICENSE_REQUEST, today: '2027-02-30' }, /today/],
    [{ ...LICENSE_REQUEST, minAge: '21' }, /minAge/],
    [POLICY, /barcode/],
    [{ ...LICENSE_REQUEST, frontFrames: 'text' }, /frontFrames/],
    [{ ...LICENSE_REQUEST, passportFrames: [] }, /cannot be combined/],
  ];
  let run;

  beforeAll(() => {
    run = runVerdictScript([
      ...INVALID_REQUESTS.map(([request]) => request),
      LICENSE_REQUEST,
    ]);
  });

  test('each get an error with their line number', () => {
    expect(run.responses.slice(0, -1)).toEqual(
      INVALID_REQUESTS.map(([, pattern], index) => ({
        error: expect.stringMatching(pattern),
        lineNumber: index + 1,
      })),
    );
  });

  test('do not stop or shift later lines', () => {
    expect(run.responses[INVALID_REQUESTS.length].verdict).toBe('pass');
  });

  test('set exit status 1', () => {
    expect(run.status).toBe(1);
  });
});
