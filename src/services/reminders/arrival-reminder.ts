import { dateSchema } from '@muster/domain/api/fields';
import type { AttendanceInputs } from '@muster/domain/attendance/schemas';
import { findArrivalReminder } from '@muster/domain/reminders/reminders';
import { createEmployeeValue } from '../storage/employee-value';
import type { Services } from '../types';
import {
  REMINDER_ID_PREFIX,
  buildReminderNotification,
} from './reminder-notification';

/** Constant, so that the reminder can be dismissed after a restart. */
const NOTIFICATION_ID = `${REMINDER_ID_PREFIX}arrival`;

export function createArrivalReminder(services: Services) {
  const { clock, device, i18n } = services;
  const lastShownDate = createEmployeeValue(
    services,
    'arrival-reminder-dates',
    dateSchema,
  );

  /** Shows the reminder once per work date, and dismisses it when it is obsolete. */
  async function updateReminder(
    inputs: AttendanceInputs | null,
    hasArrived: boolean,
  ): Promise<void> {
    const reminder = inputs && findArrivalReminder(inputs, clock.now());
    if (!reminder) {
      await device.notifications.cancelNotification(NOTIFICATION_ID);
    } else if (hasArrived && lastShownDate.read() !== reminder.shift.date) {
      await device.notifications.showNotification({
        ...buildReminderNotification(i18n, reminder, inputs.timezone),
        id: NOTIFICATION_ID,
      });
      lastShownDate.write(reminder.shift.date);
    }
  }

  return { updateReminder };
}
