import { dateSchema } from '@muster/domain/api/fields';
import {
  findArrivalReminder,
  findReminderAtSite,
} from '@muster/domain/reminders/reminders';
import type { EmployeeAttendance } from '../offline/current-attendance';
import { createEmployeeValue } from '../storage/employee-value';
import type { Services } from '../types';
import {
  REMINDER_ID_PREFIX,
  buildReminderNotification,
} from './reminder-notification';

/** Constant, so that the reminder can be dismissed after a restart. */
export const ARRIVAL_REMINDER_ID = `${REMINDER_ID_PREFIX}arrival`;

export interface Arrival {
  /** A push message names no site, and stands for the shift's own. */
  siteId?: string;
}

export function createArrivalReminder(services: Services) {
  const { clock, device, i18n } = services;
  const lastShownDate = createEmployeeValue(
    services,
    'arrival-reminder-dates',
    dateSchema,
  );

  /** Shows the reminder once per work date, and dismisses it when it is obsolete. */
  async function updateReminder(
    attendance: EmployeeAttendance | null,
    arrivals: Arrival[],
  ): Promise<void> {
    const nowMs = clock.now();
    const dueReminder =
      attendance && findArrivalReminder(attendance.inputs, nowMs);
    if (!dueReminder) {
      await device.notifications.cancelNotification(ARRIVAL_REMINDER_ID);
      return;
    }
    const { inputs, profile } = attendance;
    const reminder = arrivals
      .map(({ siteId }) =>
        siteId
          ? findReminderAtSite(inputs, profile, siteId, nowMs)
          : dueReminder,
      )
      .find(Boolean);
    if (reminder && lastShownDate.read() !== reminder.shift.date) {
      await device.notifications.showNotification({
        ...buildReminderNotification(i18n, reminder, inputs),
        id: ARRIVAL_REMINDER_ID,
      });
      lastShownDate.write(reminder.shift.date);
    }
  }

  return { updateReminder };
}
