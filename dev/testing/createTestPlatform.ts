import type {PasskeyResult} from '../../src/platform/credentials';
import type {SpreadsheetPickResult} from '../../src/platform/imports';
import type {AppPlatform} from '../../src/platform/platform';
import type {FileLocation} from '../../src/platform/storage';
import type {MemoryServer} from '../memory-server/createMemoryServer';
import {createFakeAttachmentPicker} from './fakes/attachmentPicker';
import {createFakeConnectivityMonitor} from './fakes/connectivityMonitor';
import {createFakeCredentialStore} from './fakes/credentialStore';
import {createFakeFileStore} from './fakes/fileStore';
import {createFakeHttpAdapter} from './fakes/httpAdapter';
import {createFakeKeyValueStore} from './fakes/keyValueStore';
import {createFakeNetwork} from './fakes/network';
import {FakeDatePicker, FakePdfViewer, FakeWebPage} from './fakes/views';
import {FakeWebSocket} from './fakes/webSocket';
import {recordError} from './loggedErrors';

export type TestPlatform = ReturnType<typeof createTestPlatform>;

function createPasskeyPromptMock() {
  return jest.fn<Promise<PasskeyResult>, [options: unknown]>(() =>
    Promise.resolve({status: 'cancelled'}),
  );
}

/**
 * One phone connected to `server`. Its storage outlives the app, so starting a
 * second app or store on the same platform is a restart.
 */
export function createTestPlatform(server: MemoryServer) {
  const connectivityMonitor = createFakeConnectivityMonitor();
  const network = createFakeNetwork(server, () =>
    connectivityMonitor.isOnline(),
  );
  const fileStore = createFakeFileStore(network);
  const webSockets: FakeWebSocket[] = [];

  const platform = {
    serverUrl: 'https://ledgerline.test',
    appVersion: '1.0.0',
    device: {name: 'iPhone', timeZone: 'UTC', currency: 'USD', locale: 'en-US'},
    logger: {logError: recordError, logWarning: jest.fn()},
    keyValueStore: createFakeKeyValueStore(),
    fileStore,
    credentialStore: createFakeCredentialStore(),
    passkeyClient: {
      isSupported: jest.fn(() => true),
      createCredential: createPasskeyPromptMock(),
      getCredential: createPasskeyPromptMock(),
    },
    attachmentPicker: createFakeAttachmentPicker(fileStore),
    spreadsheetPicker: {
      pickSpreadsheet: jest.fn<Promise<SpreadsheetPickResult>, []>(() =>
        Promise.resolve({
          status: 'picked',
          name: 'Books.csv',
          uri: fileStore.writeTemporaryFile(Uint8Array.of(1)),
        }),
      ),
    },
    connectivityMonitor,
    shareSheet: {
      shareText: jest.fn<Promise<void>, [text: string]>(() =>
        Promise.resolve(),
      ),
      shareFile: jest.fn<Promise<void>, [location: FileLocation, mime: string]>(
        () => Promise.resolve(),
      ),
    },
    DatePicker: FakeDatePicker,
    PdfViewer: FakePdfViewer,
    WebPage: FakeWebPage,
    detachInactiveScreens: true,
    httpAdapter: createFakeHttpAdapter(network, fileStore),
    openWebSocket: (url: string) => {
      const webSocket = new FakeWebSocket(url);
      webSockets.push(webSocket);
      return webSocket as unknown as WebSocket;
    },
  } satisfies AppPlatform;

  return {...platform, network, webSockets};
}
