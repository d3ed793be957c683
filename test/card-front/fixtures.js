import { createCardFrontCapture } from '../../src/screening/card-front/card-front-capture';

export function createLicense(overrides) {
  return {
    docType: 'dl',
    issuer: 'OH',
    firstName: 'MARTA',
    lastName: 'KESTREL',
    dob: '1994-03-07',
    expiry: '2030-08-19',
    isFirstNameTruncated: false,
    isLastNameTruncated: false,
    flags: [],
    ...overrides,
  };
}

/** The text of a card front. With no overrides, it matches `createLicense()`. */
export function createFrame({
  heading = 'OHIO\nDRIVER LICENSE',
  name = '1 KESTREL\n2 MARTA JOY',
  address = '418 LINDEN AVE\nDAYTON, OH 45402',
  dates = 'DOB 03/07/1994\nISS 08/19/2024 EXP 08/19/2030',
  footer = 'SEX F EYES BRO',
} = {}) {
  return [heading, name, address, dates, footer].join('\n');
}

/** Returns the flag codes after `frames`, or null when they are inconclusive. */
export function captureFlagCodes(frames, licenseOverrides) {
  const capture = createCardFrontCapture(createLicense(licenseOverrides));
  const result = frames.map(frame => capture.addFrame(frame)).pop();
  return result && result.flags.map(flag => flag.code);
}

/** Captures three identical frames of one card. */
export function scanCard(frameOverrides, licenseOverrides) {
  const frame = createFrame(frameOverrides);
  return captureFlagCodes([frame, frame, frame], licenseOverrides);
}
