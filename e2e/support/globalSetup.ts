import getPort from 'get-port';
import {buildServer} from '../../dev/support/cargo';
import {readVariable} from '../../dev/support/environment';
import {stopProcess} from '../../dev/support/processes';
import {getLocalUrl} from '../../dev/support/serverProcess';
import {buildPreview, startVite} from '../../dev/support/vite';

/** Builds the server and serves the preview. Workers find both through the environment. */
export default async function setUpSuite() {
  process.env.SERVER_BINARY = await buildServer();
  if (readVariable('PREVIEW_URL') !== undefined) {
    return undefined;
  }
  if (readVariable('SKIP_PREVIEW_BUILD') === undefined) {
    await buildPreview();
  }
  const port = await getPort();
  const vite = await startVite('preview', port);
  process.env.PREVIEW_URL = getLocalUrl(port);
  return () => stopProcess(vite);
}
