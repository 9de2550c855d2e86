import { getTimeZoneAt } from '@muster/domain/company/zone-history';
import type { Profile } from '@muster/domain/employees/schemas';
import { toLocalDate, toLocalTime } from '@muster/domain/time/zone';
import type { StrandedPunch } from '../../redux/auth-slice';
import { isQueued, type OutboxPunch } from '../outbox/outbox-format';

export function listStrandedPunches(
  punches: OutboxPunch[],
  { company }: Profile,
): StrandedPunch[] {
  return punches.filter(isQueued).map(({ record }) => {
    const atMs = Date.parse(record.taken_at) + (record.clock_offset_ms ?? 0);
    const timeZone = getTimeZoneAt(company, atMs);
    return {
      id: record.id,
      type: record.type,
      date: toLocalDate(atMs, timeZone),
      time: toLocalTime(atMs, timeZone),
    };
  });
}
