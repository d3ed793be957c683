export type { CalendarDate, DocumentType, Flag, Verdict } from '../screening';
export type * from './date-time-picker';
export type * from './navigation';
export type * from './records';
export type * from './scan-filter';
export type * from './viewfinder';
