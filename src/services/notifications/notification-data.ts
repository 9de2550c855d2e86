import { idSchema, monthSchema } from '@muster/domain/api/fields';
import { notificationSchema } from '@muster/domain/notifications/schemas';
import { z } from 'zod';

const notificationDataSchema = notificationSchema
  .pick({ id: true, entity: true, record_id: true, event: true })
  .extend({ type: z.literal('notification') });

const announcementDataSchema = z.object({
  type: z.literal('announcement'),
  id: idSchema,
});

/** The `data` of a push. A `message` is free text from the push provider. */
export const pushDataSchema = z.discriminatedUnion('type', [
  notificationDataSchema,
  announcementDataSchema,
  z.object({ type: z.literal('message'), title: z.string(), body: z.string() }),
]);

/** The `data` of a displayed notification, which says what a press opens. */
export const pressDataSchema = z.discriminatedUnion('type', [
  notificationDataSchema,
  announcementDataSchema,
  z.object({ type: z.literal('timesheet_reminder'), month: monthSchema }),
  z.object({
    type: z.enum([
      'notification_summary',
      'announcement_summary',
      'punch_reminder',
    ]),
  }),
]);

export type PressData = z.infer<typeof pressDataSchema>;
