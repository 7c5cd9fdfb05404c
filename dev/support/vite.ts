import type {ChildProcess} from 'node:child_process';
import {
  startPackageBinary,
  waitForSuccess,
  waitUntilServing,
} from './processes';
import {getLocalUrl} from './serverProcess';

const COMMON_ARGUMENTS = [
  '--config=dev/preview/vite.config.mts',
  '--logLevel=warn',
];

export type BuildMode = 'development' | 'production';

/** Writes a build of the preview to build/preview. */
export function buildPreview(mode: BuildMode): Promise<void> {
  return waitForSuccess(
    startPackageBinary(
      'vite',
      ['build', ...COMMON_ARGUMENTS, `--mode=${mode}`],
      {env: {NODE_ENV: mode}},
    ),
  );
}

/** `dev` serves the sources and reloads on a change; `preview` serves build/preview. */
export async function startVite(
  command: 'dev' | 'preview',
  port: number,
  defaultServerUrl?: string,
): Promise<ChildProcess> {
  const child = startPackageBinary(
    'vite',
    [command, ...COMMON_ARGUMENTS, `--port=${port}`, '--strictPort'],
    {env: {VITE_SERVER_URL: defaultServerUrl}},
  );
  await waitUntilServing(child, getLocalUrl(port));
  return child;
}
