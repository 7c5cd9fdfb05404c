export const MAX_IMPORT_BYTES = 10 * 1024 * 1024;

/** The server's file-transfer timeout. Every import request reads or writes a whole file. */
export const IMPORT_TIMEOUT_MS = 10 * 60_000;
