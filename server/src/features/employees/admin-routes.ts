import { employeeAdminEndpoints } from '@muster/domain/employees/admin-endpoints';
import { defineRoutes } from '../../core/http/route';
import {
  createEmployee,
  getUnmaskedEmployee,
  listEmployees,
  updateEmployee,
} from './service';

export const employeeAdminRoutes = defineRoutes(employeeAdminEndpoints, {
  listEmployees: ({ context, actor, query }) =>
    listEmployees(context, actor, query),
  createEmployee: ({ context, actor, body }) =>
    createEmployee(context, actor, body),
  getEmployee: ({ context, actor, params }) =>
    getUnmaskedEmployee(context, actor, params.id),
  updateEmployee: ({ context, actor, params, body }) =>
    updateEmployee(context, actor, params.id, body),
});
