import { z } from 'zod';
import {
  createTextSchema,
  idSchema,
  instantSchema,
  monthSchema,
} from '../api/fields';
import { createPageSchema } from '../api/pagination';
import { amountSchema, totalSchema } from '../money/amount';
import { currencySchema } from '../money/currency';
import { figuresSchema } from '../timesheets/figures';
import { timesheetSchema } from '../timesheets/schemas';

const MAX_LINE_COUNT = 200;
const MAX_LABEL_LENGTH = 200;
const MAX_DETAIL_COUNT = 30;
// Arrears for earlier periods can take either figure beyond one month's.
const MAX_PAID_DAYS = 366;
const MAX_OVERTIME_HOURS = 2000;

const lineKindSchema = z.enum(['earning', 'deduction']);

export type LineKind = z.infer<typeof lineKindSchema>;

const payslipLineSchema = z.object({
  kind: lineKindSchema,
  label: createTextSchema(MAX_LABEL_LENGTH),
  amount: amountSchema,
});

export type PayslipLine = z.infer<typeof payslipLineSchema>;

const payslipDetailSchema = z.object({
  label: createTextSchema(MAX_LABEL_LENGTH),
  value: createTextSchema(MAX_LABEL_LENGTH),
});

export type PayslipDetail = z.infer<typeof payslipDetailSchema>;

/** What a revision can change. */
export const payslipContentSchema = z.object({
  currency: currencySchema,
  lines: z.array(payslipLineSchema).min(1).max(MAX_LINE_COUNT),
  paid_days: z.number().min(0).max(MAX_PAID_DAYS).nullable(),
  overtime_hours: z.number().min(0).max(MAX_OVERTIME_HOURS).nullable(),
  details: z.array(payslipDetailSchema).max(MAX_DETAIL_COUNT),
});

export type PayslipContent = z.infer<typeof payslipContentSchema>;

export const newPayslipSchema = z.object({
  employee_id: idSchema,
  month: monthSchema,
  ...payslipContentSchema.partial({
    paid_days: true,
    overtime_hours: true,
    details: true,
  }).shape,
});

export type NewPayslip = z.infer<typeof newPayslipSchema>;

const payTotalsSchema = z.object({
  gross: totalSchema,
  deductions: totalSchema,
  net: totalSchema,
});

export type PayTotals = z.infer<typeof payTotalsSchema>;

const payslipSchema = z
  .object({
    id: idSchema,
    ...newPayslipSchema.shape,
    ...payslipContentSchema.shape,
    ...payTotalsSchema.shape,
    /** 1 when first published, and one more for each replacement. */
    revision: z.number().int(),
    /** When the current revision was published. */
    published_at: instantSchema,
    pdf_path: z.string(),
  })
  .meta({ id: 'Payslip' });

export type Payslip = z.infer<typeof payslipSchema>;

const differenceSchema = z.string().regex(/^-?\d+(\.\d+)?$/);

const lineChangeSchema = z.object({
  kind: lineKindSchema,
  label: z.string(),
  type: z.enum(['added', 'changed', 'removed']),
  difference: differenceSchema,
});

export type LineChange = z.infer<typeof lineChangeSchema>;

const comparisonSchema = z.object({
  previous_month: monthSchema,
  net_difference: differenceSchema,
  changes: z.array(lineChangeSchema),
});

export type PayslipComparison = z.infer<typeof comparisonSchema>;

const revisionComparisonSchema = z.object({
  previous: payslipSchema.pick({
    currency: true,
    net: true,
    paid_days: true,
    overtime_hours: true,
  }),
  /** Empty after a change of currency. */
  changes: z.array(lineChangeSchema),
  detail_changes: z.array(
    z.object({
      label: z.string(),
      previous_value: z.string().nullable(),
      value: z.string().nullable(),
    }),
  ),
});

export type RevisionComparison = z.infer<typeof revisionComparisonSchema>;

const checkedFigureSchema = z.enum(['paid_days', 'overtime_hours']);

export type CheckedFigure = z.infer<typeof checkedFigureSchema>;

const payableFiguresSchema = figuresSchema.pick({
  paid_days: true,
  overtime_minutes: true,
});

export type PayableFigures = z.infer<typeof payableFiguresSchema>;

/** The closed timesheet. Its two figures are `totals` plus `adjustments`. */
const timesheetCheckSchema = payableFiguresSchema.extend({
  ...timesheetSchema.pick({
    from: true,
    to: true,
    totals: true,
    adjustments: true,
  }).shape,
  /** The payslip's figures that differ from it. */
  mismatches: z.array(checkedFigureSchema),
});

export type TimesheetCheck = z.infer<typeof timesheetCheckSchema>;

export const checkedPayslipSchema = payslipSchema
  .extend({
    /** Null without a closed timesheet, or a figure to check. */
    timesheet_check: timesheetCheckSchema.nullable(),
  })
  .meta({ id: 'CheckedPayslip' });

export type CheckedPayslip = z.infer<typeof checkedPayslipSchema>;

export const comparedPayslipSchema = checkedPayslipSchema
  .extend({
    /** Null for the first payslip, and after a change of currency. */
    comparison: comparisonSchema.nullable(),
    /** Null unless the revision before this one is stored. */
    revision_comparison: revisionComparisonSchema.nullable(),
  })
  .meta({ id: 'ComparedPayslip' });

export type ComparedPayslip = z.infer<typeof comparedPayslipSchema>;

const currencyTotalsSchema = z.object({
  currency: currencySchema,
  ...payTotalsSchema.shape,
  /** The months that have a payslip in this currency, oldest first. */
  months: z.array(payTotalsSchema.extend({ month: monthSchema })),
});

export type CurrencyTotals = z.infer<typeof currencyTotalsSchema>;

export const yearToDateSchema = createPageSchema(currencyTotalsSchema)
  .extend({ from_month: monthSchema, to_month: monthSchema })
  .meta({ id: 'YearToDate' });

export type YearToDate = z.infer<typeof yearToDateSchema>;
