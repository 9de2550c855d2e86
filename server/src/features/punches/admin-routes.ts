import { punchAdminEndpoints } from '@muster/domain/punches/admin-endpoints';
import { defineRoute } from '../../core/http/route';
import { listPunches } from './queries';
import { createPunch } from './service';

export const punchAdminRoutes = [
  defineRoute(punchAdminEndpoints.createPunch, ({ context, actor, body }) =>
    createPunch(context, actor, body),
  ),
  defineRoute(punchAdminEndpoints.listPunches, ({ context, actor, query }) =>
    listPunches(context.db, actor, query),
  ),
];
