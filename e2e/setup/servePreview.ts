import type {FullConfig} from '@playwright/test';
import getPort from 'get-port';
import {readVariable} from '../../dev/support/environment';
import {stopProcess} from '../../dev/support/processes';
import {getLocalUrl} from '../../dev/support/serverProcess';
import {buildPreview, startVite, type BuildMode} from '../../dev/support/vite';

/** A global setup that builds the preview in `metadata.buildMode` and serves it at `PREVIEW_URL`. */
export default async function servePreview({metadata}: FullConfig) {
  if (readVariable('PREVIEW_URL') !== undefined) {
    return undefined;
  }
  if (readVariable('SKIP_PREVIEW_BUILD') === undefined) {
    await buildPreview(metadata.buildMode as BuildMode);
  }
  const port = await getPort();
  const vite = await startVite('preview', port);
  process.env.PREVIEW_URL = getLocalUrl(port);
  return () => stopProcess(vite);
}
