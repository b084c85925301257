export type StatementErrorCode =
  | 'emptyFile'
  | 'fileTooLarge'
  | 'tooManyRows'
  | 'pdfFile'
  | 'unsupportedFormat'
  | 'passwordProtected'
  | 'corruptWorkbook'
  | 'workbookTooLarge'
  | 'datesWithoutYear'
  | 'noTransactions';

/** A file that cannot be imported. The app translates `code`; `message` is for logs and the command line. */
export class StatementError extends Error {
  constructor(
    readonly code: StatementErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.name = 'StatementError';
  }
}
