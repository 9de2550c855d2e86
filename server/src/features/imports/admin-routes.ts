import { importAdminEndpoints as endpoints } from '@muster/domain/imports/admin-endpoints';
import { defineRoute, type Route } from '../../core/http/route';
import { importSpreadsheet } from './service';
import { buildImportTemplate } from './template';

export const importAdminRoutes: Route[] = [
  defineRoute(
    endpoints.importSpreadsheet,
    ({ context, actor, params, query, file }) =>
      importSpreadsheet(context, actor, {
        kind: params.kind,
        file,
        isDryRun: query.dry_run,
        readOptions: query,
      }),
  ),
  defineRoute(endpoints.downloadTemplate, ({ params, query }) =>
    buildImportTemplate(params.kind, query.format),
  ),
];
