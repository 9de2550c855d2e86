import { defineEndpoint } from '../api/endpoint';
import { createPageSchema, pageQuerySchema } from '../api/pagination';
import { changeCursorSchema, changeSchema } from './schemas';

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
    response: createPageSchema(changeSchema),
  }),
};
