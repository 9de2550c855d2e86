import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

/** A punch needs about five turns of the event loop, and waits for a slice in each. */
const TIME_SLICE_MS = 0.5;

/** Lets requests run between the iterations of a loop whose body only computes. */
export async function* iterateInTimeSlices<Item>(items: Iterable<Item>) {
  let deadline = performance.now() + TIME_SLICE_MS;
  for (const item of items) {
    yield item;
    if (performance.now() > deadline) {
      await yieldToEventLoop();
      deadline = performance.now() + TIME_SLICE_MS;
    }
  }
}
