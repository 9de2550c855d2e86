import { MAX_PAGE_SIZE } from '@muster/domain/api/pagination';
import { employeeAdminEndpoints } from '@muster/domain/employees/admin-endpoints';
import { getDisplayName } from '@muster/domain/employees/display-name';
import { useAdminQuery } from './useAdminQuery';

/** Maps employee ids to names; also usable as a `DeskForm` field's `options`. */
export function useEmployeeNames(): Record<string, string> {
  const { data } = useAdminQuery(employeeAdminEndpoints.listEmployees, {
    query: { limit: MAX_PAGE_SIZE },
  });
  return Object.fromEntries(
    (data?.items ?? []).map(employee => [
      employee.id,
      getDisplayName(employee),
    ]),
  );
}
