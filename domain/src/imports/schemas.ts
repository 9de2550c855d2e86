import { z } from 'zod';

export const importKindSchema = z.enum([
  'employees',
  'roster',
  'holidays',
  'leave-balances',
  'payslips',
]);

export type ImportKind = z.infer<typeof importKindSchema>;

export const dateOrderSchema = z.enum(['dmy', 'mdy']);

export type DateOrder = z.infer<typeof dateOrderSchema>;

/** What an import does to a published payslip that it would change. */
export const existingModeSchema = z.enum(['replace', 'add']);

export type ExistingMode = z.infer<typeof existingModeSchema>;

const importIssueSchema = z.object({
  /** As a spreadsheet numbers it. Null for an issue of the whole file. */
  row: z.number().int().nullable(),
  /** The heading as the file spells it. Null for an issue of a whole row. */
  column: z.string().nullable(),
  message: z.string(),
});

export type ImportIssue = z.infer<typeof importIssueSchema>;

export const importReportSchema = z
  .object({
    kind: importKindSchema,
    dry_run: z.boolean(),
    /** The workbook's sheet that was read. Null for CSV. */
    sheet: z.string().nullable(),
    /** Data rows, without titles, headings, totals and empty rows. */
    row_count: z.number().int(),
    /** These three count records: a payslip is one, and so is a grid's cell. */
    created: z.number().int(),
    updated: z.number().int(),
    unchanged: z.number().int(),
    ignored_columns: z.array(z.string()),
    ignored_sheets: z.array(z.string()),
    /** What was accepted but deserves a look, such as work on a holiday. */
    notices: z.array(importIssueSchema),
    errors: z.array(importIssueSchema),
    /** Each list is capped, and its count is not. */
    notice_count: z.number().int(),
    error_count: z.number().int(),
  })
  .meta({ id: 'ImportReport' });

export type ImportReport = z.infer<typeof importReportSchema>;
