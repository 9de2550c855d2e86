import { siteAdminEndpoints } from '@muster/domain/sites/admin-endpoints';
import { defineRoute } from '../../core/http/route';
import { listSites } from './queries';
import { createSite, updateSite } from './service';

export const siteAdminRoutes = [
  defineRoute(siteAdminEndpoints.listSites, ({ context, actor, query }) =>
    listSites(context.db, actor.companyId, query),
  ),
  defineRoute(siteAdminEndpoints.createSite, ({ context, actor, body }) =>
    createSite(context, actor, body),
  ),
  defineRoute(
    siteAdminEndpoints.updateSite,
    ({ context, actor, params, body }) =>
      updateSite(context, actor, params.id, body),
  ),
];
