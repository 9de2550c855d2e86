import { DAY_MS } from '@muster/domain/time/calendar';
import type { DemoSeed } from './demo-seed';

const UNREAD_PERIOD_MS = 2 * DAY_MS;

/**
 * The other seeders add notifications subject by subject. This inserts them
 * again in time order, and marks all but the recent ones as read.
 */
export async function seedNotifications({
  context,
  employees,
  now,
}: DemoSeed): Promise<void> {
  await context.db.query(
    `WITH seeded AS (DELETE FROM notifications WHERE employee_id = ANY ($1) RETURNING *)
     INSERT INTO notifications (id, employee_id, entity, record_id, event, created_at, read)
     SELECT id, employee_id, entity, record_id, event, created_at, created_at < $2
     FROM seeded
     ORDER BY created_at, position`,
    [
      Object.values(employees).map(({ employeeId }) => employeeId),
      new Date(now - UNREAD_PERIOD_MS),
    ],
  );
}
