import {seedDemoSchool} from '../../../dev/demo/seedDemoSchool';
import {createUser} from '../../../dev/support/serverProcess';
import {previewTest, startTestServer} from '../../support/fixtures';

export {expect} from '@playwright/test';

/** Runs each scene on its own copy of the demo school, which is seeded once per worker. */
export const test = previewTest.extend({
  serverTemplate: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    async ({}, provide) => {
      const server = await startTestServer();
      try {
        await seedDemoSchool(server.url, user =>
          createUser(server.config, user),
        );
        await server.stop();
        await provide(server.config);
      } finally {
        await server.dispose();
      }
    },
    {scope: 'worker'},
  ],
});
