import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import type { DestinationStream } from 'pino';
import type { Context } from './core/context';
import type { Settings } from './core/settings';
import type { RunningServer } from './server';

export interface JobThreadData {
  settings: Settings;
  saveFailureFlag: Uint8Array;
}

/** From the job thread. Its first message is `listening`. */
export type JobThreadMessage =
  | { type: 'listening'; port: number }
  | { type: 'commit' }
  | { type: 'log'; line: string };

/**
 * Starts the job server on an event loop of its own. An uncaught error in it ends
 * the process, as one in the main thread does.
 */
export async function startJobThread(
  { writeEvents }: Context,
  logOutput: DestinationStream,
  workerData: JobThreadData,
): Promise<RunningServer> {
  const worker = new Worker(new URL('job-worker.js', import.meta.url), {
    workerData,
  });
  const exit = new Promise(resolve => worker.once('exit', resolve));
  worker.on('message', (message: JobThreadMessage) => {
    if (message.type === 'commit') {
      writeEvents.emit('commit');
    } else if (message.type === 'log') {
      // The lines of two writers could be cut into each other.
      logOutput.write(message.line);
    }
  });
  const [{ port }] = await once(worker, 'message');

  return {
    port,
    async stop(timeoutMs) {
      worker.postMessage({ timeoutMs });
      await exit;
    },
  };
}
