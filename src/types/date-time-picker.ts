import type { Appearance } from './records';

/** The platform's picker. It opens when mounted and calls one callback once. */
export interface DateTimePickerProps {
  mode: 'date' | 'datetime';
  value: Date;
  maximumDate?: Date;
  appearance: Appearance;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm(value: Date): void;
  onCancel(): void;
}
