import { punchAdminEndpoints } from '@muster/domain/punches/admin-endpoints';
import { defineRoute } from '../../core/http/route';
import { listPunches } from './queries';

export const punchAdminRoutes = [
  defineRoute(punchAdminEndpoints.listPunches, ({ context, actor, query }) =>
    listPunches(context.db, actor, query),
  ),
];
