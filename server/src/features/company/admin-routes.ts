import { companyAdminEndpoints } from '@muster/domain/company/admin-endpoints';
import { defineRoute } from '../../core/http/route';
import { getCompany } from './queries';
import { updateCompany } from './service';

export const companyAdminRoutes = [
  defineRoute(companyAdminEndpoints.getCompany, ({ context, actor }) =>
    getCompany(context.db, actor.companyId),
  ),
  defineRoute(companyAdminEndpoints.updateCompany, ({ context, actor, body }) =>
    updateCompany(context, actor, body),
  ),
];
