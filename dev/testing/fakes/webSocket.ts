import type {LiveMessage} from '../../../src/types/api.generated';

/** The part of `WebSocket` that the app uses. It stays connecting until a test acts as the server. */
export class FakeWebSocket {
  onopen: (() => void) | null = null;
  onmessage: ((event: {data: string}) => void) | null = null;
  onclose: ((event: {code: number}) => void) | null = null;
  readonly sentFrames: string[] = [];
  isClosed = false;
  private isConnecting = true;

  constructor(readonly url: string) {}

  send(frame: string) {
    this.sentFrames.push(frame);
  }

  /** As on Android, this has no effect while the socket is connecting. */
  close() {
    if (!this.isConnecting) {
      this.closeFromServer(1000);
    }
  }

  closeFromServer(code: number) {
    if (!this.isClosed) {
      this.isClosed = true;
      this.onclose?.({code});
    }
  }

  acceptConnection() {
    this.isConnecting = false;
    this.onopen?.();
  }

  deliverMessage(message: LiveMessage) {
    this.onmessage?.({data: JSON.stringify(message)});
  }
}
