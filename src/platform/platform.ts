import type {AxiosAdapter} from 'axios';
import type {ComponentType} from 'react';
import type {AttachmentPicker} from './attachments';
import type {CredentialStore, PasskeyClient} from './credentials';
import type {ConnectivityMonitor, DeviceInfo, ShareSheet} from './device';
import type {SpreadsheetPicker} from './imports';
import type {Logger} from './logger';
import type {FileStore, KeyValueStore} from './storage';
import type {DatePickerProps, PdfViewerProps, WebPageProps} from './views';

/** Everything the app needs from its host. The entry point supplies it. */
export interface AppPlatform {
  /** Origin of the Ledgerline server, without a trailing slash. */
  serverUrl: string;
  appVersion: string;
  device: DeviceInfo;
  logger: Logger;
  keyValueStore: KeyValueStore;
  fileStore: FileStore;
  credentialStore: CredentialStore;
  passkeyClient: PasskeyClient;
  attachmentPicker: AttachmentPicker;
  spreadsheetPicker: SpreadsheetPicker;
  connectivityMonitor: ConnectivityMonitor;
  shareSheet: ShareSheet;
  DatePicker: ComponentType<DatePickerProps>;
  PdfViewer: ComponentType<PdfViewerProps>;
  WebPage: ComponentType<WebPageProps>;
  /** Whether navigators detach covered screens from the view hierarchy. */
  detachInactiveScreens: boolean;
  /** The transport of the API client. Defaults to axios's own. */
  httpAdapter?: AxiosAdapter;
  openWebSocket: (url: string) => WebSocket;
}
