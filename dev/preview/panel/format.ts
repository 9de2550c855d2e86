import { DEMO_TIME_ZONE } from '../../demo/logins';

/** Formats an ISO instant or epoch milliseconds in the demo company's zone. */
export function formatInstant(instant: string | number): string {
  return new Date(instant).toLocaleString('en-GB', {
    dateStyle: 'medium',
    timeStyle: 'short',
    timeZone: DEMO_TIME_ZONE,
  });
}
