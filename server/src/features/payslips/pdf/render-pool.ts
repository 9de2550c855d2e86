import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { MINUTE_MS } from '@muster/domain/time/calendar';
import { Piscina } from 'piscina';
import { createBusyError } from '../../../core/errors';
import type { PayslipSource } from './content';

export const MAX_QUEUED_RENDERS = 100;
const MAX_THREAD_COUNT = 4;

let sharedPool: Piscina<PayslipSource, Uint8Array> | undefined;

/** Idle threads are unreferenced, so the pool never keeps the process alive. */
function createPool() {
  return new Piscina<PayslipSource, Uint8Array>({
    filename: join(import.meta.dirname, 'payslip-worker.js'),
    name: 'renderPayslip',
    minThreads: 0,
    maxThreads: Math.min(
      MAX_THREAD_COUNT,
      Math.ceil(availableParallelism() / 2),
    ),
    idleTimeout: 10 * MINUTE_MS,
  });
}

/** Rejects at once with a 503 while the queue is full. */
export async function renderPayslipInWorker(
  source: PayslipSource,
): Promise<Buffer> {
  sharedPool ??= createPool();
  if (sharedPool.queueSize >= MAX_QUEUED_RENDERS) {
    throw createBusyError(
      'Too many payslips are being rendered. Retry shortly.',
    );
  }
  return Buffer.from(await sharedPool.run(source));
}
