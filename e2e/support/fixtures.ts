import {
  test as playwrightTest,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import {DEMO_USERS, SCHOOL_NAME} from '../../dev/demo/users';
import {getSettingStorageKey} from '../../dev/preview/previewSettings';
import {readRequiredVariable} from '../../dev/support/environment';
import type {ServerConfig} from '../../dev/support/serverProcess';
import {TemporaryServer} from '../../dev/support/temporaryServer';
import type {UserClient} from '../../dev/support/userClient';

export {expect};

interface PreviewFixtures {
  /** The test's own server. Every page of the test talks to it. */
  server: TemporaryServer;
  /** Opens a page in a separate browser context, as on another phone. */
  openDevice: (options?: BrowserContextOptions) => Promise<Page>;
  /** The pages' uncaught errors. Any that remain fail the test. */
  uncaughtErrors: Error[];
}

interface PreviewWorkerFixtures {
  /** The data that each test's server starts with. */
  serverTemplate: ServerConfig | undefined;
}

interface UserFixtures {
  /** Elena Rossi, who has completed the school's set-up. */
  admin: UserClient;
  /** Priya Nair. */
  staff: UserClient;
}

export function startTestServer(
  template?: ServerConfig,
): Promise<TemporaryServer> {
  return TemporaryServer.start({
    binaryPath: readRequiredVariable('SERVER_BINARY'),
    previewUrl: readRequiredVariable('PREVIEW_URL'),
    template,
  });
}

export const previewTest = playwrightTest.extend<
  PreviewFixtures,
  PreviewWorkerFixtures
>({
  serverTemplate: [undefined, {scope: 'worker'}],

  server: async ({serverTemplate}, provide) => {
    const server = await startTestServer(serverTemplate);
    await provide(server);
    await server.dispose();
  },

  baseURL: ({server}, provide) => provide(server.config.previewUrl),

  storageState: ({server}, provide) =>
    provide({
      cookies: [],
      origins: [
        {
          origin: readRequiredVariable('PREVIEW_URL'),
          localStorage: [
            {name: getSettingStorageKey('serverUrl'), value: server.url},
          ],
        },
      ],
    }),

  uncaughtErrors: [
    async ({context}, provide) => {
      const errors: Error[] = [];
      context.on('weberror', webError => errors.push(webError.error()));
      await provide(errors);
      expect(errors, 'uncaught errors in the page').toEqual([]);
    },
    {auto: true},
  ],

  openDevice: async ({browser, uncaughtErrors}, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async options => {
      const context = await browser.newContext(options);
      contexts.push(context);
      context.on('weberror', webError => uncaughtErrors.push(webError.error()));
      return context.newPage();
    });
    await Promise.all(contexts.map(context => context.close()));
  },
});

/** Runs on an empty school. A user exists only if the test names that fixture. */
export const test = previewTest.extend<UserFixtures>({
  admin: async ({server}, provide) => {
    const admin = await server.addUser(DEMO_USERS.elena.display_name, 'admin');
    await admin.updateSettings({school_name: SCHOOL_NAME});
    await provide(admin);
  },

  staff: async ({server}, provide) => {
    await provide(await server.addUser(DEMO_USERS.priya.display_name, 'staff'));
  },
});
