import {version} from '../../../package.json';
import {logger} from '../../../src/platform/native/logger';
import type {AppPlatform} from '../../../src/platform/platform';
import {readPreviewSetting} from '../previewSettings';
import {attachmentPicker} from './attachmentPicker';
import {createConnectivityMonitor} from './connectivityMonitor';
import {credentialStore} from './credentialStore';
import {DatePicker} from './DatePicker';
import {PdfViewer, WebPage} from './documentViews';
import {fileStore} from './fileStore';
import {keyValueStore} from './keyValueStore';
import {passkeyClient} from './passkeyClient';
import {shareSheet} from './shareSheet';
import {spreadsheetPicker} from './spreadsheetPicker';

export function createBrowserPlatform(): AppPlatform {
  // Each test points the same build at its own server.
  const serverUrl =
    readPreviewSetting('serverUrl') ?? String(import.meta.env.VITE_SERVER_URL);
  return {
    serverUrl,
    appVersion: version,
    device: {
      name: 'Browser preview',
      timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
      currency: null,
      locale: navigator.language,
    },
    logger,
    keyValueStore,
    fileStore,
    credentialStore,
    passkeyClient,
    attachmentPicker,
    spreadsheetPicker,
    connectivityMonitor: createConnectivityMonitor(serverUrl),
    shareSheet,
    DatePicker,
    PdfViewer,
    WebPage,
    // A detached screen has `display: none`, and its FlashList then mounts every row.
    detachInactiveScreens: false,
    openWebSocket: url => new WebSocket(url),
  };
}
