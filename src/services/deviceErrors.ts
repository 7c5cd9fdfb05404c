import {DeviceError} from '../domain/failure';
import type {AppPlatform} from '../platform/platform';

type AsyncMethod = (...parameters: never[]) => Promise<unknown>;

function wrapAdapter<Adapter extends Record<keyof Adapter, AsyncMethod>>(
  adapter: Adapter,
): Adapter {
  return new Proxy(adapter, {
    get:
      (target, name) =>
      async (...parameters: never[]) => {
        try {
          return await target[name as keyof Adapter](...parameters);
        } catch (cause) {
          // A `TypeError` is a programming error, inside an adapter too.
          throw cause instanceof TypeError
            ? cause
            : new DeviceError(`${String(name)} failed: ${String(cause)}`);
        }
      },
  });
}

/** Makes the storage, keychain, spreadsheet and share adapters of `platform` reject with a `DeviceError`. */
export function wrapDeviceAdapters(platform: AppPlatform): AppPlatform {
  return {
    ...platform,
    keyValueStore: wrapAdapter(platform.keyValueStore),
    fileStore: wrapAdapter(platform.fileStore),
    credentialStore: wrapAdapter(platform.credentialStore),
    spreadsheetPicker: wrapAdapter(platform.spreadsheetPicker),
    shareSheet: wrapAdapter(platform.shareSheet),
  };
}
