import { HOUR_MS } from '@muster/domain/time/calendar';
import type { Context } from '../context';
import { runCleanup } from './service';

const CLEANUP_INTERVAL_MS = 6 * HOUR_MS;

/** Cleans up now and at an interval. The returned function stops it after the current batch. */
export function startCleanup(context: Context): () => void {
  const controller = new AbortController();
  const startRun = () =>
    context.backgroundTasks.runTask('cleanup', () =>
      runCleanup(context, controller.signal),
    );

  startRun();
  const timer = setInterval(startRun, CLEANUP_INTERVAL_MS);
  return () => {
    clearInterval(timer);
    controller.abort();
  };
}
