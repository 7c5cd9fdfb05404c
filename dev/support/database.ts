import {randomBytes} from 'node:crypto';
import {existsSync} from 'node:fs';
import {userInfo} from 'node:os';
import {
  Client,
  DatabaseError,
  defaults,
  escapeIdentifier,
  type QueryResultRow,
} from 'pg';
import {readVariable} from './environment';
import {ScriptError} from './script';

const DEFAULT_DATABASE_URL = 'postgres://localhost/ledgerline_dev';
const EXAMPLE_DATABASE_URL =
  'postgres://user:password@localhost:5432/ledgerline_dev';
const DEBIAN_SOCKET_DIRECTORY = '/var/run/postgresql';
const INSUFFICIENT_PRIVILEGE_SQLSTATE = '42501';

const USER_NAME = userInfo().username;

// pg takes its default role from $USER, which containers leave unset.
defaults.user = USER_NAME;

const CONNECTION_HELP = `Ledgerline needs a running PostgreSQL server and a role that can create databases.
  macOS:   brew install postgresql@17 && brew services start postgresql@17
  Debian:  sudo apt install postgresql && sudo -u postgres createuser --createdb ${USER_NAME}
For another server or role, set DATABASE_URL in .env:
  DATABASE_URL=${EXAMPLE_DATABASE_URL}`;

export function getDevelopmentDatabaseUrl(): string {
  const configuredUrl = readVariable('DATABASE_URL');
  if (configuredUrl === undefined) {
    // Debian requires a password over TCP, but not over its Unix socket.
    return existsSync(`${DEBIAN_SOCKET_DIRECTORY}/.s.PGSQL.5432`)
      ? `${DEFAULT_DATABASE_URL}?host=${DEBIAN_SOCKET_DIRECTORY}`
      : DEFAULT_DATABASE_URL;
  }
  if (
    !URL.canParse(configuredUrl) ||
    !/^postgres(ql)?:\/\/[^/]*\/[^?]/.test(configuredUrl)
  ) {
    throw new ScriptError(
      `DATABASE_URL must have the form ${EXAMPLE_DATABASE_URL}`,
    );
  }
  return configuredUrl;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}

async function connectToDatabase(databaseUrl: string): Promise<Client> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 30_000,
  });
  try {
    await client.connect();
    return client;
  } catch (error) {
    // A connection that is refused on both IPv4 and IPv6 has a code but no message.
    const {message, code} = error as NodeJS.ErrnoException;
    throw new ScriptError(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port}: ${message || String(code)}\n\n${CONNECTION_HELP}`,
    );
  }
}

export async function runQuery<Row extends QueryResultRow>(
  databaseUrl: string,
  sql: string,
  parameters: unknown[] = [],
): Promise<Row[]> {
  const client = await connectToDatabase(databaseUrl);
  try {
    return (await client.query<Row>(sql, parameters)).rows;
  } catch (error) {
    if (
      error instanceof DatabaseError &&
      error.code === INSUFFICIENT_PRIVILEGE_SQLSTATE
    ) {
      throw new ScriptError(
        `PostgreSQL: ${error.message}\n\n${CONNECTION_HELP}`,
      );
    }
    throw error;
  } finally {
    await client.end();
  }
}

/** Runs `sql` in the `postgres` database of the server that hosts `databaseUrl`. */
function runMaintenanceQuery(
  databaseUrl: string,
  sql: string,
  parameters?: unknown[],
) {
  return runQuery(
    replaceDatabaseName(databaseUrl, 'postgres'),
    sql,
    parameters,
  );
}

async function createDatabase(databaseUrl: string, templateName = 'template0') {
  const name = escapeIdentifier(getDatabaseName(databaseUrl));
  await runMaintenanceQuery(
    databaseUrl,
    `CREATE DATABASE ${name} TEMPLATE ${escapeIdentifier(templateName)} ENCODING 'UTF8'`,
  );
}

export async function createDatabaseIfMissing(
  databaseUrl: string,
): Promise<void> {
  const rows = await runMaintenanceQuery(
    databaseUrl,
    'SELECT 1 FROM pg_database WHERE datname = $1',
    [getDatabaseName(databaseUrl)],
  );
  if (rows.length === 0) {
    await createDatabase(databaseUrl);
  }
}

/**
 * Creates a database beside the development one and returns its URL. It is
 * empty, or a copy of `templateUrl`, which must have no open connection.
 */
export async function createTemporaryDatabase(
  templateUrl?: string,
): Promise<string> {
  const name = `ledgerline_test_${randomBytes(6).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(getDevelopmentDatabaseUrl(), name);
  await createDatabase(
    databaseUrl,
    templateUrl && getDatabaseName(templateUrl),
  );
  return databaseUrl;
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = escapeIdentifier(getDatabaseName(databaseUrl));
  await runMaintenanceQuery(databaseUrl, `DROP DATABASE ${name} WITH (FORCE)`);
}
