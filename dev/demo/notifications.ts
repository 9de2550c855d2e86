import type { DemoSeed } from './demo-seed';

const UNREAD_COUNT = 3;

/**
 * The other seeders add notifications subject by subject. This inserts them
 * again in time order, and marks all but each employee's latest as read.
 */
export async function seedNotifications({
  context,
  employees,
}: DemoSeed): Promise<void> {
  await context.db.query(
    `WITH seeded AS (DELETE FROM notifications WHERE employee_id = ANY ($1) RETURNING *)
     INSERT INTO notifications (id, employee_id, entity, record_id, event, created_at, read)
     SELECT id, employee_id, entity, record_id, event, created_at,
       row_number() OVER (PARTITION BY employee_id ORDER BY created_at DESC, position DESC) > $2
     FROM seeded
     ORDER BY created_at, position`,
    [
      Object.values(employees).map(({ employeeId }) => employeeId),
      UNREAD_COUNT,
    ],
  );
}
