import { z } from 'zod';
import { idSchema, instantSchema } from '../api/fields';

const entitySchema = z.enum([
  'advance',
  'announcement',
  'company',
  'employee',
  'expense_claim',
  'holiday',
  'leave_balance',
  'leave_cancellation',
  'leave_request',
  'leave_type',
  'notification',
  'payslip',
  'plan_change',
  'punch',
  'regularization',
  'session',
  'shift',
  'shift_pattern',
  'site',
  'task',
  'ticket',
  'timesheet',
]);

export type Entity = z.infer<typeof entitySchema>;

/** A position in the change feed: an integer that grows with each change. */
export const changeCursorSchema = z.string().regex(/^\d{1,15}$/);

export const changeSchema = z
  .object({
    cursor: changeCursorSchema,
    entity: entitySchema,
    /** The changed record's id. */
    id: idSchema,
    /** Null for a change that concerns the whole company. */
    employee_id: idSchema.nullable(),
    changed_at: instantSchema,
  })
  .meta({ id: 'Change' });

export type Change = z.infer<typeof changeSchema>;
