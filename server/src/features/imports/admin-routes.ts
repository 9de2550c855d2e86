import { importAdminEndpoints as endpoints } from '@muster/domain/imports/admin-endpoints';
import { z } from 'zod';
import { defineRoute, type Route } from '../../core/http/route';
import { parseInput } from '../../core/parse-input';
import { importSpreadsheet } from './service';
import { buildImportTemplate } from './template';
import { namedShiftsSchema } from './values/named-shifts';

const legendQuerySchema = z.object({ shifts: namedShiftsSchema.optional() });

export const importAdminRoutes: Route[] = [
  defineRoute(
    endpoints.importSpreadsheet,
    ({ context, actor, params, query, file }) =>
      importSpreadsheet(context, actor, {
        kind: params.kind,
        file,
        isDryRun: query.dry_run,
        readOptions: {
          dateOrder: query.date_order,
          existing: query.existing,
          sheetName: query.sheet,
          namedShifts: parseInput(legendQuerySchema, query).shifts,
        },
      }),
  ),
  defineRoute(endpoints.downloadTemplate, ({ params, query }) =>
    buildImportTemplate(params.kind, query.format),
  ),
];
