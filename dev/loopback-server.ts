import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

export const LOOPBACK_ADDRESS = '127.0.0.1';

export const LOOPBACK_HOSTNAMES = ['localhost', LOOPBACK_ADDRESS];

export interface LoopbackServer {
  url: string;
  stop(): Promise<void>;
}

/** With `port` 0, the operating system assigns one. */
export async function listenOnLoopback(
  listener: RequestListener,
  port: number,
): Promise<LoopbackServer> {
  const server = createServer(listener).listen(port, LOOPBACK_ADDRESS);
  await once(server, 'listening');
  return {
    url: `http://localhost:${(server.address() as AddressInfo).port}`,
    async stop() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
