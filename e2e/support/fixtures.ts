import {
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import {DEMO_USERS, SCHOOL_NAME} from '../../dev/demo/users';
import {getSettingStorageKey} from '../../dev/preview/previewSettings';
import {readRequiredVariable} from '../../dev/support/environment';
import type {TemporaryServer} from '../../dev/support/temporaryServer';
import type {UserClient} from '../../dev/support/userClient';
import {collectPageErrors} from './pageErrors';
import {serverTest, startTestServer} from './testServer';

export {expect};

interface PreviewFixtures {
  /** The test's own server. Every page of the test connects to it. */
  server: TemporaryServer;
  /** Opens a page in a separate browser context, as on another phone. */
  openDevice: (options?: BrowserContextOptions) => Promise<Page>;
  /** The uncaught errors and `console.error` messages of all pages. Any that remain fail the test. */
  pageErrors: string[];
  /** 0 unless a test sets it, because waiting for each new screen's guard slows every test. */
  touchGuardDurationMs: number;
}

interface UserFixtures {
  /** Elena Rossi, who has completed the school's set-up. */
  admin: UserClient;
  /** Priya Nair. */
  staff: UserClient;
}

export async function configurePreview(
  context: BrowserContext,
  serverUrl: string,
  touchGuardDurationMs: number,
) {
  await context.addInitScript(
    ({items, previewOrigin}) => {
      // The script also runs in frames that have no access to localStorage.
      if (window === window.top && window.origin === previewOrigin) {
        Object.assign(localStorage, items);
      }
    },
    {
      items: {
        [getSettingStorageKey('serverUrl')]: serverUrl,
        [getSettingStorageKey('touchGuardDurationMs')]: touchGuardDurationMs,
      },
      previewOrigin: readRequiredVariable('PREVIEW_URL'),
    },
  );
}

export const previewTest = serverTest.extend<PreviewFixtures>({
  touchGuardDurationMs: [0, {option: true}],

  server: async ({disposeInBackground}, provide) => {
    const server = await startTestServer(readRequiredVariable('PREVIEW_URL'));
    await provide(server);
    disposeInBackground(server);
  },

  baseURL: ({server}, provide) => provide(server.config.previewUrl),

  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  pageErrors: async ({}, provide) => {
    const errors: string[] = [];
    await provide(errors);
    expect(errors, 'unexpected errors in the page').toEqual([]);
  },

  context: async (
    {context, server, pageErrors, touchGuardDurationMs},
    provide,
  ) => {
    collectPageErrors(context, pageErrors);
    await configurePreview(context, server.url, touchGuardDurationMs);
    await provide(context);
  },

  openDevice: async (
    {browser, server, pageErrors, touchGuardDurationMs},
    provide,
  ) => {
    const contexts: BrowserContext[] = [];
    await provide(async options => {
      const context = await browser.newContext(options);
      contexts.push(context);
      collectPageErrors(context, pageErrors);
      await configurePreview(context, server.url, touchGuardDurationMs);
      return context.newPage();
    });
    await Promise.all(contexts.map(context => context.close()));
  },
});

/** Runs on an empty school. A user exists only if the test names that fixture. */
export const test = previewTest.extend<UserFixtures>({
  admin: async ({server}, provide) => {
    const admin = await server.addUser(DEMO_USERS.elena.display_name, 'admin');
    await admin.updateSettings({
      school_name: SCHOOL_NAME,
      shows_getting_started: false,
    });
    await provide(admin);
  },

  staff: async ({server}, provide) => {
    await provide(await server.addUser(DEMO_USERS.priya.display_name, 'staff'));
  },
});
