import { hasValidCheckDigit } from './check-digit';
import { createCheckedField, type CheckedField } from './checked-field';
import { applyMask, hasDoubledPair } from './field-repair';

const OPTIONAL_DATA_LENGTH = 14;
const PADDING = /<[<KLC]*$/;
// The check digit of an empty field is 0 or a filler.
const EMPTY_OPTIONAL_DATA = /^[<KLCSE]*[0O<KLC]$/;

/**
 * `text` lies between the expiry field and the composite check digit. Padding
 * adds nothing to a check digit, so it may have been read at any length.
 */
export function readOptionalData(text: string): CheckedField | null {
  if (EMPTY_OPTIONAL_DATA.test(text)) {
    const isReliable = /[<KLC]{2}/.test(text);
    return { text: '<'.repeat(OPTIONAL_DATA_LENGTH) + '0', isReliable };
  }
  const checkDigit = applyMask(text.slice(-1), '#');
  const literal = text.slice(0, -1);
  const repaired = PADDING.test(literal)
    ? literal.replace(PADDING, '').padEnd(OPTIONAL_DATA_LENGTH, '<')
    : literal;
  if (checkDigit === null || repaired.length !== OPTIONAL_DATA_LENGTH) {
    return null;
  }
  const isAligned = literal.length === OPTIONAL_DATA_LENGTH;
  if (!isAligned && hasDoubledPair(repaired.replace(PADDING, ''))) {
    return null;
  }
  const data =
    isAligned && hasValidCheckDigit(literal + checkDigit) ? literal : repaired;
  return createCheckedField(data + checkDigit, text, isAligned);
}
