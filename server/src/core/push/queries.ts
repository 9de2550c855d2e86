import type { DeviceToken } from '@muster/domain/notifications/schemas';
import sql from 'sql-template-tag';
import { filterCurrentStaff } from '../db/employee-filters';
import { filterByValues } from '../db/filters';
import { queryRows, type Database } from '../db/query';

export function listDeviceTokens(db: Database, employeeId: string) {
  return queryRows<DeviceToken>(
    db,
    sql`SELECT token, platform FROM device_tokens WHERE employee_id = ${employeeId}`,
  );
}

export function listAudienceDevices(
  db: Database,
  announcementId: string,
  employeeIds?: string[],
) {
  return queryRows<DeviceToken>(
    db,
    sql`
      SELECT token, platform
      FROM device_tokens
      JOIN employees ON employees.id = device_tokens.employee_id
      JOIN announcements USING (company_id)
      WHERE announcements.id = ${announcementId}
        AND ${filterCurrentStaff(sql`published_on`)}
        AND ${filterByValues('employees.id', employeeIds)}`,
  );
}
