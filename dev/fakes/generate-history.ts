import type { Decision, Flag, Scan, Verdict } from '../../src/types';

interface HistoryOptions {
  scanCount: number;
  /** The time of the newest scan. */
  endTimeMs: number;
}

/** Returns an integer from 0 to `limit` - 1. */
type RandomSource = (limit: number) => number;

export const SCANS_PER_NIGHT = 600;
const SCAN_INTERVAL_MS = 30_000;
const DAY_MS = 24 * 60 * 60 * 1000;
const SEED = 20_270_109;

const FIRST_NAMES = ['ALEX', 'CASEY', 'DANA', 'JORDAN', 'MARÍA', 'NOOR', 'SAM'];
const ISSUERS = ['CA', 'FL', 'IL', 'NY', 'ON', 'TX', 'WA'];
// A last name takes one part from each list.
const LAST_NAME_PARTS = [
  ['', '', '', '', '', '', '', '', '', 'MC', "O'", 'DE '],
  ['AL', 'BRAN', 'CAR', 'DUN', 'FEL', 'GAR', 'HOL', 'KIM', 'MUÑ', 'ROS', 'WIL'],
  ['', 'A', 'BER', 'DE', 'ING', 'LI', 'MAR', 'O', 'TEN', 'VI'],
  ['EZ', 'FORD', 'LEY', 'MAN', 'NI', 'OV', 'SKI', 'SON', 'TON', 'WOOD'],
];

/** The Park-Miller generator. */
function createRandomSource(): RandomSource {
  let state = SEED;
  return limit => {
    state = (state * 48_271) % 2_147_483_647;
    return state % limit;
  };
}

function generateHex(getRandom: RandomSource, length: number): string {
  return Array.from({ length: length / 4 }, () =>
    getRandom(0x10000).toString(16).padStart(4, '0'),
  ).join('');
}

function generateScan(getRandom: RandomSource, timeMs: number): Scan {
  const pickItem = (items: string[]) => items[getRandom(items.length)];
  const year = new Date(timeMs).getFullYear();
  const age = getRandom(20) === 0 ? 18 + getRandom(3) : 21 + getRandom(30);
  const isExpired = getRandom(30) === 0;
  const isPassport = getRandom(10) === 0;
  const isDeepScan = !isPassport && getRandom(5) === 0;

  const flags: Flag[] = [];
  if (age < 21) {
    flags.push({
      code: 'UNDERAGE',
      detail: `${age} years old, turns 21 on Jan 1, ${year - age + 21}`,
    });
  }
  if (isExpired) {
    flags.push({ code: 'EXPIRED', detail: `Expired on Jan 1, ${year - 1}` });
  }
  let verdict: Verdict = flags.length > 0 ? 'fail' : 'pass';
  if (verdict === 'pass' && isDeepScan && getRandom(10) === 0) {
    flags.push({
      code: 'NAME_MISMATCH',
      detail: 'The printed name differs from the barcode',
    });
    verdict = 'review';
  }
  const decision: Decision = verdict === 'pass' ? 'admitted' : 'denied';

  return {
    // The time keeps the ids of histories with different end times distinct.
    id: [
      ...[8, 4, 4, 4].map(length => generateHex(getRandom, length)),
      timeMs.toString(16).padStart(12, '0'),
    ].join('-'),
    scannedAt: new Date(timeMs).toISOString(),
    docType: isPassport ? 'passport' : 'dl',
    mode: isDeepScan ? 'deep' : 'quick',
    issuer: isPassport ? 'UTO' : pickItem(ISSUERS),
    docNumberHash: generateHex(getRandom, 64),
    firstName: pickItem(FIRST_NAMES),
    lastName: LAST_NAME_PARTS.map(pickItem).join(''),
    dob: `${year - age}-01-01`,
    expiry: `${isExpired ? year - 1 : year + 3}-01-01`,
    ageAtScan: age,
    flags,
    verdict,
    decision: getRandom(25) === 0 ? null : decision,
  };
}

/** Returns 600 scans a night, oldest first. Equal options give equal scans. */
export function generateHistory({
  scanCount,
  endTimeMs,
}: HistoryOptions): Scan[] {
  const getRandom = createRandomSource();
  return Array.from({ length: scanCount }, (_, index) => {
    const nightsBack = Math.floor(index / SCANS_PER_NIGHT);
    const scansBack = index % SCANS_PER_NIGHT;
    return generateScan(
      getRandom,
      endTimeMs - nightsBack * DAY_MS - scansBack * SCAN_INTERVAL_MS,
    );
  }).reverse();
}
