export { matchArea } from './area-matching';
export { COLUMN_ROLES } from './column-names';
export { DATE_ORDERS } from './date-cell';
export * from './export-sessions';
export { countNewSessions, importLog, type ImportReceipt } from './import-log';
export type * from './practice-log';
export * from './read-log';
export { readTable, type Table } from './table';
export * from './undo-import';
