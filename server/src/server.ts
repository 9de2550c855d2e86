import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { startAnnouncementSchedule } from './features/announcements/schedule';
import { startCleanup } from './features/cleanup/schedule';
import type { Context } from './core/context';
import { createApp } from './core/http/app';
import { createHttpServer } from './core/http/http-server';
import { routeTable } from './route-table';
import { SettingsError } from './core/settings';
import { startStreamServer } from './features/stream/stream-server';

const SHUTDOWN_TIMEOUT_MS = 10_000;
const IDLE_SWEEP_INTERVAL_MS = 50;
const LISTEN_BACKLOG = 4096;

export interface RunningServer {
  port: number;
  /** Finishes the requests in flight. The caller then closes the context. */
  stop(): Promise<void>;
}

async function drainHttpServer(httpServer: Server): Promise<void> {
  // `close` ends only the connections that are idle at the moment of the call.
  const sweepTimer = setInterval(
    () => httpServer.closeIdleConnections(),
    IDLE_SWEEP_INTERVAL_MS,
  );
  const deadlineTimer = setTimeout(
    () => httpServer.closeAllConnections(),
    SHUTDOWN_TIMEOUT_MS,
  );
  await once(httpServer.close(), 'close');
  clearInterval(sweepTimer);
  clearTimeout(deadlineTimer);
}

/** Listens on the settings' HOST and PORT. The caller has run `prepareDatabase`. */
export async function startServer(context: Context): Promise<RunningServer> {
  const httpServer = createHttpServer(createApp(context, routeTable));
  const stopStreamServer = await startStreamServer(context, httpServer);

  const { HOST, PORT } = context.settings;
  httpServer.listen(PORT, HOST, LISTEN_BACKLOG);
  await once(httpServer, 'listening').catch(async (error: Error) => {
    await stopStreamServer();
    throw new SettingsError(`Cannot listen on HOST and PORT: ${error.message}`);
  });

  const stopCleanup = startCleanup(context);
  const stopAnnouncementSchedule = startAnnouncementSchedule(context);

  return {
    port: (httpServer.address() as AddressInfo).port,
    async stop() {
      stopCleanup();
      stopAnnouncementSchedule();
      await Promise.all([drainHttpServer(httpServer), stopStreamServer()]);
    },
  };
}
