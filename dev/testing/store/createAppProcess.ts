import type {AppPlatform} from '../../../src/platform/platform';
import {createAppStore} from '../../../src/store/createAppStore';
import type {TestPlatform} from '../createTestPlatform';

export type AppProcess = ReturnType<typeof createAppProcess>;

/** Starts the real store on `platform`, without any screen. */
export function createAppProcess(platform: TestPlatform) {
  let isTerminated = false;

  /** After termination, each method of `adapter` has no effect and never settles. */
  function haltOnTermination<Adapter extends object>(
    adapter: Adapter,
  ): Adapter {
    return new Proxy(adapter, {
      get: (target, name) =>
        isTerminated ? () => new Promise(() => {}) : Reflect.get(target, name),
    });
  }

  const transport = haltOnTermination({sendRequest: platform.httpAdapter});
  const processPlatform: AppPlatform = {
    ...platform,
    keyValueStore: haltOnTermination(platform.keyValueStore),
    fileStore: haltOnTermination(platform.fileStore),
    credentialStore: haltOnTermination(platform.credentialStore),
    httpAdapter: config => transport.sendRequest(config),
  };
  const {store, startApp} = createAppStore(processPlatform);
  const stop = startApp();

  return {
    store,
    /** Ends the process as the operating system does: work in progress never finishes. */
    terminate() {
      isTerminated = true;
      stop();
    },
  };
}
