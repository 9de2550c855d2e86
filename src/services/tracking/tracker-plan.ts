import { listWatchedSites } from '@muster/domain/reminders/arrival-sites';
import type { WorkSite } from '@muster/domain/sites/schemas';
import type {
  LocationAccess,
  TrackingDecision,
} from '@muster/domain/tracking/policy';
import type {
  TrackerGeofence,
  TrackerPlan,
  TrackerRecording,
} from '../../device/tracker';
import type { EmployeeAttendance } from '../offline/current-attendance';
import { areRemindersEnabled } from '../reminders/reminder-settings';
import type { Services } from '../types';

function buildRecording(
  { i18n }: Services,
  decision: TrackingDecision | undefined,
): TrackerRecording | null {
  if (!decision?.isTracking) {
    return null;
  }
  const t = i18n.getFixedT(null, 'tracking');
  return {
    intervalMinutes: decision.intervalMinutes,
    runsInBackground: decision.runsInBackground,
    notice: {
      title: t('states.on'),
      body: t('notice.body'),
      channelName: t('title'),
    },
  };
}

function toGeofence({ id, lat, lng, radius_m }: WorkSite): TrackerGeofence {
  return { id, lat, lng, radiusMeters: radius_m };
}

/** In id order, so that the plan changes only when the set of sites does. */
function listGeofences(
  { inputs, profile }: EmployeeAttendance,
  nowMs: number,
): TrackerGeofence[] {
  return listWatchedSites({ ...inputs, employment: profile }, nowMs)
    .map(toGeofence)
    .sort((a, b) => (a.id < b.id ? -1 : 1));
}

/**
 * Returns a function that passes each changed plan to the tracker. It resolves
 * false when the tracker fails, and the next call then tries again.
 */
export function createPlanUpdater(services: Services) {
  let appliedPlanJson: string | undefined;

  return async (
    attendance: EmployeeAttendance | null,
    decision: TrackingDecision | undefined,
    locationAccess: LocationAccess,
  ): Promise<boolean> => {
    const hasGeofences =
      attendance &&
      locationAccess === 'always' &&
      areRemindersEnabled(services);
    const plan: TrackerPlan = {
      recording: buildRecording(services, decision),
      geofences: hasGeofences
        ? listGeofences(attendance, services.clock.now())
        : [],
    };
    const planJson = JSON.stringify(plan);
    if (planJson === appliedPlanJson) {
      return true;
    }
    try {
      await services.device.tracker.applyPlan(plan);
      appliedPlanJson = planJson;
      return true;
    } catch (error) {
      console.warn('Applying the tracker plan failed.', error);
      appliedPlanJson = undefined;
      return false;
    }
  };
}
