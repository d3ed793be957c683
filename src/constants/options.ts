import type { DocumentType, ScanMode } from '../types';

export const DOCUMENT_TYPES: DocumentType[] = ['dl', 'passport'];
export const SCAN_MODES: ScanMode[] = ['quick', 'deep'];
