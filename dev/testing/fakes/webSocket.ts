import type {LiveMessage} from '../../../src/types/api.generated';

/** The part of `WebSocket` that the app uses. It stays connecting until a test acts as the server. */
export class FakeWebSocket {
  onopen: (() => void) | null = null;
  onmessage: ((event: {data: string}) => void) | null = null;
  onclose: ((event: {code: number}) => void) | null = null;
  readonly sentFrames: string[] = [];
  isClosed = false;

  constructor(readonly url: string) {}

  send(frame: string) {
    this.sentFrames.push(frame);
  }

  close(code = 1000) {
    if (!this.isClosed) {
      this.isClosed = true;
      this.onclose?.({code});
    }
  }

  acceptConnection() {
    this.onopen?.();
  }

  deliverMessage(message: LiveMessage) {
    this.onmessage?.({data: JSON.stringify(message)});
  }
}
