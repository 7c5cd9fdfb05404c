import type {ChildProcess} from 'node:child_process';
import {randomBytes} from 'node:crypto';
import type {InviteUserRequest} from '../../src/types/api.generated';
import {readVariable} from './environment';
import {runCommand, startProcess, waitUntilServing} from './processes';

/** The servers of this process share the secret, so that an access token survives a restart. */
const JWT_SECRET = randomBytes(32).toString('hex');

export const SUPPORT_EMAIL = 'support@riverside.example';

export interface ServerConfig {
  binaryPath: string;
  port: number;
  databaseUrl: string;
  mediaDirectory: string;
  smtpUrl: string;
  /** The browser origin that may call the API and use passkeys. */
  previewUrl?: string;
  /** Adds or replaces variables of the server. */
  environment?: NodeJS.ProcessEnv;
}

export type NewUser = InviteUserRequest & {password: string};

/** Passkeys require a host name, not an IP address. */
export function getLocalUrl(port: number): string {
  return `http://localhost:${port}`;
}

/** Resolves when the server has applied its migrations and is healthy. */
export async function startServer(config: ServerConfig): Promise<ChildProcess> {
  const url = getLocalUrl(config.port);
  const child = startProcess(config.binaryPath, ['serve'], {
    env: {
      DATABASE_URL: config.databaseUrl,
      LISTEN_ADDRESS: `127.0.0.1:${config.port}`,
      PUBLIC_URL: url,
      JWT_SECRET,
      MEDIA_DIRECTORY: config.mediaDirectory,
      SMTP_URL: config.smtpUrl,
      MAIL_FROM: 'Ledgerline <ledgerline@riverside.example>',
      SUPPORT_EMAIL,
      CORS_ALLOWED_ORIGINS: config.previewUrl,
      PASSKEY_ALLOWED_ORIGINS: config.previewUrl,
      // A debug build on a loaded machine can exceed the default.
      REQUEST_TIMEOUT_SECONDS: '60',
      RUST_LOG: readVariable('RUST_LOG') ?? 'warn',
      ...config.environment,
    },
  });
  await waitUntilServing(child, `${url}/health`);
  return child;
}

/** Runs the server's `create-user` command. */
export async function createUser(
  {binaryPath, databaseUrl}: Pick<ServerConfig, 'binaryPath' | 'databaseUrl'>,
  {email, display_name, role, password}: NewUser,
): Promise<void> {
  await runCommand(
    binaryPath,
    ['create-user', '--email', email, '--name', display_name, '--role', role],
    {env: {DATABASE_URL: databaseUrl}, input: `${password}\n`},
  );
}
