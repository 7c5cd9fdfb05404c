export type SpreadsheetPickResult =
  /** `uri` is a temporary file, which the caller imports. */
  | {status: 'picked'; name: string; uri: string}
  | {status: 'too_large'}
  | {status: 'cancelled'};

export interface SpreadsheetPicker {
  /**
   * Offers files of every type, because the server identifies a file by its content. A file that
   * is known to exceed `maxBytes` is not copied.
   */
  pickSpreadsheet(maxBytes: number): Promise<SpreadsheetPickResult>;
}
