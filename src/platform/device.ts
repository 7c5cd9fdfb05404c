import type {FileLocation} from './storage';

export interface DeviceInfo {
  /** Shown in the list of signed-in devices, for example "iPhone". */
  name: string;
  /** IANA name. */
  timeZone: string;
  /** ISO 4217 code of the device's region. */
  currency: string | null;
  /** BCP 47 tag that amounts and dates are formatted in. */
  locale: string;
}

/** "Online" means that the Ledgerline server is reachable. */
export interface ConnectivityMonitor {
  /** Reports the state once it is known and after each change. Returns the unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
  /** Probes the server now; subscribers receive the result. */
  checkConnection(): Promise<void>;
}

export interface ShareSheet {
  /**
   * Resolves when the sheet closes, without an outcome: Android reports most completed shares as
   * cancelled. `location` is in the `cache` area.
   */
  shareFile(location: FileLocation, mime: string): Promise<void>;
  /** Resolves when the sheet closes, also on cancellation. */
  shareText(text: string): Promise<void>;
}
