import {existsSync} from 'node:fs';
import {resolve} from 'node:path';

/** Returns the absolute form of a path that is relative to the repository root. */
export function resolveProjectPath(relativePath: string): string {
  return resolve(__dirname, '../..', relativePath);
}

const ENV_FILE_PATH = resolveProjectPath('.env');

if (existsSync(ENV_FILE_PATH)) {
  process.loadEnvFile(ENV_FILE_PATH);
}

/** Reads the environment, then `.env`. An empty variable counts as unset. */
export function readVariable(name: string): string | undefined {
  const value = process.env[name];
  return value === '' ? undefined : value;
}

export function readRequiredVariable(name: string): string {
  const value = readVariable(name);
  if (value === undefined) {
    throw new Error(`The environment variable ${name} is not set.`);
  }
  return value;
}
