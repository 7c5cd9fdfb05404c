import type {ChildProcess} from 'node:child_process';
import {seedDemoSchool} from './demo/seedDemoSchool';
import {DEMO_USERS, TEST_LOGINS_TEXT} from './demo/users';
import {buildServer} from './support/cargo';
import {
  createDatabaseIfMissing,
  getDevelopmentDatabaseUrl,
  runQuery,
} from './support/database';
import {readVariable, resolveProjectPath} from './support/environment';
import {getConfiguredPort} from './support/ports';
import {
  rejectOnFirstExit,
  startPackageBinary,
  waitUntilServing,
} from './support/processes';
import {runScript} from './support/script';
import {
  createUser,
  getLocalUrl,
  startServer,
  type ServerConfig,
} from './support/serverProcess';
import {printMessage, SmtpSink} from './support/smtpSink';
import {startVite} from './support/vite';

async function startMetro(port: number): Promise<ChildProcess> {
  const child = startPackageBinary('react-native', [
    'start',
    `--port=${port}`,
    '--no-interactive',
  ]);
  await waitUntilServing(child, `${getLocalUrl(port)}/status`);
  return child;
}

async function listUserEmails(databaseUrl: string): Promise<(string | null)[]> {
  const users = await runQuery<{email: string | null}>(
    databaseUrl,
    'SELECT email FROM users',
  );
  return users.map(({email}) => email);
}

async function runDevelopment(): Promise<void> {
  const serverPort = await getConfiguredPort('SERVER_PORT');
  const metroPort = await getConfiguredPort('METRO_PORT');
  const previewPort = await getConfiguredPort('PREVIEW_PORT');
  const serverUrl = getLocalUrl(serverPort);
  const previewUrl = getLocalUrl(previewPort);
  const databaseUrl = getDevelopmentDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);

  console.log('Building the server. The first build takes a few minutes.');
  const binaryPath = await buildServer();
  const smtpSink = await SmtpSink.start();
  const serverHost = readVariable('SERVER_HOST') ?? '127.0.0.1';
  const serverConfig: ServerConfig = {
    binaryPath,
    port: serverPort,
    databaseUrl,
    mediaDirectory: resolveProjectPath('.data/media'),
    smtpUrl: smtpSink.url,
    previewUrl,
    environment: {LISTEN_ADDRESS: `${serverHost}:${serverPort}`},
  };
  smtpSink.on('message', printMessage);
  const server = await startServer(serverConfig);

  if ((await listUserEmails(databaseUrl)).length === 0) {
    console.log('Creating the demo school.');
    await seedDemoSchool(serverUrl, user => createUser(serverConfig, user));
  }
  const [metro, vite] = await Promise.all([
    startMetro(metroPort),
    startVite('dev', previewPort, serverUrl),
  ]);

  console.log(`
Ledgerline is running. Mail is printed here. Press Ctrl-C to stop.

  Preview  ${previewUrl}
  Server   ${serverUrl}
  Metro    ${getLocalUrl(metroPort)}
`);
  if ((await listUserEmails(databaseUrl)).includes(DEMO_USERS.elena.email)) {
    console.log(TEST_LOGINS_TEXT);
  }
  await rejectOnFirstExit([server, metro, vite]);
}

runScript(runDevelopment);
