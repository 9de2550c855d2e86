import { z } from 'zod';
import { defineEndpoint } from '../api/endpoint';
import { dateRangeSchema, idSchema } from '../api/fields';
import { createPageSchema, pageQuerySchema } from '../api/pagination';
import { attendanceSchema } from './schemas';

const listQuerySchema = dateRangeSchema.safeExtend({
  ...pageQuerySchema.shape,
  employee_id: idSchema.optional(),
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
  listAttendance: defineEndpoint({
    method: 'GET',
    path: '/admin/attendance',
    summary: 'List the days and totals of a range, one item per employee',
    access: 'admin',
    query: listQuerySchema,
    response: createPageSchema(employeeAttendanceSchema),
  }),
};
