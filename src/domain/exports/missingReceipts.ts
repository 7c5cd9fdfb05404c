/** The transactions whose receipts an archive omits, because the server lacks their files. */
export interface MissingReceipts {
  /** The server lists only the first few of `transactionCount`. */
  transactionNumbers: number[];
  transactionCount: number;
}

/** Returns null if the export is complete. */
export function parseMissingReceipts(headers: Headers): MissingReceipts | null {
  const numbers = headers.get('Missing-Receipt-Transaction-Numbers');
  if (numbers === null) {
    return null;
  }
  return {
    transactionNumbers: numbers.split(',').map(Number),
    transactionCount: Number(headers.get('Missing-Receipt-Transaction-Count')),
  };
}
