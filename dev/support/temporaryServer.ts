import getPort from 'get-port';
import type {ChildProcess} from 'node:child_process';
import {cp, mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import type {Role} from '../../src/types/api.generated';
import {buildTestUser} from '../demo/users';
import {createTemporaryDatabase, dropDatabase} from './database';
import {stopProcess} from './processes';
import {
  createUser,
  getLocalUrl,
  startServer,
  type ServerConfig,
} from './serverProcess';
import {SmtpSink} from './smtpSink';
import {UserClient} from './userClient';

export interface TemporaryServerOptions extends Pick<
  ServerConfig,
  'binaryPath' | 'previewUrl' | 'environment'
> {
  /** A stopped server whose database and media are copied. */
  template?: ServerConfig;
}

async function releaseResources(config: ServerConfig, smtpSink: SmtpSink) {
  await smtpSink.stop();
  await dropDatabase(config.databaseUrl);
  await rm(config.mediaDirectory, {recursive: true, force: true});
}

/** The Rust server on a free port, with its own database, media directory and SMTP sink. */
export class TemporaryServer {
  private constructor(
    readonly config: ServerConfig,
    readonly smtpSink: SmtpSink,
    public process: ChildProcess,
  ) {}

  static async start({
    template,
    ...options
  }: TemporaryServerOptions): Promise<TemporaryServer> {
    const databaseUrl = await createTemporaryDatabase(template?.databaseUrl);
    const mediaDirectory = await mkdtemp(join(tmpdir(), 'ledgerline-media-'));
    if (template) {
      await cp(template.mediaDirectory, mediaDirectory, {recursive: true});
    }
    const smtpSink = await SmtpSink.start();
    const port = await getPort({host: '127.0.0.1'});
    const config = {
      ...options,
      port,
      databaseUrl,
      mediaDirectory,
      smtpUrl: smtpSink.url,
    };
    try {
      return new TemporaryServer(config, smtpSink, await startServer(config));
    } catch (error) {
      await releaseResources(config, smtpSink);
      throw error;
    }
  }

  get url(): string {
    return getLocalUrl(this.config.port);
  }

  /** Creates a user and signs them in to the API. */
  async addUser(
    displayName: string,
    role: Role = 'staff',
  ): Promise<UserClient> {
    const user = buildTestUser(displayName, role);
    await createUser(this.config, user);
    return UserClient.signIn(this.url, user);
  }

  /** Ends the process and keeps its data. */
  stop(signal?: NodeJS.Signals): Promise<void> {
    return stopProcess(this.process, signal);
  }

  /** Starts a new process on the same port and data. */
  async restart(): Promise<void> {
    await this.stop();
    this.process = await startServer(this.config);
  }

  /** Ends the process and deletes its data. */
  async dispose(): Promise<void> {
    await this.stop('SIGKILL');
    await releaseResources(this.config, this.smtpSink);
  }
}
