import { changeAdminEndpoints } from '@muster/domain/changes/admin-endpoints';
import { defineRoutes } from '../../core/http/route';
import { listChanges } from './service';

export const changeAdminRoutes = defineRoutes(changeAdminEndpoints, {
  listChanges: ({ context, actor, query }) =>
    listChanges(context, actor, query),
});
