import { companyAdminEndpoints } from '@muster/domain/company/admin-endpoints';
import { defineRoutes } from '../../core/http/route';
import { getCompany } from './queries';
import { updateCompany } from './service';

export const companyAdminRoutes = defineRoutes(companyAdminEndpoints, {
  getCompany: ({ context, actor }) => getCompany(context.db, actor.companyId),
  updateCompany: ({ context, actor, body }) =>
    updateCompany(context, actor, body),
});
