import type { Change } from '@muster/domain/changes/schemas';
import type { WebSocket } from 'ws';

/** 100 phones a second, which leaves most of the process for other work. */
const MS_PER_PHONE = 10;
/** So many phones fetch at once, and a small company never waits. */
export const PHONES_PER_GROUP = 32;

/** Spaces out the fetches of the phones that one write, such as an import, reaches. */
export class FetchPacer {
  private writeKey = '';
  private readonly reachedSockets = new Set<WebSocket>();

  /** Returns the `fetch_delay_ms` of `change` for `sockets`, and counts them. */
  assignDelay(companyId: string, change: Change, sockets: WebSocket[]): number {
    // A write's changes are consecutive in the feed, and share their time.
    const writeKey = `${companyId} ${change.changed_at}`;
    if (writeKey !== this.writeKey) {
      this.writeKey = writeKey;
      this.reachedSockets.clear();
    }
    const earlierCount = this.reachedSockets.size;
    sockets.forEach(socket => this.reachedSockets.add(socket));
    return earlierCount < PHONES_PER_GROUP ? 0 : earlierCount * MS_PER_PHONE;
  }
}
