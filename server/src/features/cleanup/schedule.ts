import { DAY_MS } from '@muster/domain/time/calendar';
import type { Context } from '../../core/context';
import { runCleanup } from './service';

/** Cleans up now and once a day. The returned function stops it after the current batch. */
export function startCleanup(context: Context): () => void {
  const controller = new AbortController();
  const startRun = () =>
    context.backgroundTasks.runTask('cleanup', () =>
      runCleanup(context, controller.signal),
    );

  startRun();
  const timer = setInterval(startRun, DAY_MS);
  return () => {
    clearInterval(timer);
    controller.abort();
  };
}
