import type { DeviceToken } from '@muster/domain/notifications/schemas';
import sql from 'sql-template-tag';
import { filterByValues } from '../db/filters';
import { queryRows, type Database } from '../db/query';

export function listDeviceTokens(db: Database, employeeId: string) {
  return queryRows<DeviceToken>(
    db,
    sql`SELECT token, platform FROM device_tokens WHERE employee_id = ${employeeId}`,
  );
}

export function listCompanyDevices(
  db: Database,
  companyId: string,
  employeeIds?: string[],
) {
  return queryRows<DeviceToken>(
    db,
    sql`
      SELECT token, platform
      FROM device_tokens
      JOIN employees ON employees.id = device_tokens.employee_id
      WHERE company_id = ${companyId} AND active AND ${filterByValues('employees.id', employeeIds)}`,
  );
}
