import type { AttendanceInputs } from '@muster/domain/attendance/schemas';
import { listTimedReminders } from '@muster/domain/reminders/reminders';
import type { LocalNotification } from '../../device/notifications';
import type { Services } from '../types';
import { ARRIVAL_REMINDER_ID } from './arrival-reminder';
import {
  REMINDER_ID_PREFIX,
  buildReminderNotification,
} from './reminder-notification';
import { planTimesheetReminders } from './timesheet-reminders';

interface TimedNotification {
  notification: LocalNotification;
  /** On the phone's own clock. */
  triggerAt: number;
  /** Android fixes this when it schedules the alarm. */
  isExact: boolean;
}

function isTimedReminder(id: string): boolean {
  return id.startsWith(REMINDER_ID_PREFIX) && id !== ARRIVAL_REMINDER_ID;
}

/** Keeps the system's scheduled notifications equal to the timed reminders. */
export function createTimedReminders(services: Services) {
  const { clock, device, i18n } = services;
  const { notifications } = device;
  // Empty at start, so that everything is scheduled again: Android drops the
  // alarms of an app that was force-stopped.
  let appliedEntries = new Map<string, TimedNotification>();

  async function buildEntries(
    inputs: AttendanceInputs,
  ): Promise<TimedNotification[]> {
    const alarmStatus = await device.permissions.checkPermission('exactAlarms');
    const punchReminders = listTimedReminders(inputs, clock.now()).map(
      reminder => ({
        notification: buildReminderNotification(i18n, reminder, inputs),
        dueAtMs: reminder.dueAtMs,
      }),
    );
    return [...punchReminders, ...planTimesheetReminders(services, inputs)].map(
      ({ notification, dueAtMs }) => ({
        notification,
        triggerAt: dueAtMs - clock.getOffsetMs(),
        isExact: alarmStatus === 'granted',
      }),
    );
  }

  async function applyEntry(
    entry: TimedNotification,
    isScheduled: boolean,
  ): Promise<void> {
    const { notification, triggerAt } = entry;
    const applied = appliedEntries.get(notification.id);
    if (triggerAt > device.clock.now()) {
      if (!isScheduled || JSON.stringify(entry) !== JSON.stringify(applied)) {
        await notifications.scheduleNotification(notification, triggerAt);
      }
    } else if (isScheduled && applied && applied.triggerAt !== triggerAt) {
      // The time moved into the past. An alarm that is merely late is kept.
      await notifications.cancelNotification(notification.id);
    }
  }

  /** With null `inputs`, cancels every timed reminder. */
  async function updateReminders(
    inputs: AttendanceInputs | null,
  ): Promise<void> {
    const entries = inputs ? await buildEntries(inputs) : [];
    const entriesById = new Map(
      entries.map(entry => [entry.notification.id, entry]),
    );
    const scheduledIds = await notifications.listScheduledIds();
    const displayedIds = await notifications.listDisplayedIds();

    for (const id of [...scheduledIds, ...displayedIds]) {
      if (isTimedReminder(id) && !entriesById.has(id)) {
        await notifications.cancelNotification(id);
      }
    }
    for (const [id, entry] of entriesById) {
      await applyEntry(entry, scheduledIds.includes(id));
    }
    appliedEntries = entriesById;
  }

  return { updateReminders };
}
