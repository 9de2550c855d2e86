import { exportAdminEndpoints } from '@muster/domain/exports/admin-endpoints';
import { defineRoute } from '../../core/http/route';
import { createExport } from './service';

export const exportAdminRoutes = [
  defineRoute(
    exportAdminEndpoints.downloadExport,
    ({ context, actor, params, query }) =>
      createExport(context, actor, { ...query, kind: params.kind }),
  ),
];
