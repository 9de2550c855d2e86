import { employeeAdminEndpoints } from '@muster/domain/employees/admin-endpoints';
import { defineRoute } from '../../core/http/route';
import {
  createEmployee,
  getUnmaskedEmployee,
  listEmployees,
  updateEmployee,
} from './service';

export const employeeAdminRoutes = [
  defineRoute(
    employeeAdminEndpoints.listEmployees,
    ({ context, actor, query }) => listEmployees(context, actor, query),
  ),
  defineRoute(
    employeeAdminEndpoints.createEmployee,
    ({ context, actor, body }) => createEmployee(context, actor, body),
  ),
  defineRoute(
    employeeAdminEndpoints.getEmployee,
    ({ context, actor, params }) =>
      getUnmaskedEmployee(context, actor, params.id),
  ),
  defineRoute(
    employeeAdminEndpoints.updateEmployee,
    ({ context, actor, params, body }) =>
      updateEmployee(context, actor, params.id, body),
  ),
];
