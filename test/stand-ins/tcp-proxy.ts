import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

type ProxyMode = 'forwarding' | 'refusing' | 'silent';

const POSTGRESQL_PORT = 5432;

export type TcpProxy = Awaited<ReturnType<typeof startTcpProxy>>;

/** The network between a server and the PostgreSQL or SMTP server at `targetUrl`. */
export async function startTcpProxy(targetUrl: string) {
  const url = new URL(targetUrl);
  const target = {
    host: url.hostname,
    port: Number(url.port || POSTGRESQL_PORT),
    noDelay: true,
  };
  const sockets = new Set<Socket>();
  /** Each socket's counterpart, for as long as data flows between them. */
  const peers = new Map<Socket, Socket>();
  let mode: ProxyMode = 'forwarding';

  function trackSocket(socket: Socket): void {
    sockets.add(socket);
    socket.on('data', data => peers.get(socket)?.write(data));
    socket.on('error', () => socket.destroy());
    socket.on('close', () => {
      peers.get(socket)?.end();
      peers.delete(socket);
      sockets.delete(socket);
    });
  }

  function acceptSocket(socket: Socket): void {
    trackSocket(socket);
    if (mode === 'refusing') {
      socket.resetAndDestroy();
    } else if (mode === 'forwarding') {
      const targetSocket = connect(target);
      trackSocket(targetSocket);
      peers.set(socket, targetSocket).set(targetSocket, socket);
    }
  }

  /**
   * `refusing` closes every connection and resets new ones. `silent` discards
   * all data; its connections stay open and never carry data again.
   */
  function setMode(nextMode: ProxyMode): void {
    mode = nextMode;
    if (mode === 'refusing') {
      sockets.forEach(socket => socket.destroy());
    } else if (mode === 'silent') {
      peers.clear();
    }
  }

  const proxy = createServer({ noDelay: true }, acceptSocket);
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  url.host = `127.0.0.1:${(proxy.address() as AddressInfo).port}`;

  return {
    /** `targetUrl` with the proxy's host and port. */
    url: url.href,
    setMode,
    async stop(): Promise<void> {
      setMode('refusing');
      await once(proxy.close(), 'close');
    },
  };
}
