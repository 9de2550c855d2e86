import { once } from 'node:events';
import {
  createServer,
  request as sendHttpRequest,
  type IncomingHttpHeaders,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http';
import { connect, type AddressInfo } from 'node:net';
import { pipeline, type Duplex } from 'node:stream';
import { buffer } from 'node:stream/consumers';

interface ProxyHandlers {
  /** A rejection destroys the client's connection. */
  forwardRequest(
    request: IncomingMessage,
    response: ServerResponse,
  ): Promise<void>;
  /** Returns the server URL for a WebSocket, or undefined to refuse it. */
  routeSocket(path: string): string | undefined;
}

export async function sendToServer(
  serverUrl: string,
  { url = '', method, headers }: IncomingMessage,
  body: Buffer,
): Promise<{ status: number; headers: IncomingHttpHeaders; body: Buffer }> {
  const response = await new Promise<IncomingMessage>((resolve, reject) =>
    sendHttpRequest(new URL(url, serverUrl), { method, headers }, resolve)
      .on('error', reject)
      .end(body),
  );
  return {
    status: Number(response.statusCode),
    headers: response.headers,
    body: await buffer(response),
  };
}

/** An HTTP and WebSocket proxy on loopback. */
export async function startHttpProxy({
  forwardRequest,
  routeSocket,
}: ProxyHandlers) {
  const openSockets = new Set<Duplex>();

  function forwardSocket(
    { url = '', headers }: IncomingMessage,
    socket: Duplex,
  ): void {
    const serverUrl = routeSocket(url);
    if (!serverUrl) {
      socket.destroy();
      return;
    }
    const { hostname, port } = new URL(serverUrl);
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
    dropSockets,
    async stop(): Promise<void> {
      proxy.close();
      proxy.closeAllConnections();
      dropSockets();
      await once(proxy, 'close');
    },
  };
}
