import { z } from 'zod';
import { idSchema, instantSchema } from '../api/fields';

/** It carries no text or amount: the app words it from `entity` and `event`. */
export const notificationSchema = z
  .object({
    id: idSchema,
    entity: z.enum([
      'advance',
      'employee',
      'expense_claim',
      'leave_request',
      'payslip',
      'regularization',
      'task',
      'ticket',
    ]),
    record_id: idSchema,
    event: z.enum([
      'approved',
      'assigned',
      'closed',
      'commented',
      'disbursed',
      'published',
      'reimbursed',
      'rejected',
      'repaid',
      'replied',
      'resolved',
      'revised',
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
