import type { QueryClient } from '@tanstack/query-core';
import type { CorrectedClock } from '../clock/corrected-clock';

/**
 * The query library dates its data by `Date.now()`. When the phone's clock is
 * set, every `dataUpdatedAt` moves with it, so that the data keeps its age.
 */
export function createQueryTimes(client: QueryClient, clock: CorrectedClock) {
  // eslint-disable-next-line no-restricted-syntax -- This must be the clock that the library reads.
  const readOffsetMs = () => clock.now() - Date.now();
  let offsetMs = readOffsetMs();

  function followClockChange(): void {
    const shiftMs = offsetMs - readOffsetMs();
    offsetMs -= shiftMs;
    for (const query of client.getQueryCache().getAll()) {
      const { dataUpdatedAt } = query.state;
      if (dataUpdatedAt !== 0) {
        query.setState({ dataUpdatedAt: dataUpdatedAt + shiftMs });
      }
    }
  }

  return {
    toServerTime: (dataUpdatedAt: number) => dataUpdatedAt + offsetMs,
    toPhoneTime: (serverTime: number) => serverTime - offsetMs,
    start: () => clock.subscribe(followClockChange),
  };
}
