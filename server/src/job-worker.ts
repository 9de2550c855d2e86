// The entry point of the thread that `startJobThread` starts.
import assert from 'node:assert';
import { once } from 'node:events';
import { parentPort, workerData } from 'node:worker_threads';
import { closeContext, createContext } from './core/context';
import { createPool, getPoolSizes } from './core/db/pool';
import { createLogger } from './core/logger';
import { createDiskMediaStore } from './core/media-store';
import type { JobThreadData, JobThreadMessage } from './job-thread';
import { startJobServer } from './server';

assert(parentPort, 'job-worker must run as a worker thread.');
const mainThread = parentPort;
const sendMessage = (message: JobThreadMessage) =>
  mainThread.postMessage(message);

const { settings, saveFailureFlag }: JobThreadData = workerData;
const logger = createLogger(settings.LOG_LEVEL, {
  write: line => sendMessage({ type: 'log', line }),
});
const db = createPool(settings, logger, getPoolSizes(settings).jobs);
const context = createContext(settings, {
  logger,
  db,
  punchDb: db,
  mediaStore: createDiskMediaStore(settings.MEDIA_DIR, saveFailureFlag),
});
context.writeEvents.on('commit', () => sendMessage({ type: 'commit' }));

const server = await startJobServer(context);
sendMessage({ type: 'listening', port: server.port });

const [{ timeoutMs }] = await once(mainThread, 'message');
await server.stop(timeoutMs);
await closeContext(context);
