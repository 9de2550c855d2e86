import { importAdminEndpoints } from '@muster/domain/imports/admin-endpoints';
import { defineRoutes } from '../../core/http/route';
import { importSpreadsheet } from './service';
import { buildImportTemplate } from './template';

export const importAdminRoutes = defineRoutes(importAdminEndpoints, {
  importSpreadsheet: ({ context, actor, params, query, file }) =>
    importSpreadsheet(context, actor, {
      kind: params.kind,
      file,
      isDryRun: query.dry_run,
      readOptions: query,
    }),
  downloadTemplate: ({ params, query }) =>
    buildImportTemplate(params.kind, query.format),
});
