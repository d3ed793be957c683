import type { ReactNode } from 'react';
import type { DateTimePickerProps } from '../../types';

export default function DateTimePicker(props: DateTimePickerProps): ReactNode;
