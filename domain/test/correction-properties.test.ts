import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import type { DaySummary } from '../src/attendance/schemas';
import type { Punch } from '../src/punches/schemas';
import { checkRegularizationFit } from '../src/regularizations/fit';
import { checkReversal } from '../src/regularizations/reversal';
import {
  MAX_REQUEST_SIZE,
  type ProposedPunch,
} from '../src/regularizations/schemas';
import {
  HOUR_MS,
  MINUTE_MS,
  addDays,
  listDates,
  toIsoInstant,
  toTimeOfDay,
} from '../src/time/calendar';
import { toEpochMs } from '../src/time/zone';
import {
  TIME_ZONE,
  buildInputs,
  buildPunchAt,
  buildShift,
  computeDay,
  parseTime,
  type Scenario,
} from './support/attendance';

const RUN_OPTIONS = { seed: 20270210, numRuns: 200 };
const DATE = '2027-02-10';
const REQUESTED_AT_MS = parseTime('02-20 12:00');
const SHIFT_MINUTES = 8 * 60;
const MINUTES_PER_DAY = 24 * 60;

const typeArbitrary = fc.constantFrom('in', 'out');

/** The same 8-hour shift every day. It starts at any hour, so it can cross midnight. */
const rosterArbitrary = fc.nat(23).map(hour => {
  const startTime = toTimeOfDay(hour * 60);
  const startMs = toEpochMs(DATE, startTime, TIME_ZONE);
  return {
    shifts: listDates(addDays(DATE, -3), addDays(DATE, 3)).map(date =>
      buildShift(date, startTime, toTimeOfDay(hour * 60 + SHIFT_MINUTES)),
    ),
    /** `minute` counts from the start of the shift of DATE. */
    buildPunch: (type: Punch['type'], minute: number) =>
      buildPunchAt(type, startMs + minute * MINUTE_MS),
  };
});

/** Within 3 hours of a shift. Half hours make equal times common. */
const minuteArbitrary = fc.integer({ min: -6, max: 22 }).map(step => step * 30);

/** The ascending minutes of up to three intervals. */
function createTrueDayArbitrary(minIntervalCount: number) {
  return fc.integer({ min: minIntervalCount, max: 3 }).chain(count =>
    fc
      .uniqueArray(minuteArbitrary, {
        minLength: count * 2,
        maxLength: count * 2,
      })
      .map(minutes => minutes.sort((a, b) => a - b)),
  );
}

function getFigures(day: DaySummary) {
  const { status, worked_minutes, late_minutes, early_minutes, stretches } =
    day;
  return { status, worked_minutes, late_minutes, early_minutes, stretches };
}

function computeFigures(scenario: Scenario) {
  return getFigures(computeDay(DATE, scenario));
}

function toProposal(punch: Punch, date: string): ProposedPunch {
  return {
    id: punch.id,
    date,
    punch_type: punch.type,
    proposed_time: punch.taken_at,
    replaces_punch_id: null,
  };
}

/** A mess of up to ten punches between two proper days, and the day that was really worked. */
const correctionArbitrary = fc
  .record({
    roster: rosterArbitrary,
    mess: fc.array(fc.tuple(typeArbitrary, minuteArbitrary), {
      maxLength: 10,
      size: 'max',
    }),
    trueMinutes: createTrueDayArbitrary(0),
  })
  .map(({ roster: { shifts, buildPunch }, mess, trueMinutes }) => {
    const neighbours = [-MINUTES_PER_DAY, MINUTES_PER_DAY].flatMap(minute => [
      buildPunch('in', minute),
      buildPunch('out', minute + SHIFT_MINUTES),
    ]);
    const messPunches = mess.map(([type, minute]) => buildPunch(type, minute));
    const truePunches = trueMinutes.map((minute, index) =>
      buildPunch(index % 2 ? 'out' : 'in', minute),
    );
    const keptPunches = truePunches.map(({ type, taken_at }) =>
      messPunches.find(
        punch => punch.type === type && punch.taken_at === taken_at,
      ),
    );
    const wrong = messPunches.filter(punch => !keptPunches.includes(punch));
    const missing = truePunches.filter((_punch, index) => !keptPunches[index]);
    const request = [
      ...missing.map((punch, index) => ({
        ...toProposal(punch, DATE),
        replaces_punch_id: wrong[index]?.id ?? null,
      })),
      ...wrong.slice(missing.length).map(punch => ({
        ...toProposal(punch, DATE),
        id: `removal-${punch.id}`,
        proposed_time: null,
        replaces_punch_id: punch.id,
      })),
    ];
    const added = missing.map((punch): Punch => ({
      ...punch,
      source: 'regularized',
      regularized_date: DATE,
      synced_at: toIsoInstant(REQUESTED_AT_MS + HOUR_MS),
    }));
    const recorded = [...neighbours, ...messPunches];
    const approved = [
      ...recorded.filter(punch => !wrong.includes(punch)),
      ...added,
    ];
    return { shifts, recorded, truePunches, request, wrong, added, approved };
  });

