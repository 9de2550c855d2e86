import type { AttendanceMode } from '../company/schemas';
import { containsInstant } from '../schedule/interval';
import { DAY_MS } from '../time/calendar';
import type { PunchRecord } from './schemas';

/** The company's settings by which an uploaded punch is judged. */
export interface PunchRules {
  attendance_mode: AttendanceMode;
  /** Oldest first. Each applied until its `ended_at`. */
  earlier_modes: { attendance_mode: AttendanceMode; ended_at: string }[];
  max_offline_days: number;
}

export function getModeAt(rules: PunchRules, epochMs: number): AttendanceMode {
  const earlier = rules.earlier_modes.find(
    ({ ended_at }) => epochMs < Date.parse(ended_at),
  );
  return (earlier ?? rules).attendance_mode;
}

/**
 * The recently ended modes that a phone may last have been told of when it took
 * `record`: the one that it names or, if it names none and was offline, any.
 */
export function listToldModes(
  record: Pick<PunchRecord, 'attendance_mode'>,
  { takenAtMs, isOffline }: { takenAtMs: number; isOffline: boolean },
  rules: PunchRules,
): AttendanceMode[] {
  const offlinePeriod = {
    startMs: takenAtMs - rules.max_offline_days * DAY_MS,
    endMs: takenAtMs,
  };
  return rules.earlier_modes
    .filter(({ ended_at }) =>
      containsInstant(offlinePeriod, Date.parse(ended_at)),
    )
    .map(({ attendance_mode }) => attendance_mode)
    .filter(mode =>
      record.attendance_mode ? mode === record.attendance_mode : isOffline,
    );
}
