import type { z } from 'zod';
import { defineEndpoint } from '../api/endpoint';
import { createPageSchema, pageQuerySchema } from '../api/pagination';
import { changeCursorSchema, changeSchema } from './schemas';

const changePageSchema = createPageSchema(changeSchema).extend({
  resync_cursor: changeCursorSchema
    .optional()
    .describe(
      'Present when the given cursor predates a restore, a failover or pruning. Load the records again, then continue from this cursor',
    ),
});

export type ChangePage = z.infer<typeof changePageSchema>;

export const changeEndpoints = {
  listChanges: defineEndpoint({
    method: 'GET',
    path: '/changes',
    summary: 'List changes after a cursor, oldest first',
    access: 'employee',
    admitsLeavers: true,
    query: pageQuerySchema.extend({
      since: changeCursorSchema.optional(),
      cursor: changeCursorSchema.optional(),
    }),
    response: changePageSchema,
  }),
};
