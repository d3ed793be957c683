import { addScan, deleteScan } from '../../src/redux/reducers/scansReducer';
import {
  createScan,
  createUsedDevices,
  DAY_MS,
  getTimeAgo,
  HOUR_MS,
  launchStore,
} from './store-harness';

const UNDERAGE = { code: 'UNDERAGE', detail: '' };
const EXPIRED = { code: 'EXPIRED', detail: '' };

const SCANS = [
  createScan('munoz', 0, {
    lastName: 'MUÑOZ',
    docType: 'dl',
    decision: 'admitted',
  }),
  createScan('obrien', HOUR_MS, {
    lastName: "O'BRIEN",
    docType: 'dl',
    verdict: 'fail',
    flags: [UNDERAGE, EXPIRED],
    decision: 'denied',
  }),
  createScan('cruz', DAY_MS, {
    lastName: 'DE LA CRUZ',
    docType: 'passport',
    verdict: 'fail',
    flags: [EXPIRED],
  }),
  createScan('unnamed', 2 * DAY_MS, {
    lastName: null,
    docType: 'dl',
    verdict: 'review',
  }),
];

async function launchWithScans() {
  return launchStore(await createUsedDevices(...SCANS.map(addScan)));
}

test.each([
  [{}, ['munoz', 'obrien', 'cruz', 'unnamed']],
  [{ verdict: 'fail' }, ['obrien', 'cruz']],
  [{ flagCode: 'UNDERAGE' }, ['obrien']],
  [{ flagCode: 'EXPIRED' }, ['obrien', 'cruz']],
  [{ docType: 'passport' }, ['cruz']],
  [{ decision: 'admitted' }, ['munoz']],
  [{ decision: 'none' }, ['cruz', 'unnamed']],
  [{ from: getTimeAgo(HOUR_MS) }, ['munoz', 'obrien']],
  [{ to: getTimeAgo(HOUR_MS) }, ['cruz', 'unnamed']],
  [{ from: getTimeAgo(0), to: getTimeAgo(DAY_MS) }, []],
  [{ verdict: 'fail', decision: 'none', lastNameQuery: 'r' }, ['cruz']],
])('the filter %j matches %j', async (filter, expectedIds) => {
  const app = await launchWithScans();

  expect(app.getScanIds(filter)).toEqual(expectedIds);
});

test.each([
  ['munoz', ['munoz']],
  ['Crúz', ['cruz']],
  ['  o’ brien ', ['obrien']],
  ['dela-cruz', ['cruz']],
  ['m.*z', []],
  ['null', []],
  ['  ', ['munoz', 'obrien', 'cruz', 'unnamed']],
])('the query %j matches %j', async (lastNameQuery, expectedIds) => {
  const app = await launchWithScans();

  expect(app.getScanIds({ lastNameQuery })).toEqual(expectedIds);
});

test('a repeated search reflects a deletion', async () => {
  const app = await launchWithScans();
  app.getScanIds({ lastNameQuery: 'munoz' });
  app.dispatch(deleteScan(SCANS[0]));

  expect(app.getScanIds({ lastNameQuery: 'munoz' })).toEqual([]);
});
