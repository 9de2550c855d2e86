import { z } from 'zod';
import { defineEndpoint } from '../api/endpoint';
import { idParamsSchema } from '../api/fields';
import { adminListQuerySchema, createPageSchema } from '../api/pagination';
import {
  adminPunchSchema,
  correctionReasonSchema,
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
    summary: 'Add a regularized punch for an employee, or replace one',
    access: 'admin',
    body: newAdminPunchSchema,
    response: adminPunchSchema,
    status: 201,
  }),
  voidPunch: defineEndpoint({
    method: 'POST',
    path: '/admin/punches/:id/void',
    summary: 'Void a punch; it is kept, and no longer counts',
    access: 'admin',
    params: idParamsSchema,
    body: correctionReasonSchema,
    response: adminPunchSchema,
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
