import type { Unsubscribe } from '../../device/types';
import type { BackgroundSync } from '../background/background-sync';
import { createSerialTask } from '../events/serial-task';
import { combineSubscriptions, onForeground } from '../events/subscriptions';
import { waitUntilSettled } from '../events/wait-until-settled';
import {
  getCurrentAttendance,
  onAttendanceChange,
} from '../offline/current-attendance';
import { onTimesheetFetched } from '../timesheets/timesheet-cache';
import type { Services } from '../types';
import { createArrivalReminder, type Arrival } from './arrival-reminder';
import {
  areRemindersEnabled,
  onNotificationSettingsChange,
} from './reminder-settings';
import { createTimedReminders } from './timed-reminders';

/** Leaves the reminder time to show within a background task's 30 seconds. */
const ARRIVAL_SYNC_TIMEOUT_MS = 8000;

/** Scheduled reminders outlive this service, but not the session. */
export function startReminders(
  services: Services,
  backgroundSync: BackgroundSync,
): Unsubscribe {
  const { device } = services;
  const requestUpdate = createSerialTask('Updating reminders', updateReminders);
  const arrivalReminder = createArrivalReminder(services);
  const timedReminders = createTimedReminders(services);
  const pendingArrivals: Arrival[] = [];
  let isStopped = false;

  async function updateReminders(): Promise<void> {
    if (isStopped) {
      return;
    }
    const attendance = areRemindersEnabled(services)
      ? getCurrentAttendance(services)
      : null;
    await arrivalReminder.updateReminder(attendance, pendingArrivals.splice(0));
    await timedReminders.updateReminders(attendance?.inputs ?? null);
  }

  async function handleArrival(arrival: Arrival): Promise<void> {
    // Leave may have been approved since the app last ran.
    await waitUntilSettled(
      backgroundSync.synchronize(),
      ARRIVAL_SYNC_TIMEOUT_MS,
    );
    pendingArrivals.push(arrival);
    await requestUpdate();
  }

  const unsubscribeFromPush = device.push?.onMessage(({ data }) => {
    if (data.type === 'site_arrival') {
      void handleArrival({});
    }
  });

  void requestUpdate();
  return combineSubscriptions([
    () => {
      isStopped = true;
      unsubscribeFromPush?.();
    },
    device.tracker.subscribe(async event => {
      if (event.type === 'geofence_enter') {
        await handleArrival({ siteId: event.geofenceId });
      }
    }),
    onAttendanceChange(services, requestUpdate),
    backgroundSync.afterFetch(requestUpdate),
    onTimesheetFetched(services, requestUpdate),
    onForeground(device, requestUpdate),
    onNotificationSettingsChange(services, requestUpdate),
  ]);
}
