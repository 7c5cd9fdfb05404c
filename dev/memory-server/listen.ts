import {getRequestListener} from '@hono/node-server';
import {Hono, type HonoRequest} from 'hono';
import {cors} from 'hono/cors';
import {once} from 'node:events';
import {createServer} from 'node:http';
import type {AddressInfo} from 'node:net';
import type {MemoryServer} from './createMemoryServer';
import type {ApiRequest} from './http';

export interface ListeningMemoryServer {
  url: string;
  close(): Promise<void>;
}

async function readBody(
  request: HonoRequest,
): Promise<Pick<ApiRequest, 'json' | 'file'>> {
  if (!request.header('content-type')?.startsWith('multipart/form-data')) {
    return {json: await request.text()};
  }
  const {file} = await request.parseBody();
  return file instanceof File
    ? {file: new Uint8Array(await file.arrayBuffer())}
    : {};
}

/** Serves `server` on loopback, to any origin. Port 0 selects a free port. */
export async function serveMemoryServer(
  server: MemoryServer,
  port = 0,
): Promise<ListeningMemoryServer> {
  const app = new Hono().use(cors()).all('*', async ({req: request}) => {
    const {status, headers, body} = server.handleRequest({
      method: request.method,
      path: request.path,
      query: request.query(),
      authorization: request.header('authorization'),
      idempotencyKey: request.header('idempotency-key'),
      ...(await readBody(request)),
    });
    return new Response(body, {status, headers});
  });
  const handleHttpRequest = getRequestListener(app.fetch, {
    overrideGlobalObjects: false,
  });
  const httpServer = createServer(
    (request, response) => void handleHttpRequest(request, response),
  );
  await once(httpServer.listen(port, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`,
    async close() {
      httpServer.close().closeAllConnections();
      await once(httpServer, 'close');
    },
  };
}
