import {spawn, type ChildProcess, type SpawnOptions} from 'node:child_process';
import {once} from 'node:events';
import {text} from 'node:stream/consumers';
import {setTimeout as sleep} from 'node:timers/promises';
import {resolveProjectPath} from './environment';
import {ScriptError} from './script';

const STARTUP_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 50;

const runningProcesses = new Set<ChildProcess>();

process.on('exit', () => runningProcesses.forEach(child => child.kill()));

/** Starts a process that prints to the terminal and is terminated when this one exits. */
export function startProcess(
  command: string,
  args: string[],
  options: SpawnOptions = {},
): ChildProcess {
  const child = spawn(command, args, {
    cwd: resolveProjectPath('.'),
    stdio: ['ignore', 'inherit', 'inherit'],
    ...options,
    env: {...process.env, ...options.env},
  });
  runningProcesses.add(child);
  child.on('exit', () => runningProcesses.delete(child));
  return child;
}

/** Starts an executable of an installed npm package. */
export function startPackageBinary(
  name: string,
  args: string[],
  options?: SpawnOptions,
): ChildProcess {
  return startProcess(
    resolveProjectPath(`node_modules/.bin/${name}`),
    args,
    options,
  );
}

function createExitError(child: ChildProcess): ScriptError {
  const exitStatus = String(child.signalCode ?? child.exitCode);
  return new ScriptError(
    `"${child.spawnargs.join(' ')}" exited with ${exitStatus}.`,
  );
}

export async function waitForExit(child: ChildProcess): Promise<ChildProcess> {
  if (runningProcesses.has(child)) {
    await once(child, 'exit');
  }
  return child;
}

export async function waitForSuccess(child: ChildProcess): Promise<void> {
  await waitForExit(child);
  if (child.exitCode !== 0) {
    throw createExitError(child);
  }
}

/** Rejects when any of `children` exits, whatever its exit code. */
export async function rejectOnFirstExit(
  children: ChildProcess[],
): Promise<never> {
  throw createExitError(await Promise.race(children.map(waitForExit)));
}

export async function stopProcess(
  child: ChildProcess,
  signal: NodeJS.Signals = 'SIGTERM',
): Promise<void> {
  child.kill(signal);
  await waitForExit(child);
}

/** Runs a command to completion and returns its standard output. */
export async function runCommand(
  command: string,
  args: string[],
  {input, ...options}: SpawnOptions & {input?: string} = {},
): Promise<string> {
  const child = startProcess(command, args, {
    ...options,
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  child.stdin?.end(input);
  const [output] = await Promise.all([
    child.stdout ? text(child.stdout) : '',
    waitForSuccess(child),
  ]);
  return output;
}

/** Waits until `url`, which `child` serves, returns a 2xx status. */
export async function waitUntilServing(
  child: ChildProcess,
  url: string,
): Promise<void> {
  const signal = AbortSignal.timeout(STARTUP_TIMEOUT_MS);
  while (!signal.aborted) {
    if (!runningProcesses.has(child)) {
      throw createExitError(child);
    }
    const response = await fetch(url, {method: 'HEAD', signal}).catch(
      () => null,
    );
    if (response?.ok) {
      return;
    }
    await sleep(POLL_INTERVAL_MS);
  }
  throw new ScriptError(
    `${url} did not respond within ${STARTUP_TIMEOUT_MS} ms.`,
  );
}
