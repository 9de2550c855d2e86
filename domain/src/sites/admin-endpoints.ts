import { defineAdminEndpoint } from '../api/endpoint';
import { idParamsSchema } from '../api/fields';
import { createPageSchema, pageQuerySchema } from '../api/pagination';
import { newSiteSchema, siteSchema } from './schemas';

export const siteAdminEndpoints = {
  listSites: defineAdminEndpoint({
    method: 'GET',
    path: '/admin/sites',
    summary: 'List sites by name',
    query: pageQuerySchema,
    response: createPageSchema(siteSchema),
  }),
  createSite: defineAdminEndpoint({
    method: 'POST',
    path: '/admin/sites',
    summary: 'Add a site',
    body: newSiteSchema,
    response: siteSchema,
    status: 201,
  }),
  updateSite: defineAdminEndpoint({
    method: 'PATCH',
    path: '/admin/sites/:id',
    summary: 'Change a site',
    params: idParamsSchema,
    body: newSiteSchema.partial(),
    response: siteSchema,
  }),
};
