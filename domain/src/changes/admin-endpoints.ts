import type { z } from 'zod';
import { defineEndpoint } from '../api/endpoint';
import { adminListQuerySchema } from '../api/pagination';
import { changeEndpoints } from './endpoints';

const listQuerySchema = adminListQuerySchema.extend(
  changeEndpoints.listChanges.query.shape,
);
export type ChangeListQuery = z.output<typeof listQuerySchema>;

export const changeAdminEndpoints = {
  listChanges: defineEndpoint({
    ...changeEndpoints.listChanges,
    path: '/admin/changes',
    summary: "List the whole company's changes after a cursor, oldest first",
    access: 'admin',
    query: listQuerySchema,
  }),
};
