import { changeAdminEndpoints } from '@muster/domain/changes/admin-endpoints';
import { defineRoute } from '../../core/http/route';
import { listChanges } from './service';

export const changeAdminRoutes = [
  defineRoute(changeAdminEndpoints.listChanges, ({ context, actor, query }) =>
    listChanges(context, actor, query),
  ),
];
