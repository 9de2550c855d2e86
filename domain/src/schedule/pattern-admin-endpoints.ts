import { defineAdminEndpoint } from '../api/endpoint';
import { idParamsSchema } from '../api/fields';
import { createPageSchema, pageQuerySchema } from '../api/pagination';
import {
  employeePatternSchema,
  newShiftPatternSchema,
  patternStartSchema,
  shiftPatternSchema,
} from './pattern-schemas';

export const patternAdminEndpoints = {
  listPatterns: defineAdminEndpoint({
    method: 'GET',
    path: '/admin/shift-patterns',
    summary: 'List shift patterns by name',
    query: pageQuerySchema,
    response: createPageSchema(shiftPatternSchema),
  }),
  createPattern: defineAdminEndpoint({
    method: 'POST',
    path: '/admin/shift-patterns',
    summary: 'Add a cycle of 1 to 84 days',
    body: newShiftPatternSchema,
    response: shiftPatternSchema,
    status: 201,
  }),
  deletePattern: defineAdminEndpoint({
    method: 'DELETE',
    path: '/admin/shift-patterns/:id',
    summary: "Remove a pattern that is in no employee's roster",
    params: idParamsSchema,
  }),
  listEmployeePatterns: defineAdminEndpoint({
    method: 'GET',
    path: '/admin/employees/:id/patterns',
    summary: "List an employee's patterns, latest start first",
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(employeePatternSchema),
  }),
  putEmployeePattern: defineAdminEndpoint({
    method: 'PUT',
    path: '/admin/employees/:id/pattern',
    summary: "Set or end an employee's pattern from a date on",
    params: idParamsSchema,
    body: patternStartSchema,
    response: employeePatternSchema,
  }),
};
