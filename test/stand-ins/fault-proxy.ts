import { once } from 'node:events';
import {
  createServer,
  request as sendHttpRequest,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http';
import { connect, type AddressInfo } from 'node:net';
import { pipeline, type Duplex } from 'node:stream';
import { buffer } from 'node:stream/consumers';

/**
 * `drop_response` lets the server commit first. A function runs between the
 * server's response and its delivery, which it delays until it resolves.
 */
type Fault =
  | 'drop_request'
  | 'drop_response'
  | 'captive_portal'
  | (() => Promise<unknown>);

/** The path of a fault that applies to every request and socket. */
export const ANY_PATH = '*';

/** The network between one test phone and the server at `serverUrl`. */
export async function startFaultProxy(serverUrl: string) {
  const { hostname, port } = new URL(serverUrl);
  const faults = new Map<string, { fault: Fault; remainingCount: number }>();
  const forwardedRequests: { path: string; body: Buffer }[] = [];
  const openSockets = new Set<Duplex>();

  function takeFault(path: string): Fault | undefined {
    const entry = [faults.get(ANY_PATH), faults.get(path)].find(
      candidate => candidate?.remainingCount,
    );
    if (entry) {
      entry.remainingCount -= 1;
    }
    return entry?.fault;
  }

  async function forwardRequest(
    request: IncomingMessage,
    response: ServerResponse,
  ): Promise<void> {
    const url = new URL(request.url ?? '', serverUrl);
    const fault = takeFault(url.pathname);
    const body = await buffer(request);
    if (fault === 'captive_portal') {
      response.writeHead(200, { 'content-type': 'application/json' }).end('{}');
      return;
    }
    if (fault === 'drop_request') {
      response.destroy();
      return;
    }

    forwardedRequests.push({ path: url.pathname, body });
    const serverRequest = sendHttpRequest(url, {
      method: request.method,
      headers: request.headers,
    }).end(body);
    const [serverResponse] = await once(serverRequest, 'response');
    const responseBody = await buffer(serverResponse);
    if (fault === 'drop_response') {
      response.destroy();
      return;
    }
    await fault?.();
    response
      .writeHead(serverResponse.statusCode, serverResponse.headers)
      .end(responseBody);
  }

  function forwardSocket(
    { url = '', headers }: IncomingMessage,
    socket: Duplex,
  ): void {
    if (takeFault(url)) {
      socket.destroy();
      return;
    }
    const serverSocket = connect(Number(port), hostname);
    const headerLines = Object.entries(headers).map(
      ([name, value]) => `${name}: ${value}\r\n`,
    );
    serverSocket.write(`GET ${url} HTTP/1.1\r\n${headerLines.join('')}\r\n`);
    openSockets.add(socket);
    pipeline(socket, serverSocket, socket, () => openSockets.delete(socket));
  }

  const proxy = createServer((request, response) =>
    forwardRequest(request, response).catch(() => response.destroy()),
  )
    .on('upgrade', forwardSocket)
    .listen(0, '127.0.0.1');
  await once(proxy, 'listening');

  const dropSockets = () => openSockets.forEach(socket => socket.destroy());

  return {
    url: `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`,
    forwardedRequests,
    listPaths: () => forwardedRequests.map(request => request.path),
    listRequests: (path: string) =>
      forwardedRequests.filter(request => request.path === path),
    /** Applies `fault` to the next `requestCount` requests for `path`. */
    injectFault(path: string, fault: Fault, requestCount = Infinity): void {
      faults.set(path, { fault, remainingCount: requestCount });
    },
    removeFault: (path: string) => faults.delete(path),
    dropSockets,
    async stop(): Promise<void> {
      proxy.close();
      proxy.closeAllConnections();
      dropSockets();
      await once(proxy, 'close');
    },
  };
}
