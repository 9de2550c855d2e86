import { listTrackingProblems } from '@muster/domain/tracking/status';
import type { TrackerEvent, TrackerLocation } from '../../device/tracker';
import type { Unsubscribe } from '../../device/types';
import { trackingStatusChanged } from '../../redux/tracking-slice';
import { runWhileSignedIn } from '../auth/run-while-signed-in';
import type { BackgroundSync } from '../background/background-sync';
import { onMinuteChange } from '../clock/on-minute-change';
import { createSerialTask } from '../events/serial-task';
import { combineSubscriptions } from '../events/subscriptions';
import {
  getCurrentAttendance,
  onAttendanceChange,
} from '../offline/current-attendance';
import { onNotificationSettingsChange } from '../reminders/reminder-settings';
import type { Services } from '../types';
import {
  onTrackingPermissionChange,
  readPhoneConditions,
  readTrackerHealth,
} from './phone-conditions';
import { createPointRecorder } from './point-recorder';
import { createPlanUpdater } from './tracker-plan';

/**
 * Carries out the tracking policy. Stopping this service leaves the tracker as
 * it is, because tracking must outlive the app's process.
 */
export function startTracking(
  services: Services,
  backgroundSync: BackgroundSync,
): Unsubscribe {
  const { clock, device, store } = services;
  const requestUpdate = createSerialTask('Updating tracking', updateTracking);
  const recorder = createPointRecorder(services);
  const updatePlan = createPlanUpdater(services);
  const pendingLocations: TrackerLocation[] = [];
  let isStopped = false;

  async function updateTracking(): Promise<void> {
    const conditions = await readPhoneConditions(device);
    if (isStopped) {
      return;
    }
    const attendance = getCurrentAttendance(services);
    const locations = pendingLocations.splice(0);
    const day =
      attendance && recorder.recordLocations(attendance, conditions, locations);
    const isPlanApplied = await updatePlan(
      attendance,
      day?.decision,
      conditions.locationAccess,
    );
    if (!day) {
      store.dispatch(trackingStatusChanged(null));
      return;
    }
    const problems = listTrackingProblems(day, {
      ...conditions,
      tracker: isPlanApplied ? await readTrackerHealth(device) : null,
    });
    store.dispatch(trackingStatusChanged({ ...day, problems }));
  }

  /** Android runs no timers in the background, so each event does all the work. */
  async function handleTrackerEvent(event: TrackerEvent): Promise<void> {
    if (event.type === 'location') {
      pendingLocations.push(event.location);
    }
    await requestUpdate();
    await backgroundSync.synchronizeIfDue();
    // The upload or the refresh can end the work interval, or the session.
    await requestUpdate();
  }

  void requestUpdate();
  return combineSubscriptions([
    () => {
      isStopped = true;
    },
    device.tracker.subscribe(handleTrackerEvent),
    recorder.start(),
    onAttendanceChange(services, requestUpdate),
    backgroundSync.afterFetch(requestUpdate),
    // Sign-out clears the query cache, so each session needs new observers.
    runWhileSignedIn(store, () =>
      onTrackingPermissionChange(services, requestUpdate),
    ),
    onMinuteChange(device, clock, requestUpdate),
    onNotificationSettingsChange(services, requestUpdate),
  ]);
}
