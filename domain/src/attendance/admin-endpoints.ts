import { z } from 'zod';
import { defineAdminEndpoint } from '../api/endpoint';
import { idSchema } from '../api/fields';
import { adminListQuerySchema, createPageSchema } from '../api/pagination';
import { attendanceSchema, dayStatusSchema } from './schemas';

/** `to` defaults to today, and `from` to the first day of its month. */
const listQuerySchema = adminListQuerySchema.extend({
  /** Keeps the employees who have a day of this status in the range. */
  status: dayStatusSchema.optional(),
});

export type AttendanceListQuery = z.output<typeof listQuerySchema>;

const employeeAttendanceSchema = attendanceSchema
  .extend({
    employee_id: idSchema,
    code: z.string().nullable(),
    full_name: z.string().nullable(),
  })
  .meta({ id: 'EmployeeAttendance' });

export type EmployeeAttendance = z.infer<typeof employeeAttendanceSchema>;

export const attendanceAdminEndpoints = {
  listAttendance: defineAdminEndpoint({
    method: 'GET',
    path: '/admin/attendance',
    summary: 'List the days and totals of a range, one item per employee',
    query: listQuerySchema,
    response: createPageSchema(employeeAttendanceSchema),
  }),
};
