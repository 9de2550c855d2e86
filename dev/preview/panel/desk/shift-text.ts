import type {
  DayPlan,
  NewShiftTerms,
  ShiftTerms,
} from '@muster/domain/schedule/schemas';

/** Reads "off" or "06:00-14:00". The server checks the times. */
export function parseShift(text: string, siteId: string): NewShiftTerms {
  const [start_time, end_time] = text.split('-').map(part => part.trim());
  return start_time === 'off'
    ? { kind: 'week_off' }
    : { kind: 'work', start_time, end_time, site_id: siteId || null };
}

export function formatShift(
  { kind, start_time, end_time, site_id }: DayPlan | ShiftTerms,
  siteNames: Record<string, string>,
): string {
  const shift = start_time
    ? `${start_time}-${end_time}`
    : kind.replace('_', '-');
  return kind === 'work' && site_id
    ? `${shift} at ${siteNames[site_id]}`
    : shift;
}