describe('a properly punched date', () => {
  const noiseArbitrary = fc.record({
    dayOffset: fc.constantFrom(-2, -1, -1, 1, 2),
    type: typeArbitrary,
    minute: minuteArbitrary,
    source: fc.constantFrom(
      'app',
      'app',
      'admin',
      'approved',
      'pending',
      'rejected',
    ),
  });

  it('is untouched by any punch, request or decision on other dates', () => {
    const property = fc.property(
      rosterArbitrary,
      createTrueDayArbitrary(1).filter(([firstIn]) => firstIn <= SHIFT_MINUTES),
      fc.array(noiseArbitrary, { maxLength: 12, size: 'max' }),
      ({ shifts, buildPunch }, minutes, noise) => {
        const ownPunches = minutes.map((minute, index) =>
          buildPunch(index % 2 ? 'out' : 'in', minute),
        );
        const noisy = buildInputs({ punches: [...ownPunches] });
        for (const { dayOffset, type, minute, source } of noise) {
          const punch = buildPunch(type, dayOffset * MINUTES_PER_DAY + minute);
          const date = addDays(DATE, dayOffset);
          if (source === 'pending') {
            noisy.pending_regularizations.push(toProposal(punch, date));
          } else if (source === 'rejected') {
            noisy.discarded_punches.push({
              ...punch,
              reported_at: punch.taken_at,
            });
          } else {
            noisy.punches.push({
              ...punch,
              source: source === 'app' ? 'app' : 'regularized',
              regularized_date: source === 'approved' ? date : null,
            });
          }
        }
        const { punches, pending_regularizations, discarded_punches } = noisy;
        assert.deepEqual(
          computeFigures({
            shifts,
            punches,
            pending_regularizations,
            discarded_punches,
          }),
          computeFigures({ shifts, punches: ownPunches }),
        );
      },
    );
    fc.assert(property, RUN_OPTIONS);
  });
});

describe('from any mess of up to ten punches', () => {
  it('one request reaches the true day', () => {
    const property = fc.property(
      correctionArbitrary,
      ({ shifts, recorded, request, approved, truePunches }) => {
        const inputs = buildInputs({ shifts, punches: recorded });
        assert.ok(request.length <= MAX_REQUEST_SIZE);
        assert.equal(
          checkRegularizationFit(request, inputs, REQUESTED_AT_MS),
          null,
        );
        assert.deepEqual(
          computeFigures({ shifts, punches: approved }),
          computeFigures({ shifts, punches: truePunches }),
        );
      },
    );
    fc.assert(property, RUN_OPTIONS);
  });

  it('reversing the approval restores the figures', () => {
    const property = fc.property(
      correctionArbitrary,
      ({ shifts, recorded, wrong, added, approved }) => {
        const requestedAt = toIsoInstant(REQUESTED_AT_MS);
        const approval = {
          created_at: requestedAt,
          addedPunchIds: added.map(punch => punch.id),
          voidedPunches: wrong,
        };
        assert.equal(
          checkReversal(approval, buildInputs({ shifts, punches: approved })),
          null,
        );
        const discarded_punches = added.map(punch => ({
          ...punch,
          reported_at: requestedAt,
        }));
        assert.deepEqual(
          computeFigures({ shifts, punches: recorded, discarded_punches }),
          computeFigures({ shifts, punches: recorded }),
        );
      },
    );
    fc.assert(property, RUN_OPTIONS);
  });
});
