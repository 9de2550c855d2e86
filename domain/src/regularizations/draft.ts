import { z } from 'zod';
import { describeIssue } from '../api/errors';
import { timeSchema } from '../api/fields';
import { groupRecordsByDate } from '../attendance/day-records';
import { getExpectedWork } from '../attendance/expected-work';
import type { AttendanceInputs, DaySummary } from '../attendance/schemas';
import type { PunchType } from '../punches/schemas';
import { getWorkDate, listWorkShifts } from '../schedule/work-date';
import { addDays, toIsoInstant } from '../time/calendar';
import { toEpochMs, toLocalDate, toLocalTime } from '../time/zone';
import { newRegularizationSchema, type ProposedPunch } from './schemas';

export const MISSING_PUNCH_OPTIONS = ['in', 'out', 'both'] as const;

const OPPOSITE_TYPES = { in: 'out', out: 'in' } as const;

const optionalTimeSchema = timeSchema.or(z.literal(''));

const missingPunchesSchema = z.object({
  missing: z.enum(MISSING_PUNCH_OPTIONS),
  /** `HH:mm` in the company's time zone, or empty. */
  times: z.object({ in: optionalTimeSchema, out: optionalTimeSchema }),
});

type MissingPunches = z.infer<typeof missingPunchesSchema>;

export function listMissingTypes(
  missing: MissingPunches['missing'],
): PunchType[] {
  return missing === 'both' ? ['in', 'out'] : [missing];
}

function describeMissingTime(type: PunchType) {
  return describeIssue({
    code: 'regularization_time_required',
    message: `times.${type} is required.`,
    field: `times.${type}`,
  });
}

/** What an employee enters: one day, and the times of day that it lacks. */
export const regularizationDraftSchema = newRegularizationSchema
  .pick({ date: true, reason: true })
  .extend(missingPunchesSchema.shape)
  .refine(
    ({ missing, times }) => missing === 'out' || times.in !== '',
    describeMissingTime('in'),
  )
  .refine(
    ({ missing, times }) => missing === 'in' || times.out !== '',
    describeMissingTime('out'),
  );

/** The punches that `day` most likely lacks, at the shift times that have passed. */
export function suggestMissingPunches(
  day: DaySummary,
  inputs: AttendanceInputs,
  nowMs: number,
): MissingPunches {
  const expected = getExpectedWork(day.plan, inputs);
  const toPastTime = (epochMs: number) =>
    epochMs <= nowMs ? toLocalTime(epochMs, inputs.timezone) : '';

  const unclosed = day.stretches.find(stretch => stretch.out_at === null);
  if (unclosed) {
    const canCloseAtShiftEnd =
      expected !== null && expected.endMs > Date.parse(unclosed.in_at);
    const out = canCloseAtShiftEnd ? toPastTime(expected.endMs) : '';
    return { missing: 'out', times: { in: '', out } };
  }

  const [extraPunch] = day.extra_punches;
  const missing = extraPunch ? OPPOSITE_TYPES[extraPunch.type] : 'both';
  if (!expected || day.stretches.length > 0) {
    return { missing, times: { in: '', out: '' } };
  }
  return {
    missing: nowMs < expected.endMs ? 'in' : missing,
    times: {
      in: toPastTime(expected.startMs),
      out: toPastTime(expected.endMs),
    },
  };
}

/** The occurrence of `time` that belongs to `date` and is nearest to its shift. */
function resolveInTime(
  date: string,
  time: string,
  { plans, timezone }: AttendanceInputs,
): number {
  const sameDateMs = toEpochMs(date, time, timezone);
  const shifts = listWorkShifts(plans, timezone);
  const shift = shifts.find(candidate => candidate.date === date);
  const centerMs = shift ? (shift.startMs + shift.endMs) / 2 : sameDateMs;
  const [nearestMs = sameDateMs] = [-1, 0, 1]
    .map(dayOffset => toEpochMs(addDays(date, dayOffset), time, timezone))
    .filter(epochMs => getWorkDate(shifts, epochMs, timezone) === date)
    .sort((a, b) => Math.abs(a - centerMs) - Math.abs(b - centerMs));
  return nearestMs;
}

/** The first occurrence of `time` from the first "in" of `date` onwards. */
function resolveOutTime(
  date: string,
  time: string,
  proposedInMs: number,
  inputs: AttendanceInputs,
): number {
  const { timezone } = inputs;
  const recordedIn = groupRecordsByDate(inputs).get(date)?.stretches[0]?.in;
  const firstInMs = Math.min(proposedInMs, recordedIn?.atMs ?? Infinity);
  if (firstInMs === Infinity) {
    return toEpochMs(date, time, timezone);
  }
  const inDate = toLocalDate(firstInMs, timezone);
  const isNextDate = time < toLocalTime(firstInMs, timezone);
  return toEpochMs(addDays(inDate, isNextDate ? 1 : 0), time, timezone);
}

/**
 * Turns times of day into instants, which for a night shift can fall on another
 * date than `date`. Returns nothing until every missing punch has a time.
 */
export function resolveProposedPunches(
  { date, missing, times }: MissingPunches & { date: string },
  inputs: AttendanceInputs,
): Omit<ProposedPunch, 'id'>[] {
  const types = listMissingTypes(missing);
  if (types.some(type => times[type] === '')) {
    return [];
  }
  const inMs =
    missing === 'out' ? Infinity : resolveInTime(date, times.in, inputs);
  return types.map(type => ({
    date,
    punch_type: type,
    proposed_time: toIsoInstant(
      type === 'in' ? inMs : resolveOutTime(date, times.out, inMs, inputs),
    ),
  }));
}
