/** A calendar date as `YYYY-MM-DD`. String order equals chronological order. */
export type CalendarDate = string;

export type DocumentType = 'dl' | 'passport';

export type Verdict = 'pass' | 'fail' | 'review';

export type FlagCode =
  | 'UNDERAGE'
  | 'EXPIRED'
  | 'NAME_MISMATCH'
  | 'DOB_MISMATCH'
  | 'CHECKSUM_FAIL'
  | 'PARSE_ERROR';

export interface Flag {
  code: FlagCode;
  /** The reason shown to door staff. Never holds raw text or a document number. */
  detail: string;
}

export interface ScreeningPolicy {
  today: CalendarDate;
  minAge: number;
}

/** The fields that are displayed and stored. An unread field is null. */
export interface DocumentFields {
  docType: DocumentType;
  issuer: string | null;
  firstName: string | null;
  lastName: string | null;
  dob: CalendarDate | null;
  expiry: CalendarDate | null;
}

/** A parsed document, before the age and expiry rules are applied. */
export interface DocumentReading extends DocumentFields {
  /** Flags raised while reading: parse errors, check digits and mismatches. */
  flags: Flag[];
  /** True when the document encodes no day, so `expiry` is the month's last. */
  isExpiryMonthOnly?: boolean;
}

export interface LicenseReading extends DocumentReading {
  /** Only for the Deep Scan comparison; never stored. */
  middleName?: string;
  isFirstNameTruncated: boolean;
  isLastNameTruncated: boolean;
}

/** Keeps `documentNumber` apart, so that `reading` is safe to put in state. */
export interface ParsedDocument<Reading = DocumentReading> {
  reading: Reading;
  documentNumber: string | null;
}

export interface Assessment extends DocumentFields {
  ageAtScan: number | null;
  flags: Flag[];
  verdict: Verdict;
}

/** Accumulates the evidence of consecutive frames of one document. */
export interface TextCapture<Result> {
  /** Returns null while the frames so far are inconclusive. */
  addFrame(frameText: string): Result | null;
}
