import type {AppPlatform} from '../../platform/platform';
import {reportError} from '../errorReporting';

/** The migration at index `n` converts version `n + 1` to version `n + 2`. */
export type Migration = (value: unknown) => unknown;

interface StoredValue<Value> {
  /** Resolves with null if the value is missing or unreadable. */
  read(): Promise<Value | null>;
  write(value: Value): Promise<void>;
  remove(): Promise<void>;
}

export function serializeVersioned(
  value: unknown,
  migrations: Migration[],
): string {
  return JSON.stringify({version: migrations.length + 1, value});
}

/** Throws if `text` is corrupt or was written by a later release. */
export function parseVersioned(text: string, migrations: Migration[]): unknown {
  const {version, value} = JSON.parse(text) as {
    version?: unknown;
    value?: unknown;
  };
  const currentVersion = migrations.length + 1;
  if (typeof version !== 'number' || version < 1 || version > currentVersion) {
    throw new Error(
      `Stored version ${String(version)} is outside 1 to ${currentVersion}`,
    );
  }
  return migrations
    .slice(version - 1)
    .reduce((result, migrate) => migrate(result), value);
}

/** For values that the app can start without. The outbox has stricter rules. */
export function createStoredValue<Value>(
  {keyValueStore, logger}: AppPlatform,
  key: string,
  migrations: Migration[] = [],
): StoredValue<Value> {
  return {
    async read() {
      try {
        const text = await keyValueStore.getItem(key);
        return text === null
          ? null
          : (parseVersioned(text, migrations) as Value);
      } catch (error) {
        reportError(logger, `Reading ${key}`, error);
        return null;
      }
    },
    write: value =>
      keyValueStore.setItem(key, serializeVersioned(value, migrations)),
    remove: () => keyValueStore.removeItem(key),
  };
}
