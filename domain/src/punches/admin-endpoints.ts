import { z } from 'zod';
import { defineEndpoint } from '../api/endpoint';
import { adminListQuerySchema, createPageSchema } from '../api/pagination';
import {
  adminPunchSchema,
  newAdminPunchSchema,
  punchFlagSchema,
} from './schemas';

const punchListQuerySchema = adminListQuerySchema.extend({
  flag: punchFlagSchema.optional(),
  /** By default, the list has every punch that can count, extras included. */
  status: z.enum(['accepted', 'rejected']).optional(),
});

export type PunchListQuery = z.output<typeof punchListQuerySchema>;

export const punchAdminEndpoints = {
  createPunch: defineEndpoint({
    method: 'POST',
    path: '/admin/punches',
    summary: 'Add a regularized punch for an employee',
    access: 'admin',
    body: newAdminPunchSchema,
    response: adminPunchSchema,
    status: 201,
  }),
  listPunches: defineEndpoint({
    method: 'GET',
    path: '/admin/punches',
    summary: 'List punches, newest first; status=rejected lists refused ones',
    access: 'admin',
    query: punchListQuerySchema,
    response: createPageSchema(adminPunchSchema),
  }),
};
