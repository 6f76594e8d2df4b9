const FAULT_MESSAGES = {
  tooLarge: 'The file exceeds the size limit',
  tooManyRows: 'The file exceeds the row limit',
  notUtf8: 'The file encoding is not UTF-8; save it as CSV UTF-8',
  spreadsheetFormat: 'The file is a spreadsheet workbook; save it as CSV UTF-8',
  empty: 'The file is empty or has no data rows',
  notBackup: 'The file is not an Upbow backup',
  damagedBackup: 'The backup is truncated or fails validation',
  newerBackup: 'The backup has a newer format version',
};

export type FileFault = keyof typeof FAULT_MESSAGES;

/** The whole file is refused. Screens translate `fault`. */
export class FileError extends Error {
  constructor(readonly fault: FileFault) {
    super(FAULT_MESSAGES[fault]);
    this.name = 'FileError';
  }
}
