import { matchSite, type SiteSources } from '../sites/punch-sites';
import { DAY_MS, MINUTE_MS, toIsoInstant } from '../time/calendar';
import { isClockSkewed, isInFuture, isTimeVerified } from './clock-skew';
import { getModeAt, listToldModes, type PunchRules } from './mode-check';
import { findUnmetRequirement, requiresSelfie } from './requirements';
import type {
  Punch,
  PunchFlag,
  PunchRecord,
  PunchRejectionCode,
} from './schemas';

const OFFLINE_THRESHOLD_MS = 5 * MINUTE_MS;

export interface AssessmentContext {
  rules: PunchRules;
  siteSources: SiteSources;
  /** Applies to a record without its own `clock_offset_ms`. */
  correctionMs: number;
  nowMs: number;
}

interface Assessment {
  punch: Punch;
  rejectionCode: PunchRejectionCode | null;
}

/** The punch that `record` stands for until the server has received it. */
export function toUnsyncedPunch(
  record: PunchRecord,
  siteSources: SiteSources | null,
  correctionMs = 0,
): Punch {
  const offsetMs = record.clock_offset_ms ?? correctionMs;
  const { lat = null, lng = null } = record;
  const atMs = Date.parse(record.taken_at) + offsetMs;
  const match =
    siteSources && lat !== null && lng !== null
      ? matchSite(
          siteSources,
          { type: record.type, atMs },
          { lat, lng },
          record.site_id,
        )
      : null;
  const site = match?.isInside ? match.site : null;
  const flags: PunchFlag[] = [];
  if (match && !match.isInside) {
    flags.push('outside_site');
  }
  if (record.mocked) {
    flags.push('mock_location');
  }
  if (isClockSkewed(offsetMs)) {
    flags.push('clock_skew');
  }
  if (isTimeVerified(record) === false) {
    flags.push('time_unverified');
  }
  return {
    id: record.id,
    type: record.type,
    taken_at: toIsoInstant(atMs),
    lat,
    lng,
    accuracy_m: record.accuracy_m ?? null,
    selfie_path: record.selfie_path ?? null,
    inside_site: match?.isInside ?? null,
    site_id: site?.id ?? null,
    site_name: site?.name ?? null,
    source: 'app',
    flags,
    regularized_date: null,
    synced_at: null,
  };
}

/** Applies the rules that need no other punch: clock, mode, site and flags. */
export function assessPunch(
  record: PunchRecord,
  { rules, siteSources, correctionMs, nowMs }: AssessmentContext,
): Assessment {
  const punch = toUnsyncedPunch(record, siteSources, correctionMs);
  punch.synced_at = toIsoInstant(nowMs);

  const takenAtMs = Date.parse(punch.taken_at);
  if (isInFuture(takenAtMs, nowMs)) {
    return { punch, rejectionCode: 'punch_in_future' };
  }
  const isOffline = nowMs - takenAtMs > OFFLINE_THRESHOLD_MS;
  if (isOffline) {
    punch.flags.push('offline');
  }

  if (nowMs - takenAtMs > rules.max_offline_days * DAY_MS) {
    return { punch, rejectionCode: 'punch_too_old' };
  }

  const currentMode = getModeAt(rules, takenAtMs);
  if (
    record.selfie_pending &&
    !record.selfie_path &&
    requiresSelfie(currentMode)
  ) {
    punch.flags.push('selfie_missing');
  }
  const rejectionCode = findUnmetRequirement(record, currentMode);
  const meetsToldMode = listToldModes(
    record,
    { takenAtMs, isOffline },
    rules,
  ).some(mode => findUnmetRequirement(record, mode) === null);
  if (rejectionCode && meetsToldMode) {
    punch.flags.push('old_mode');
    return { punch, rejectionCode: null };
  }
  return { punch, rejectionCode };
}
