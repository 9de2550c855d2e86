import { z } from 'zod';
import { monthSchema } from '../api/fields';

export const spreadsheetFormatSchema = z.enum(['csv', 'xlsx']);

export type SpreadsheetFormat = z.infer<typeof spreadsheetFormatSchema>;

export const exportKindSchema = z.enum([
  'attendance',
  'timesheets',
  'leave-balances',
  'expense-claims',
  'advances',
  'advance-instalments',
  'site-duties',
]);

export type ExportKind = z.infer<typeof exportKindSchema>;

export const exportQuerySchema = z.object({
  month: monthSchema,
  format: spreadsheetFormatSchema.default('csv'),
});

export type ExportQuery = z.output<typeof exportQuerySchema>;
