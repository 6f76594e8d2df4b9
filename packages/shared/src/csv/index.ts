export { matchArea } from './area-matching';
export { COLUMN_ROLES, type ColumnRole } from './column-names';
export type { DateOrder } from './date-cell';
export type { DurationUnit } from './duration-cell';
export * from './export-sessions';
export * from './import-log';
export type * from './practice-log';
export * from './read-log';
export { readTable, type Table } from './table';
