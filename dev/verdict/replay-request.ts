import { createCardFrontCapture } from '../../src/screening/card-front/card-front-capture';
import { readLicense } from '../../src/screening/license/read-license';
import { createPassportCapture } from '../../src/screening/passport/passport-capture';
import type { ParsedDocument, TextCapture } from '../../src/screening/types';
import { assessDocument } from '../../src/screening/verdict/assess-document';
import type { VerdictRequest } from './parse-request';

/** The response when the app would keep scanning. */
const NO_VERDICT = {
  verdict: null,
  flags: [],
  age: null,
  dob: null,
  expiry: null,
  firstName: null,
  lastName: null,
  issuer: null,
  documentNumber: null,
};

function runCapture<Result>(
  capture: TextCapture<Result>,
  frames: string[],
): Result | null {
  for (const frame of frames) {
    const result = capture.addFrame(frame);
    if (result !== null) {
      return result;
    }
  }
  return null;
}

function readDocument(request: VerdictRequest): ParsedDocument | null {
  if ('passportFrames' in request) {
    const capture = createPassportCapture(request.today);
    return runCapture(capture, request.passportFrames);
  }
  const license = readLicense(request.barcode);
  if (license === null || request.frontFrames === null) {
    return license;
  }
  const capture = createCardFrontCapture(license.reading);
  const reading = runCapture(capture, request.frontFrames);
  return reading === null ? null : { ...license, reading };
}

/** Runs `request` through the same screening code as the app. */
export function replayRequest(request: VerdictRequest) {
  const parsedDocument = readDocument(request);
  if (parsedDocument === null) {
    return NO_VERDICT;
  }
  const assessment = assessDocument(parsedDocument.reading, request);
  return {
    verdict: assessment.verdict,
    flags: assessment.flags.map(flag => flag.code),
    age: assessment.ageAtScan,
    dob: assessment.dob,
    expiry: assessment.expiry,
    firstName: assessment.firstName,
    lastName: assessment.lastName,
    issuer: assessment.issuer,
    documentNumber: parsedDocument.documentNumber,
  };
}
