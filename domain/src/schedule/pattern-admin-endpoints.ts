import { defineEndpoint } from '../api/endpoint';
import { idParamsSchema } from '../api/fields';
import { createPageSchema, pageQuerySchema } from '../api/pagination';
import {
  employeePatternSchema,
  newShiftPatternSchema,
  patternStartSchema,
  shiftPatternSchema,
} from './pattern-schemas';

export const patternAdminEndpoints = {
  listPatterns: defineEndpoint({
    method: 'GET',
    path: '/admin/shift-patterns',
    summary: 'List shift patterns by name',
    access: 'admin',
    query: pageQuerySchema,
    response: createPageSchema(shiftPatternSchema),
  }),
  createPattern: defineEndpoint({
    method: 'POST',
    path: '/admin/shift-patterns',
    summary: 'Add a cycle of 1 to 84 days',
    access: 'admin',
    body: newShiftPatternSchema,
    response: shiftPatternSchema,
    status: 201,
  }),
  deletePattern: defineEndpoint({
    method: 'DELETE',
    path: '/admin/shift-patterns/:id',
    summary: "Remove a pattern that is in no employee's roster",
    access: 'admin',
    params: idParamsSchema,
  }),
  listEmployeePatterns: defineEndpoint({
    method: 'GET',
    path: '/admin/employees/:id/patterns',
    summary: "List an employee's patterns, latest start first",
    access: 'admin',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(employeePatternSchema),
  }),
  putEmployeePattern: defineEndpoint({
    method: 'PUT',
    path: '/admin/employees/:id/pattern',
    summary: "Set or end an employee's pattern from a date on",
    access: 'admin',
    params: idParamsSchema,
    body: patternStartSchema,
    response: employeePatternSchema,
  }),
};
