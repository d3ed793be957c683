import type { LicenseReading, ParsedDocument } from '../types';
import { readAamva } from './read-aamva';
import { readTracks } from './read-tracks';
import { decodeSpelledOutControls } from './separators';

// Several times the capacity of a PDF417 symbol.
const MAX_PAYLOAD_LENGTH = 8192;

// Shows that the scanner passed the control characters through unchanged.
const INTACT_PREAMBLE = '@\n\x1e\r';

function createUnrecognizedDocument(): ParsedDocument<LicenseReading> {
  return {
    documentNumber: null,
    reading: {
      docType: 'dl',
      issuer: null,
      firstName: null,
      lastName: null,
      isFirstNameTruncated: false,
      isLastNameTruncated: false,
      dob: null,
      expiry: null,
      flags: [{ code: 'PARSE_ERROR', detail: 'This is not a license barcode' }],
    },
  };
}

/**
 * Parses the text of a PDF417 barcode. Returns null only for a blank `payload`,
 * and never throws: an unreadable date is null, with a PARSE_ERROR flag.
 */
export function readLicense(
  payload: string,
): ParsedDocument<LicenseReading> | null {
  if (payload.trim() === '') {
    return null;
  }
  if (payload.length > MAX_PAYLOAD_LENGTH) {
    return createUnrecognizedDocument();
  }
  const text = payload.startsWith(INTACT_PREAMBLE)
    ? payload
    : decodeSpelledOutControls(payload);
  return readAamva(text) ?? readTracks(text) ?? createUnrecognizedDocument();
}
