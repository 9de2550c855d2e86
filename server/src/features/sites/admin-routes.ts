import { siteAdminEndpoints } from '@muster/domain/sites/admin-endpoints';
import { defineRoutes } from '../../core/http/route';
import { listSites } from './queries';
import { createSite, updateSite } from './service';

export const siteAdminRoutes = defineRoutes(siteAdminEndpoints, {
  listSites: ({ context, actor, query }) =>
    listSites(context.db, actor.companyId, query),
  createSite: ({ context, actor, body }) => createSite(context, actor, body),
  updateSite: ({ context, actor, params, body }) =>
    updateSite(context, actor, params.id, body),
});
