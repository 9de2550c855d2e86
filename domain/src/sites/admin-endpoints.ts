import { defineEndpoint } from '../api/endpoint';
import { idParamsSchema } from '../api/fields';
import { createPageSchema, pageQuerySchema } from '../api/pagination';
import { newSiteSchema, siteSchema } from './schemas';

export const siteAdminEndpoints = {
  listSites: defineEndpoint({
    method: 'GET',
    path: '/admin/sites',
    summary: 'List sites by name',
    access: 'admin',
    query: pageQuerySchema,
    response: createPageSchema(siteSchema),
  }),
  createSite: defineEndpoint({
    method: 'POST',
    path: '/admin/sites',
    summary: 'Add a site',
    access: 'admin',
    body: newSiteSchema,
    response: siteSchema,
    status: 201,
  }),
  updateSite: defineEndpoint({
    method: 'PATCH',
    path: '/admin/sites/:id',
    summary: 'Change a site',
    access: 'admin',
    params: idParamsSchema,
    body: newSiteSchema.partial(),
    response: siteSchema,
  }),
};
