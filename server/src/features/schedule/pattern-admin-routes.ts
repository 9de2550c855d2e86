import { patternAdminEndpoints } from '@muster/domain/schedule/pattern-admin-endpoints';
import { defineRoutes } from '../../core/http/route';
import { listPatterns } from './pattern-queries';
import {
  assignPattern,
  createPattern,
  deletePattern,
  listEmployeePatterns,
} from './pattern-service';

export const patternAdminRoutes = defineRoutes(patternAdminEndpoints, {
  listPatterns: ({ context, actor, query }) =>
    listPatterns(context.db, actor.companyId, query),
  createPattern: ({ context, actor, body }) =>
    createPattern(context, actor, body),
  deletePattern: ({ context, actor, params }) =>
    deletePattern(context, actor, params.id),
  listEmployeePatterns: ({ context, actor, params, query }) =>
    listEmployeePatterns(context, actor, params.id, query),
  putEmployeePattern: async ({ context, actor, params, body }) => {
    await assignPattern(context, actor, [params.id], body);
    return { employee_id: params.id, ...body };
  },
});
