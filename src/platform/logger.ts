export interface Logger {
  /** Records a programming error or a failure of the device. */
  logError(message: string, cause: unknown): void;
  /** Records a failure that also occurs in normal use, such as an interrupted download. */
  logWarning(message: string, cause: unknown): void;
}
