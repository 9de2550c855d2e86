import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { computeAttendance } from '../../src/attendance/compute';
import type {
  AttendanceInputs,
  DaySummary,
} from '../../src/attendance/schemas';
import { DEFAULT_WORK_WEEK } from '../../src/company/defaults';
import type { PolicyVersion } from '../../src/company/schemas';
import type { Punch, PunchType } from '../../src/punches/schemas';
import type { ProposedPunch } from '../../src/regularizations/schemas';
import {
  buildDayPlans,
  type RosteredShift,
  type ScheduleSources,
} from '../../src/schedule/day-plans';
import type { ScheduledLeave } from '../../src/schedule/schemas';
import { toIsoInstant } from '../../src/time/calendar';
import { toEpochMs } from '../../src/time/zone';

export const TIME_ZONE = 'Asia/Kolkata';

/** 09:00–17:00 with 10 minutes of grace; Saturday and Sunday off. */
export const POLICY: PolicyVersion = {
  ...DEFAULT_WORK_WEEK,
  attendance_mode: 'selfie_location',
  effective_on: '2027-01-01',
};

/** Employed since 1 January 2027, with no holiday or roster. */
export const SOURCES: ScheduleSources = {
  company: {
    timezone: TIME_ZONE,
    earlier_timezones: [],
    attendance_starts_on: '2027-01-01',
  },
  employment: {
    joined_on: '2027-01-01',
    left_on: null,
    earlier_periods: [],
    site_id: null,
    other_site_ids: [],
    rostered_only: false,
    earlier_assignments: [],
  },
  policies: [POLICY],
  holidays: [],
  shifts: [],
  patterns: [],
  sites: [],
};

/** Parses `MM-DD HH:mm` or `MM-DD HH:mm:ss` in 2027. */
export function parseTime(text: string, timeZone = TIME_ZONE): number {
  const date = `2027-${text.slice(0, 5)}`;
  const seconds = Number(text.slice(12));
  return toEpochMs(date, text.slice(6, 11), timeZone) + seconds * 1000;
}

export function toInstant(text: string, timeZone = TIME_ZONE): string {
  return toIsoInstant(parseTime(text, timeZone));
}

export function buildPunchAt(type: PunchType, epochMs: number): Punch {
  return {
    id: randomUUID(),
    type,
    taken_at: toIsoInstant(epochMs),
    lat: null,
    lng: null,
    accuracy_m: null,
    selfie_path: null,
    inside_site: null,
    site_id: null,
    site_name: null,
    source: 'app',
    flags: [],
    regularized_date: null,
    synced_at: toIsoInstant(epochMs),
  };
}

export function buildPunch(
  type: PunchType,
  time: string,
  overrides: Partial<Punch> = {},
): Punch {
  return { ...buildPunchAt(type, parseTime(time)), ...overrides };
}

export function buildPair(inTime: string, outTime: string): Punch[] {
  return [buildPunch('in', inTime), buildPunch('out', outTime)];
}

export function buildProposal(
  type: PunchType,
  time: string,
  date = `2027-${time.slice(0, 5)}`,
): ProposedPunch {
  return {
    id: randomUUID(),
    date,
    punch_type: type,
    proposed_time: toInstant(time),
    replaces_punch_id: null,
  };
}

/** Replaces `punch` with one at `time`, or removes it when `time` is null. */
export function buildReplacement(
  punch: Punch,
  time: string | null,
  date: string,
): ProposedPunch {
  return {
    id: randomUUID(),
    date,
    punch_type: punch.type,
    proposed_time: time && toInstant(time),
    replaces_punch_id: punch.id,
  };
}

export function buildShift(
  date: string,
  startTime: string | null,
  endTime: string | null,
): RosteredShift {
  return {
    date,
    kind: 'work',
    start_time: startTime,
    end_time: endTime,
    site_id: null,
    works_on_holiday: false,
  };
}

export function buildHoliday(
  date: string,
  name = 'Test Holiday',
  siteIds: string[] = [],
) {
  return { id: randomUUID(), date, name, site_ids: siteIds };
}

export function buildLeave(
  date: string,
  overrides: Partial<ScheduledLeave> = {},
): ScheduledLeave {
  return {
    id: randomUUID(),
    leave_type_name: 'Casual',
    paid: true,
    applied_on: '2026-01-01',
    cancelled_dates: [],
    status: 'approved',
    unit: 'full',
    start_date: date,
    end_date: date,
    half: null,
    start_time: null,
    hours: 8,
    ...overrides,
  };
}

export type Scenario = Partial<Omit<AttendanceInputs, 'plans'>> &
  Partial<ScheduleSources>;

/** Inputs for February 2027, unless `scenario` has another range. */
export function buildInputs({
  policies = [POLICY],
  holidays = [],
  shifts = [],
  patterns = [],
  sites = [],
  timezone = TIME_ZONE,
  joined_on = '2027-01-01',
  left_on = null,
  company = { ...SOURCES.company, timezone },
  employment = { ...SOURCES.employment, joined_on, left_on },
  ...overrides
}: Scenario): AttendanceInputs {
  return {
    from: '2027-02-01',
    to: '2027-02-28',
    timezone,
    joined_on,
    left_on,
    plans: buildDayPlans(
      { company, employment, policies, holidays, shifts, patterns, sites },
      { from: '2027-01-01', to: '2027-12-31' },
    ),
    sites,
    punches: [],
    voided_punches: [],
    discarded_punches: [],
    pending_regularizations: [],
    approved_leave: [],
    ...overrides,
  };
}

export function computeDay(
  date: string,
  scenario: Scenario,
  now = '12-31 12:00',
): DaySummary {
  const inputs = buildInputs({ ...scenario, from: date, to: date });
  const [day] = computeAttendance(inputs, parseTime(now)).days;
  assert.ok(day);
  return day;
}
