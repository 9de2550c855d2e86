import { defineEndpoint } from '../api/endpoint';
import { changeEndpoints } from './endpoints';

export const changeAdminEndpoints = {
  listChanges: defineEndpoint({
    ...changeEndpoints.listChanges,
    path: '/admin/changes',
    summary: "List the whole company's changes after a cursor, oldest first",
    access: 'admin',
  }),
};
