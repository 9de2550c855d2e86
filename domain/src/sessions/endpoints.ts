import { defineEndpoint } from '../api/endpoint';
import { idParamsSchema } from '../api/fields';
import { createPageSchema, pageQuerySchema } from '../api/pagination';
import { sessionSchema } from './schemas';

export const sessionEndpoints = {
  listSessions: defineEndpoint({
    method: 'GET',
    path: '/sessions',
    summary: 'List the signed-in phones, newest sign-in first',
    access: 'employee',
    admitsLeavers: true,
    reads: ['session'],
    query: pageQuerySchema,
    response: createPageSchema(sessionSchema),
  }),
  deleteSession: defineEndpoint({
    method: 'DELETE',
    path: '/sessions/:id',
    summary: 'Sign a phone out',
    access: 'employee',
    admitsLeavers: true,
    changes: ['session'],
    params: idParamsSchema,
  }),
};
