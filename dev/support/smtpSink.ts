import {EventEmitter, once} from 'node:events';
import type {AddressInfo} from 'node:net';
import type {Readable} from 'node:stream';
import {buffer} from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import {SMTPServer, type SMTPServerEnvelope} from 'smtp-server';

const DEFAULT_TIMEOUT_MS = 30_000;

export interface MailMessage {
  recipients: string[];
  replyTo: string | undefined;
  subject: string;
  text: string;
}

/** An SMTP server on loopback that delivers nothing. It rejects an `.invalid` domain with 550. */
export class SmtpSink extends EventEmitter<{message: [MailMessage]}> {
  /** The messages that `waitForMessage` has not returned yet, oldest first. */
  readonly unreadMessages: MailMessage[] = [];

  private readonly server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onRcptTo: ({address}, _session, callback) => {
      callback(address.endsWith('.invalid') ? new Error('No such user') : null);
    },
    onData: (stream, {envelope}, callback) => {
      this.receiveMessage(stream, envelope).then(() => callback(), callback);
    },
  });

  /** Port 0 selects a free port. */
  static async start(port = 0): Promise<SmtpSink> {
    const sink = new SmtpSink();
    // Without a listener, a client that resets its connection would end this process.
    sink.server.on('error', error =>
      console.warn(`SMTP sink: ${error.message}`),
    );
    await once(sink.server.listen(port, '127.0.0.1'), 'listening');
    return sink;
  }

  get url(): string {
    const {port} = this.server.server.address() as AddressInfo;
    return `smtp://127.0.0.1:${port}`;
  }

  /** Returns the oldest unread message to `recipient`, waiting for one if necessary. */
  async waitForMessage(
    recipient: string,
    timeoutMs = DEFAULT_TIMEOUT_MS,
  ): Promise<MailMessage> {
    const signal = AbortSignal.timeout(timeoutMs);
    while (!signal.aborted) {
      const message = this.unreadMessages.find(({recipients}) =>
        recipients.includes(recipient),
      );
      if (message) {
        this.unreadMessages.splice(this.unreadMessages.indexOf(message), 1);
        return message;
      }
      await once(this, 'message', {signal}).catch(() => null);
    }
    throw new Error(
      `No message to ${recipient} arrived within ${timeoutMs} ms.`,
    );
  }

  stop(): Promise<void> {
    return new Promise(resolve => this.server.close(resolve));
  }

  private async receiveMessage(stream: Readable, envelope: SMTPServerEnvelope) {
    const email = await PostalMime.parse(await buffer(stream));
    const message = {
      recipients: envelope.rcptTo.map(({address}) => address),
      replyTo: email.replyTo?.[0]?.address,
      subject: email.subject ?? '',
      text: email.text ?? '',
    };
    this.unreadMessages.push(message);
    this.emit('message', message);
  }
}

export function printMessage({recipients, subject, text}: MailMessage): void {
  console.log(
    `\n--- Mail to ${recipients.join(', ')}: ${subject}\n${text.trim()}\n---\n`,
  );
}

/** Returns the 8-digit code of an invitation or a password reset. */
export function extractCode({subject, text}: MailMessage): string {
  const match = /\b\d{8}\b/.exec(text);
  if (match === null) {
    throw new Error(`The message "${subject}" contains no 8-digit code.`);
  }
  return match[0];
}
