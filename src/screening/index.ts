export { formatCalendarDate } from './calendar-date';
export {
  createCardFrontCapture,
  hasComparableFields,
} from './card-front/card-front-capture';
export { readLicense } from './license/read-license';
export { normalizeName } from './normalize-name';
export { createPassportCapture } from './passport/passport-capture';
export type {
  Assessment,
  CalendarDate,
  DocumentReading,
  DocumentType,
  Flag,
  FlagCode,
  LicenseReading,
  ParsedDocument,
  TextCapture,
  Verdict,
} from './types';
export { getLatestPassingBirthDate } from './verdict/age';
export { assessDocument } from './verdict/assess-document';
export { FLAG_CODES } from './verdict/flags';
