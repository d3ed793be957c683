import { hasValidCheckDigit } from './check-digit';

export interface CheckedField {
  /** The repaired characters, followed by their check digit. */
  text: string;
  /** False if a repair or the alignment could be the cause of a mismatch. */
  isReliable: boolean;
}

/** O for 0 is the only repair that can support a flag, unless O for 9 would match. */
function isRepairCertain(text: string, recognizedText: string): boolean {
  const withNine = recognizedText.replace('O', '9').replace(/O/g, '0');
  return (
    text === recognizedText.replace(/O/g, '0') && !hasValidCheckDigit(withNine)
  );
}

export function createCheckedField(
  text: string,
  recognizedText: string,
  isAligned: boolean,
): CheckedField {
  const isCertain =
    text === recognizedText || isRepairCertain(text, recognizedText);
  return { text, isReliable: isAligned && isCertain };
}

export function isFieldValid(field: CheckedField | null): boolean {
  return field !== null && hasValidCheckDigit(field.text);
}
