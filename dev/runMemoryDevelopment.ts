import {seedDemoSchool} from './demo/seedDemoSchool';
import {TEST_LOGINS_TEXT} from './demo/users';
import {createMemoryServer} from './memory-server/createMemoryServer';
import {serveMemoryServer} from './memory-server/listen';
import {getConfiguredPort} from './support/ports';
import {rejectOnFirstExit} from './support/processes';
import {runScript} from './support/script';
import {getLocalUrl} from './support/serverProcess';
import {startVite} from './support/vite';

async function runMemoryDevelopment(): Promise<void> {
  const serverPort = await getConfiguredPort('SERVER_PORT');
  const previewPort = await getConfiguredPort('PREVIEW_PORT');

  const server = createMemoryServer();
  const {url: serverUrl} = await serveMemoryServer(server, serverPort);
  await seedDemoSchool(serverUrl, user =>
    Promise.resolve(server.addUser(user)),
  );
  const vite = await startVite('dev', previewPort, serverUrl);

  console.log(`
Ledgerline is running on the in-memory server. Press Ctrl-C to stop and discard its data.

  Preview  ${getLocalUrl(previewPort)}
  Server   ${serverUrl}

${TEST_LOGINS_TEXT}`);
  await rejectOnFirstExit([vite]);
}

runScript(runMemoryDevelopment);
