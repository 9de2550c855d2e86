import { z } from 'zod';
import { MAX_BATCH_SIZE } from '../api/batch';
import { defineAdminEndpoint } from '../api/endpoint';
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

export const punchCorrectionEndpoints = {
  createPunch: defineAdminEndpoint({
    method: 'POST',
    path: '/admin/punches',
    summary: 'Add a regularized punch for an employee, or replace one',
    body: newAdminPunchSchema,
    response: adminPunchSchema,
    status: 201,
  }),
  voidPunch: defineAdminEndpoint({
    method: 'POST',
    path: '/admin/punches/:id/void',
    summary: 'Void a punch; it is kept, and no longer counts',
    params: idParamsSchema,
    body: correctionReasonSchema,
    response: adminPunchSchema,
  }),
  acceptPunches: defineAdminEndpoint({
    method: 'POST',
    path: '/admin/punches/accept',
    summary: 'Add a regularized punch for each refused one; all or none',
    body: correctionReasonSchema.extend({
      ids: punchIdsSchema.max(MAX_BATCH_SIZE),
    }),
    response: z.object({ items: z.array(adminPunchSchema) }),
    status: 201,
  }),
};

export const punchReviewEndpoints = {
  reviewPunches: defineAdminEndpoint({
    method: 'POST',
    path: '/admin/punches/review',
    summary: 'Mark flagged or refused punches as reviewed',
    body: z.object({ ids: punchIdsSchema.max(MAX_PAGE_SIZE) }),
    /** Counts those that had not been reviewed before. */
    response: z.object({ reviewed_count: z.number() }),
  }),
  listPunches: defineAdminEndpoint({
    method: 'GET',
    path: '/admin/punches',
    summary: 'List punches, newest first; status=rejected lists refused ones',
    query: punchListQuerySchema,
    response: createPageSchema(adminPunchSchema),
  }),
};
