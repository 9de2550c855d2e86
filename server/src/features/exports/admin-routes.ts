import { exportAdminEndpoints } from '@muster/domain/exports/admin-endpoints';
import { defineRoutes } from '../../core/http/route';
import { createExport } from './service';

export const exportAdminRoutes = defineRoutes(exportAdminEndpoints, {
  downloadExport: ({ context, actor, params, query }) =>
    createExport(context, actor, { ...query, kind: params.kind }),
});
