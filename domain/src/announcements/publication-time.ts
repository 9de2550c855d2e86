import type { Violation } from '../api/errors';
import { MINUTE_MS } from '../time/calendar';

/** Allows for a dashboard that sends "now" by a clock that is slightly fast. */
const CLOCK_TOLERANCE_MS = MINUTE_MS;

export function findPublicationTimeViolation(
  publishedAtMs: number,
  nowMs: number,
): Violation | null {
  if (publishedAtMs > nowMs + CLOCK_TOLERANCE_MS) {
    return {
      code: 'announcement_in_future',
      message:
        'published_at must not be in the future: announcements cannot be scheduled.',
      field: 'published_at',
    };
  }
  return null;
}
