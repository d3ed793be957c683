import type { Flag, FlagCode, Verdict } from '../types';

/** In display order. */
export const FLAG_CODES: FlagCode[] = [
  'UNDERAGE',
  'EXPIRED',
  'NAME_MISMATCH',
  'DOB_MISMATCH',
  'CHECKSUM_FAIL',
  'PARSE_ERROR',
];
const FAILING_CODES: FlagCode[] = ['UNDERAGE', 'EXPIRED', 'CHECKSUM_FAIL'];

/** Returns one flag per code, in display order, with one line per distinct detail. */
export function mergeFlags(flags: Flag[]): Flag[] {
  if (flags.length <= 1) {
    return flags;
  }
  const raisedCodes = flags.map(flag => flag.code);
  return FLAG_CODES.filter(code => raisedCodes.includes(code)).map(code => {
    const details = flags
      .filter(flag => flag.code === code)
      .map(flag => flag.detail);
    return { code, detail: [...new Set(details)].join('\n') };
  });
}

/** `flags` holds at most one flag per code. */
export function decideVerdict(flags: Flag[]): Verdict {
  if (flags.length === 0) {
    return 'pass';
  }
  // Any two codes include a failing code, or a mismatch with another flag.
  const isFailing = flags.length > 1 || FAILING_CODES.includes(flags[0].code);
  return isFailing ? 'fail' : 'review';
}
