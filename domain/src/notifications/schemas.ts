import { z } from 'zod';
import { dateSchema, idSchema, instantSchema } from '../api/fields';

/** It carries no amount, and the app words it from `entity` and `event`. */
export const notificationSchema = z
  .object({
    id: idSchema,
    entity: z.enum([
      'advance',
      'employee',
      'expense_claim',
      'leave_request',
      'leave_type',
      'payslip',
      'plan_change',
      'regularization',
      'session',
      'task',
      'ticket',
      'timesheet',
    ]),
    record_id: idSchema,
    /** The record's title, subject, reason, category or leave type. */
    record_name: z.string().nullish(),
    /** The record's date, or the first date of its period or month. */
    record_date: dateSchema.nullish(),
    /** The last date of a leave request or a change of plan. */
    record_end_date: dateSchema.nullish(),
    event: z.enum([
      'approved',
      'assigned',
      'cancellation_rejected',
      'cancelled',
      'closed',
      'commented',
      'disbursed',
      'published',
      'recounted',
      'reimbursed',
      'rejected',
      'reopened',
      'repaid',
      'replied',
      'resolved',
      'retracted',
      'revised',
      'shortened',
      'signed_in',
    ]),
    created_at: instantSchema,
    read: z.boolean(),
  })
  .meta({ id: 'Notification' });

export type Notification = z.infer<typeof notificationSchema>;

export const deviceTokenSchema = z.object({
  token: z
    .string()
    .regex(/^[ -~]{1,2000}$/, 'Expected 1 to 2000 printable ASCII characters.'),
  platform: z.string().regex(/^[\w-]{1,20}$/),
});

export type DeviceToken = z.infer<typeof deviceTokenSchema>;

export const storedDeviceTokenSchema = deviceTokenSchema
  .extend({ employee_id: idSchema, updated_at: instantSchema })
  .meta({ id: 'DeviceToken' });
export type StoredDeviceToken = z.infer<typeof storedDeviceTokenSchema>;
