import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { computeAttendance } from '../src/attendance/compute';
import {
  getIntervalBounds,
  getRangeBounds,
  type HistoryBounds,
} from '../src/attendance/input-bounds';
import type { AttendanceInputs } from '../src/attendance/schemas';
import { pairPunches } from '../src/punches/pairing';
import { listDutyIntervals } from '../src/punches/punch-state';
import type { Punch } from '../src/punches/schemas';
import { containsInstant } from '../src/schedule/interval';
import {
  HOUR_MS,
  addDays,
  toIsoInstant,
  toTimeOfDay,
} from '../src/time/calendar';
import { containsDate } from '../src/time/date-range';
import { toLocalDate } from '../src/time/zone';
import {
  buildInputs,
  buildPunchAt,
  buildShift,
  parseTime,
  type Scenario,
} from './support/attendance';

const RUN_OPTIONS = { seed: 20270208, numRuns: 400 };
// The generated weeks include Berlin's change to daylight saving time.
const FIRST_DATE = '2027-03-18';
const DAY_COUNT = 20;
const NOW_MS = parseTime('04-05 12:00');

const dateArbitrary = fc
  .nat(DAY_COUNT)
  .map(index => addDays(FIRST_DATE, index));
const timeArbitrary = fc.nat(23).map(hour => toTimeOfDay(hour * 60));

// Whole-hour gaps make ties and exact 20-, 24- and 48-hour intervals common, and
// the surplus of "in"s makes long chains of unpaired punches.
const eventArbitrary = fc.record({
  gapHours: fc.oneof(fc.nat(12), fc.nat(26), fc.constantFrom(0, 20, 24, 48)),
  type: fc.constantFrom('in', 'in', 'out'),
  source: fc.constantFrom('app', 'app', 'admin', 'approved', 'pending'),
  dateOffset: fc.constantFrom(0, -1),
});

const scenarioArbitrary = fc
  .record({
    timezone: fc.constantFrom(
      'Asia/Kolkata',
      'Europe/Berlin',
      'Pacific/Kiritimati',
      'Pacific/Pago_Pago',
    ),
    shifts: fc.array(fc.tuple(dateArbitrary, timeArbitrary, timeArbitrary), {
      maxLength: DAY_COUNT,
      size: 'max',
    }),
    events: fc.array(eventArbitrary, { minLength: 20, maxLength: 50 }),
  })
  .map(({ timezone, shifts, events }) => {
    const scenario = {
      timezone,
      from: FIRST_DATE,
      to: addDays(FIRST_DATE, DAY_COUNT),
      shifts: shifts.map(shift => buildShift(...shift)),
      punches: [] as AttendanceInputs['punches'],
      pending_regularizations:
        [] as AttendanceInputs['pending_regularizations'],
    };
    let epochMs = Date.parse(FIRST_DATE);
    for (const [index, event] of events.entries()) {
      epochMs += event.gapHours * HOUR_MS;
      const id = `event-${index}`;
      const date = addDays(toLocalDate(epochMs, timezone), event.dateOffset);
      if (event.source === 'pending') {
        scenario.pending_regularizations.push({
          id,
          date,
          punch_type: event.type,
          proposed_time: toIsoInstant(epochMs),
        });
      } else {
        scenario.punches.push({
          ...buildPunchAt(event.type, epochMs),
          id,
          source: event.source === 'app' ? 'app' : 'regularized',
          regularized_date: event.source === 'approved' ? date : null,
        });
      }
    }
    return scenario;
  });

function computeFigures(scenario: Scenario) {
  return computeAttendance(buildInputs(scenario), NOW_MS).days.map(day => ({
    ...day,
    punches: day.punches.map(punch => [punch.type, punch.taken_at]),
    extra_punches: day.extra_punches.length,
  }));
}

/** Keeps what the server reads for `bounds`. */
function boundHistory(
  inputs: AttendanceInputs,
  bounds: HistoryBounds,
): AttendanceInputs {
  const isRead = ({ date }: { date: string }) => containsDate(bounds, date);
  return {
    ...inputs,
    plans: inputs.plans.filter(isRead),
    punches: inputs.punches.filter(punch =>
      containsInstant(bounds, Date.parse(punch.taken_at)),
    ),
    pending_regularizations: inputs.pending_regularizations.filter(isRead),
  };
}

function markArrivalOrder(punches: Punch[]): Punch[] {
  return punches.map((punch, index) => ({
    ...punch,
    synced_at: toIsoInstant(NOW_MS + index),
  }));
}

describe("a day's figures", () => {
  it('do not depend on the order in which punches arrive', () => {
    const shuffledArbitrary = scenarioArbitrary.chain(scenario =>
      fc
        .shuffledSubarray(scenario.punches, {
          minLength: scenario.punches.length,
        })
        .map(punches => ({ scenario, punches: markArrivalOrder(punches) })),
    );
    fc.assert(
      fc.property(shuffledArbitrary, ({ scenario, punches }) => {
        assert.deepEqual(
          computeFigures({ ...scenario, punches }),
          computeFigures(scenario),
        );
      }),
      RUN_OPTIONS,
    );
  });

  it("do not depend on the process's time zone", () => {
    const zoneArbitrary = fc.constantFrom(
      'Asia/Dubai',
      'America/Los_Angeles',
      'Pacific/Kiritimati',
    );
    fc.assert(
      fc.property(scenarioArbitrary, zoneArbitrary, (scenario, processZone) => {
        process.env.TZ = 'UTC';
        const expected = computeFigures(scenario);
        process.env.TZ = processZone;
        assert.notEqual(new Date(NOW_MS).getTimezoneOffset(), 0);
        assert.deepEqual(computeFigures(scenario), expected);
      }),
      { ...RUN_OPTIONS, numRuns: 100 },
    );
  });
});

describe('a bounded read of history', () => {
  const startArbitrary = fc
    .nat(DAY_COUNT * 24)
    .map(hour => Date.parse(FIRST_DATE) + hour * HOUR_MS);

  it('gives the same day as the full history', () => {
    fc.assert(
      fc.property(scenarioArbitrary, dateArbitrary, (scenario, date) => {
        const full = buildInputs({ ...scenario, from: date, to: date });
        const bounded = boundHistory(full, getRangeBounds(full));
        assert.deepEqual(
          computeAttendance(bounded, NOW_MS),
          computeAttendance(full, NOW_MS),
        );
      }),
      RUN_OPTIONS,
    );
  });

  it('gives the same unpaired punches and duty intervals as the full history', () => {
    fc.assert(
      fc.property(scenarioArbitrary, startArbitrary, (scenario, startMs) => {
        const getResult = (inputs: AttendanceInputs) => ({
          unpaired: pairPunches(inputs).unpaired.filter(
            ({ atMs }) => atMs >= startMs,
          ),
          duty: listDutyIntervals(inputs).filter(
            ({ endMs }) => endMs >= startMs,
          ),
        });
        const full = buildInputs(scenario);
        const bounded = boundHistory(
          full,
          getIntervalBounds({ startMs, endMs: parseTime('12-01 00:00') }),
        );
        assert.deepEqual(getResult(bounded), getResult(full));
      }),
      RUN_OPTIONS,
    );
  });
});
