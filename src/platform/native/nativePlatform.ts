import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {Platform} from 'react-native';
import {version} from '../../../package.json';
import type {AppPlatform} from '../platform';
import {attachmentPicker} from './attachments/attachmentPicker';
import {createCredentialStore} from './credentials/credentialStore';
import {passkeyClient} from './credentials/passkeyClient';
import {createConnectivityMonitor} from './device/connectivityMonitor';
import {getDeviceInfo} from './device/deviceInfo';
import {shareSheet} from './device/shareSheet';
import {spreadsheetPicker} from './imports/spreadsheetPicker';
import {logger} from './logger';
import {fileStore} from './storage/fileStore';
import {AndroidDatePicker} from './views/AndroidDatePicker';
import {IosDatePicker} from './views/IosDatePicker';
import {PdfViewer} from './views/PdfViewer';
import {WebPage} from './views/WebPage';

/** `LEDGERLINE_SERVER_URL`, inlined by babel.config.js. Only a debug build may omit it. */
declare const __SERVER_URL__: string | null;

export function createNativePlatform(): AppPlatform {
  const isAndroid = Platform.OS === 'android';
  // The Android emulator reaches the development machine's loopback at 10.0.2.2.
  const developmentHost = isAndroid ? '10.0.2.2' : 'localhost';
  const serverUrl = __SERVER_URL__ ?? `http://${developmentHost}:8080`;
  const keyValueStore = createAsyncStorage('ledgerline');

  return {
    serverUrl,
    appVersion: version,
    device: getDeviceInfo(),
    logger,
    keyValueStore,
    fileStore,
    credentialStore: createCredentialStore(keyValueStore),
    passkeyClient,
    attachmentPicker,
    spreadsheetPicker,
    connectivityMonitor: createConnectivityMonitor(serverUrl),
    shareSheet,
    DatePicker: isAndroid ? AndroidDatePicker : IosDatePicker,
    PdfViewer,
    WebPage,
    detachInactiveScreens: true,
    openWebSocket: url => new WebSocket(url),
  };
}
