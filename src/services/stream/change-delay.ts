import type { Change } from '@muster/domain/changes/schemas';
import type { StreamedChange } from '@muster/domain/changes/stream-protocol';

/** The server gives one delay to a group of phones; this separates them. */
const MAX_JITTER_MS = 250;

/**
 * Holds a change for its `fetch_delay_ms`, so that a company's phones do not all
 * fetch at once. The first change that is due takes the others with it, in order.
 */
export function createChangeDelay(deliverChange: (change: Change) => void) {
  const heldChanges: {
    change: Change;
    timer?: ReturnType<typeof setTimeout>;
  }[] = [];

  function takeChanges(): Change[] {
    heldChanges.forEach(({ timer }) => clearTimeout(timer));
    return heldChanges.splice(0).map(({ change }) => change);
  }

  function releaseChanges(): void {
    takeChanges().forEach(deliverChange);
  }

  return {
    addChange({ fetch_delay_ms, ...change }: StreamedChange): void {
      if (fetch_delay_ms) {
        const delayMs = fetch_delay_ms + Math.random() * MAX_JITTER_MS;
        heldChanges.push({
          change,
          timer: setTimeout(releaseChanges, delayMs),
        });
      } else {
        heldChanges.push({ change });
        releaseChanges();
      }
    },
    /** The cursor has not passed them, so the next catch-up fetches them again. */
    discardChanges: takeChanges,
  };
}
