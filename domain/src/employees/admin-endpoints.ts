import { z } from 'zod';
import { defineEndpoint } from '../api/endpoint';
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
  listEmployees: defineEndpoint({
    method: 'GET',
    path: '/admin/employees',
    summary:
      'List employees by e-mail address or else code, with masked bank accounts',
    access: 'admin',
    query: employeeListQuerySchema,
    response: createPageSchema(employeeSchema),
  }),
  createEmployee: defineEndpoint({
    method: 'POST',
    path: '/admin/employees',
    summary: 'Add an employee',
    access: 'admin',
    body: newEmployeeSchema,
    response: employeeSchema,
    status: 201,
  }),
  getEmployee: defineEndpoint({
    method: 'GET',
    path: '/admin/employees/:id',
    summary: 'Get an employee, with bank details in full',
    access: 'admin',
    params: idParamsSchema,
    response: employeeDetailSchema,
  }),
  updateEmployee: defineEndpoint({
    method: 'PATCH',
    path: '/admin/employees/:id',
    summary: 'Change, review, deactivate or rehire an employee',
    access: 'admin',
    params: idParamsSchema,
    body: employeePatchSchema,
    response: employeeDetailSchema,
  }),
};
