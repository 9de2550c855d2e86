import { z } from 'zod';

const MAX_OPTION_LENGTH = 4000;

export const importKindSchema = z.enum([
  'employees',
  'roster',
  'holidays',
  'leave-balances',
  'payslips',
]);

export type ImportKind = z.infer<typeof importKindSchema>;

/** What the operator says about a file, where the file itself is ambiguous. */
export const readOptionsSchema = z.object({
  blank: z.enum(['keep', 'week_off']).optional(),
  columns: z.string().max(MAX_OPTION_LENGTH).optional(),
  date_order: z.enum(['dmy', 'mdy']).optional(),
  existing: z.enum(['replace', 'add']).optional(),
  sheet: z.string().optional(),
  shifts: z.string().max(MAX_OPTION_LENGTH).optional(),
});

export type ReadOptions = z.infer<typeof readOptionsSchema>;

const importQuestionSchema = z.object({
  option: readOptionsSchema.keyof(),
  /** The values of `option` that answer the question. */
  choices: z.array(z.string()),
});

export type ImportQuestion = z.infer<typeof importQuestionSchema>;

const importIssueSchema = z.object({
  /** As a spreadsheet numbers it. Null for an issue of the whole file. */
  row: z.number().int().nullable(),
  /** The heading as the file spells it. Null for an issue of a whole row. */
  column: z.string().nullable(),
  message: z.string(),
  /** A notice's further rows, to which the same message applies. */
  other_rows: z.array(z.number().int()).optional(),
  question: importQuestionSchema.optional(),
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
