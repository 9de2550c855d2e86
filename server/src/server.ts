import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { setTimeout as delay } from 'node:timers/promises';
import { startAnnouncementSchedule } from './features/announcements/schedule';
import { startCleanup } from './features/cleanup/schedule';
import type { Context } from './core/context';
import { createApp } from './core/http/app';
import { JOB_SERVER_HOST } from './core/http/forward-jobs';
import { createHttpServer } from './core/http/http-server';
import { routeTable } from './route-table';
import { SettingsError } from './core/settings';
import { startStreamServer } from './features/stream/stream-server';

const SHUTDOWN_TIMEOUT_MS = 10_000;
/** For the answers to aborted work to reach their clients. */
const FINAL_ANSWER_TIMEOUT_MS = 2000;
const IDLE_SWEEP_INTERVAL_MS = 50;
const LISTEN_BACKLOG = 4096;

export interface RunningServer {
  port: number;
  /** Finishes the requests in flight. The caller then closes the context. */
  stop(timeoutMs?: number): Promise<void>;
}

/** A write that outlasts the timeout is rolled back and answered, before its connection is cut. */
async function drainHttpServer(
  context: Context,
  httpServer: Server,
  timeoutMs = SHUTDOWN_TIMEOUT_MS,
  jobServer?: RunningServer,
): Promise<void> {
  // `close` ends only the connections that are idle at the moment of the call.
  const sweepTimer = setInterval(
    () => httpServer.closeIdleConnections(),
    IDLE_SWEEP_INTERVAL_MS,
  );
  const closing = once(httpServer.close(), 'close').then(() => true);
  const closesWithin = (delayMs: number) =>
    Promise.race([closing, delay(delayMs, false, { ref: false })]);

  if (!(await closesWithin(timeoutMs))) {
    context.abortWork();
    await jobServer?.stop(0);
    await context.queues.imports.waitForTasks();
    await context.queues.longWrites.waitForTasks();
    await closesWithin(FINAL_ANSWER_TIMEOUT_MS);
    httpServer.closeAllConnections();
    await closing;
  }
  clearInterval(sweepTimer);
}

function getPort(httpServer: Server): number {
  return (httpServer.address() as AddressInfo).port;
}

/** Answers what another server of this process forwards to it. */
export async function startJobServer(context: Context): Promise<RunningServer> {
  const httpServer = createHttpServer(createApp(context, routeTable));
  await once(
    httpServer.listen(0, JOB_SERVER_HOST, LISTEN_BACKLOG),
    'listening',
  );
  return {
    port: getPort(httpServer),
    stop: timeoutMs => drainHttpServer(context, httpServer, timeoutMs),
  };
}

/**
 * Listens on the settings' HOST and PORT, and forwards jobs to `jobServer`, if
 * there is one. The caller has run `prepareDatabase`.
 */
export async function startServer(
  context: Context,
  jobServer?: RunningServer,
): Promise<RunningServer> {
  const httpServer = createHttpServer(
    createApp(context, routeTable, jobServer?.port),
  );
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
    port: getPort(httpServer),
    async stop(timeoutMs) {
      stopCleanup();
      stopAnnouncementSchedule();
      await Promise.all([
        drainHttpServer(context, httpServer, timeoutMs, jobServer),
        stopStreamServer(),
      ]);
    },
  };
}
