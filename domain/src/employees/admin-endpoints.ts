import { z } from 'zod';
import { defineAdminEndpoint } from '../api/endpoint';
import { idParamsSchema, idSchema } from '../api/fields';
import { adminListQuerySchema, createPageSchema } from '../api/pagination';
import { openItemSchema } from './open-items';
import {
  employeePatchSchema,
  employeeSchema,
  newEmployeeSchema,
  onboardingStatusSchema,
} from './schemas';

/** `from` and `to` match those who were employed on any date of the range. */
const employeeListQuerySchema = adminListQuerySchema.extend({
  status: onboardingStatusSchema.optional(),
  site_id: idSchema.optional(),
  active: z.stringbool().optional(),
});

export type EmployeeListQuery = z.output<typeof employeeListQuerySchema>;

const employeeDetailSchema = employeeSchema.extend({
  /** What is still to settle. Empty unless `left_on` is set. */
  open_items: z.array(openItemSchema),
});

export type EmployeeDetail = z.infer<typeof employeeDetailSchema>;

export const employeeAdminEndpoints = {
  listEmployees: defineAdminEndpoint({
    method: 'GET',
    path: '/admin/employees',
    summary:
      'List employees by e-mail address or else code, with masked bank accounts',
    query: employeeListQuerySchema,
    response: createPageSchema(employeeSchema),
  }),
  createEmployee: defineAdminEndpoint({
    method: 'POST',
    path: '/admin/employees',
    summary: 'Add an employee',
    body: newEmployeeSchema,
    response: employeeSchema,
    status: 201,
  }),
  getEmployee: defineAdminEndpoint({
    method: 'GET',
    path: '/admin/employees/:id',
    summary: 'Get an employee, with bank details in full',
    params: idParamsSchema,
    response: employeeDetailSchema,
  }),
  updateEmployee: defineAdminEndpoint({
    method: 'PATCH',
    path: '/admin/employees/:id',
    summary: 'Change, review, deactivate or rehire an employee',
    params: idParamsSchema,
    body: employeePatchSchema,
    response: employeeDetailSchema,
  }),
};
