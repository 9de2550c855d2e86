import { z } from 'zod';
import { defineEndpoint } from '../api/endpoint';
import {
  MAX_LIST_LENGTH,
  dateSchema,
  idParamsSchema,
  yearQuerySchema,
} from '../api/fields';
import { adminListQuerySchema, createPageSchema } from '../api/pagination';
import { datePageQuerySchema, scheduleEndpoints } from './endpoints';
import {
  holidayPatchSchema,
  holidaySchema,
  newHolidaySchema,
  newShiftSchema,
  shiftSchema,
} from './schemas';

const holidayListQuerySchema = datePageQuerySchema.extend({
  year: yearQuerySchema.optional(),
  from: dateSchema.optional(),
  to: dateSchema.optional(),
});

export type HolidayListQuery = z.output<typeof holidayListQuerySchema>;

export const scheduleAdminEndpoints = {
  putShifts: defineEndpoint({
    method: 'PUT',
    path: '/admin/shifts',
    summary: 'Create or replace shifts, one per employee and date',
    access: 'admin',
    body: z.object({
      shifts: z.array(newShiftSchema).max(MAX_LIST_LENGTH),
    }),
    response: z.object({ items: z.array(shiftSchema) }),
  }),
  listShifts: defineEndpoint({
    method: 'GET',
    path: '/admin/shifts',
    summary: 'List shifts by date',
    access: 'admin',
    query: adminListQuerySchema,
    response: createPageSchema(shiftSchema),
  }),
  deleteShift: defineEndpoint({
    method: 'DELETE',
    path: '/admin/employees/:id/shifts/:date',
    summary:
      "Remove a shift, so that the date follows the employee's pattern or usual week",
    access: 'admin',
    params: idParamsSchema.extend({ date: dateSchema }),
  }),
  listEmployeeRoster: defineEndpoint({
    method: 'GET',
    path: '/admin/employees/:id/roster',
    summary: "List the plan of each date, as the employee's Roster shows it",
    access: 'admin',
    params: idParamsSchema,
    query: scheduleEndpoints.listRoster.query,
    response: scheduleEndpoints.listRoster.response,
  }),
  createHoliday: defineEndpoint({
    method: 'POST',
    path: '/admin/holidays',
    summary:
      "Add a holiday; without site_ids, rename the company's one on that date",
    access: 'admin',
    body: newHolidaySchema,
    response: holidaySchema,
    status: 201,
  }),
  updateHoliday: defineEndpoint({
    method: 'PATCH',
    path: '/admin/holidays/:id',
    summary: "Change a holiday's name or sites",
    access: 'admin',
    params: idParamsSchema,
    body: holidayPatchSchema,
    response: holidaySchema,
  }),
  deleteHoliday: defineEndpoint({
    method: 'DELETE',
    path: '/admin/holidays/:id',
    summary: 'Remove a holiday',
    access: 'admin',
    params: idParamsSchema,
  }),
  listHolidays: defineEndpoint({
    method: 'GET',
    path: '/admin/holidays',
    summary: 'List holidays by date',
    access: 'admin',
    query: holidayListQuerySchema,
    response: createPageSchema(holidaySchema),
  }),
};
