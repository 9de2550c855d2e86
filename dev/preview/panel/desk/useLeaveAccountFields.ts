import { leaveAdminEndpoints } from '@muster/domain/leave/admin-endpoints';
import { useAdminQuery } from './useAdminQuery';
import { useEmployeeNames } from './useEmployeeNames';

/** The two `DeskForm` fields that choose an employee and a leave type. */
export function useLeaveAccountFields() {
  const employeeNames = useEmployeeNames();
  const { data: types } = useAdminQuery(leaveAdminEndpoints.listTypes, {
    query: {},
  });
  const typeNames = Object.fromEntries(
    (types?.items ?? []).map(({ id, name }) => [id, name]),
  );
  return {
    employee_id: { label: 'Employee', options: employeeNames },
    leave_type_id: { label: 'Type', options: typeNames },
  };
}
