import { z } from 'zod';
import { MAX_BATCH_SIZE } from '../api/batch';
import { defineEndpoint } from '../api/endpoint';
import { idParamsSchema, idSchema } from '../api/fields';
import {
  MAX_PAGE_SIZE,
  adminListQuerySchema,
  createPageSchema,
} from '../api/pagination';
import {
  adminPunchSchema,
  correctionReasonSchema,
  newAdminPunchSchema,
  punchFlagSchema,
} from './schemas';

const punchListQuerySchema = adminListQuerySchema.extend({
  flag: punchFlagSchema.optional(),
  /** By default, the list has every stored punch, unpaired and voided ones included. */
  status: z.enum(['accepted', 'rejected']).optional(),
});

export type PunchListQuery = z.output<typeof punchListQuerySchema>;

const punchIdsSchema = z.array(idSchema).min(1);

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
  acceptPunches: defineEndpoint({
    method: 'POST',
    path: '/admin/punches/accept',
    summary: 'Add a regularized punch for each refused one; all or none',
    access: 'admin',
    body: correctionReasonSchema.extend({
      ids: punchIdsSchema.max(MAX_BATCH_SIZE),
    }),
    response: z.object({ items: z.array(adminPunchSchema) }),
    status: 201,
  }),
  reviewPunches: defineEndpoint({
    method: 'POST',
    path: '/admin/punches/review',
    summary: 'Mark flagged or refused punches as reviewed',
    access: 'admin',
    body: z.object({ ids: punchIdsSchema.max(MAX_PAGE_SIZE) }),
    /** Counts those that had not been reviewed before. */
    response: z.object({ reviewed_count: z.number() }),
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
