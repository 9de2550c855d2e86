import { patternAdminEndpoints as endpoints } from '@muster/domain/schedule/pattern-admin-endpoints';
import { defineRoute } from '../../core/http/route';
import { listPatterns } from './pattern-queries';
import {
  assignPattern,
  createPattern,
  deletePattern,
  listEmployeePatterns,
} from './pattern-service';

export const patternAdminRoutes = [
  defineRoute(endpoints.listPatterns, ({ context, actor, query }) =>
    listPatterns(context.db, actor.companyId, query),
  ),
  defineRoute(endpoints.createPattern, ({ context, actor, body }) =>
    createPattern(context, actor, body),
  ),
  defineRoute(endpoints.deletePattern, ({ context, actor, params }) =>
    deletePattern(context, actor, params.id),
  ),
  defineRoute(
    endpoints.listEmployeePatterns,
    ({ context, actor, params, query }) =>
      listEmployeePatterns(context, actor, params.id, query),
  ),
  defineRoute(
    endpoints.putEmployeePattern,
    async ({ context, actor, params, body }) => {
      await assignPattern(context, actor, [params.id], body);
      return { employee_id: params.id, ...body };
    },
  ),
];
