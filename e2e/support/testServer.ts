import {test} from '@playwright/test';
import {buildServer} from '../../dev/support/cargo';
import {readRequiredVariable} from '../../dev/support/environment';
import type {ServerConfig} from '../../dev/support/serverProcess';
import {TemporaryServer} from '../../dev/support/temporaryServer';

/** Test data need not survive a crash of PostgreSQL, so commits do not wait for the disk. */
const SERVER_ENVIRONMENT = {PGOPTIONS: '-c synchronous_commit=off'};

type DisposableServer = Pick<TemporaryServer, 'dispose'>;

/**
 * Migrates and seeds the database that `startTestServer` copies, and returns
 * its teardown. Call it in a global setup: workers inherit the environment.
 */
export async function createServerTemplate(
  seedServer?: (server: TemporaryServer) => Promise<unknown>,
): Promise<() => Promise<void>> {
  const server = await TemporaryServer.start({
    binaryPath: await buildServer(),
    environment: SERVER_ENVIRONMENT,
  });
  try {
    await seedServer?.(server);
    await server.stop();
  } catch (error) {
    await server.dispose();
    throw error;
  }
  process.env.SERVER_TEMPLATE = JSON.stringify(server.config);
  return () => server.dispose();
}

export function startTestServer(previewUrl?: string): Promise<TemporaryServer> {
  const template = JSON.parse(
    readRequiredVariable('SERVER_TEMPLATE'),
  ) as ServerConfig;
  const {binaryPath, environment} = template;
  return TemporaryServer.start({binaryPath, environment, previewUrl, template});
}

export const serverTest = test.extend<
  object,
  {disposeInBackground: (server: DisposableServer) => void}
>({
  // DROP DATABASE waits for a checkpoint, which would delay the next test by seconds.
  disposeInBackground: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    async ({}, provide) => {
      const disposals: Promise<void>[] = [];
      await provide(server => disposals.push(server.dispose()));
      await Promise.all(disposals);
    },
    {scope: 'worker'},
  ],
});
