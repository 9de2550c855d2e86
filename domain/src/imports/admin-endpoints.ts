import { z } from 'zod';
import { defineAdminEndpoint } from '../api/endpoint';
import { spreadsheetFormatSchema } from '../exports/schemas';
import { MAX_IMPORT_BYTES } from './limits';
import {
  importKindSchema,
  importReportSchema,
  readOptionsSchema,
} from './schemas';

export const SPREADSHEET_MIME_TYPES = {
  csv: 'text/csv',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

const kindParamsSchema = z.object({ kind: importKindSchema });

export const importAdminEndpoints = {
  importSpreadsheet: defineAdminEndpoint({
    method: 'POST',
    path: '/admin/imports/:kind',
    summary:
      'Import a CSV, XLSX or ICS file; with errors, a 422 holds the report in its details',
    params: kindParamsSchema,
    // Strict, so that a misspelt `dry_run` cannot store anything.
    query: z.strictObject({
      dry_run: z.stringbool().default(false),
      ...readOptionsSchema.shape,
    }),
    upload: { maxBytes: MAX_IMPORT_BYTES },
    response: importReportSchema,
  }),
  downloadTemplate: defineAdminEndpoint({
    method: 'GET',
    path: '/admin/imports/:kind/template',
    summary: "Download an import's headings, with example rows",
    params: kindParamsSchema,
    query: z.object({ format: spreadsheetFormatSchema.default('csv') }),
    download: { mimeTypes: Object.values(SPREADSHEET_MIME_TYPES) },
  }),
};
