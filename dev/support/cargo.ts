import {join, resolve} from 'node:path';
import which from 'which';
import {readVariable, resolveProjectPath} from './environment';
import {runCommand, startProcess, waitForSuccess} from './processes';
import {ScriptError} from './script';

/** Cargo reads server/.cargo/config.toml only from this working directory. */
const SERVER_DIRECTORY = resolveProjectPath('server');

export async function runCargo(
  args: string[],
  env?: NodeJS.ProcessEnv,
): Promise<void> {
  if (which.sync('cargo', {nothrow: true}) === null) {
    throw new ScriptError(
      'Cargo is not on PATH. Install Rust from https://rustup.rs, open a new terminal and run this command again.',
    );
  }
  await waitForSuccess(
    startProcess('cargo', args, {cwd: SERVER_DIRECTORY, env}),
  );
}

/** Returns the path of the server's executable. `SERVER_BINARY` replaces the build. */
export async function buildServer(
  profile: 'debug' | 'release' = 'debug',
): Promise<string> {
  const prebuiltPath = readVariable('SERVER_BINARY');
  if (prebuiltPath !== undefined) {
    return resolve(prebuiltPath);
  }
  await runCargo([
    'build',
    '--locked',
    ...(profile === 'release' ? ['--release'] : []),
  ]);
  const metadataJson = await runCommand(
    'cargo',
    ['metadata', '--no-deps', '--format-version=1'],
    {cwd: SERVER_DIRECTORY},
  );
  const metadata = JSON.parse(metadataJson) as {target_directory: string};
  return join(metadata.target_directory, profile, 'ledgerline-server');
}
