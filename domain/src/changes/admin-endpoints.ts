import type { z } from 'zod';
import { toAdminEndpoint } from '../api/endpoint';
import { adminListQuerySchema } from '../api/pagination';
import { changeEndpoints } from './endpoints';

const listQuerySchema = adminListQuerySchema.extend(
  changeEndpoints.listChanges.query.shape,
);
export type ChangeListQuery = z.output<typeof listQuerySchema>;

export const changeAdminEndpoints = {
  listChanges: toAdminEndpoint({
    ...changeEndpoints.listChanges,
    summary: "List the whole company's changes after a cursor, oldest first",
    query: listQuerySchema,
  }),
};
