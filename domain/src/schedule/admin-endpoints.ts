import { z } from 'zod';
import { defineEndpoint } from '../api/endpoint';
import {
  MAX_LIST_LENGTH,
  dateSchema,
  idParamsSchema,
  yearQuerySchema,
} from '../api/fields';
import { adminListQuerySchema, createPageSchema } from '../api/pagination';
import { datePageQuerySchema } from './endpoints';
import {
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
  createHoliday: defineEndpoint({
    method: 'POST',
    path: '/admin/holidays',
    summary: 'Add a holiday, or rename the one on that date',
    access: 'admin',
    body: newHolidaySchema,
    response: holidaySchema,
    status: 201,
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
