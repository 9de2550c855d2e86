import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { MINUTE_MS } from '../src/time/calendar';
import type { Fix } from '../src/tracking/movement';
import { decideTracking, type TrackingFacts } from '../src/tracking/policy';
import { summarizeTrackingDay } from '../src/tracking/status';
import { applyFix, getLogForDate } from '../src/tracking/tracking-log';
import {
  buildInputs,
  buildPair,
  buildPunch,
  parseTime,
} from './support/attendance';

const IN_AT_MS = parseTime('02-08 09:00');
const METERS_PER_DEGREE = 111_195;
const EMPTY_LOG = getLogForDate(undefined, '2027-02-08', IN_AT_MS);
const ON_DUTY: TrackingFacts = {
  isField: true,
  punchState: { onDutySinceMs: IN_AT_MS, overdueInMs: null },
  locationAccess: 'always',
  batteryPercent: 80,
};

function buildFix(minute: number, northMeters = 0, accuracyMeters = 8): Fix {
  const atMs = IN_AT_MS + minute * MINUTE_MS;
  return { atMs, lat: northMeters / METERS_PER_DEGREE, lng: 0, accuracyMeters };
}

/** One fix a minute, from minute 0 to `lastMinute`. */
function buildWalk(lastMinute: number, metersPerMinute: number): Fix[] {
  return Array.from({ length: lastMinute + 1 }, (_item, minute) =>
    buildFix(minute, minute * metersPerMinute),
  );
}

function applyFixes(fixes: Fix[], facts = ON_DUTY, initialLog = EMPTY_LOG) {
  let log = initialLog;
  const pointMinutes: number[] = [];
  for (const fix of fixes) {
    const result = applyFix(facts, log, fix);
    log = result.log;
    if (result.isPoint) {
      pointMinutes.push((fix.atMs - IN_AT_MS) / MINUTE_MS);
    }
  }
  return { log, pointMinutes, decision: decideTracking(facts, log.movement) };
}

describe('decision', () => {
  const cases: [string, Partial<TrackingFacts>, string][] = [
    ['non-field staff', { isField: false }, 'not_field'],
    [
      'no open "in"',
      { punchState: { onDutySinceMs: null, overdueInMs: null } },
      'punched_out',
    ],
    [
      'an overdue "in"',
      { punchState: { onDutySinceMs: null, overdueInMs: IN_AT_MS } },
      'punch_overdue',
    ],
    ['a denied permission', { locationAccess: 'none' }, 'no_permission'],
    ['a battery at 19%', { batteryPercent: 19 }, 'low_battery'],
    ['a battery at 20%', { batteryPercent: 20 }, 'moving'],
    ['an unknown battery level', { batteryPercent: null }, 'moving'],
  ];
  for (const [name, facts, expectedReason] of cases) {
    test(`the reason for ${name} is ${expectedReason}`, () => {
      const { reason } = decideTracking({ ...ON_DUTY, ...facts }, null);
      assert.equal(reason, expectedReason);
    });
  }
});

describe('thinning', () => {
  test('a moving phone records every 2 minutes', () => {
    assert.deepEqual(
      applyFixes(buildWalk(8, 80)).pointMinutes,
      [0, 2, 4, 6, 8],
    );
  });

  test('a still phone slows to every 10 minutes', () => {
    assert.deepEqual(
      applyFixes(buildWalk(30, 0)).pointMinutes,
      [0, 2, 4, 6, 16, 26],
    );
  });

  test('a low battery overrides both other intervals', () => {
    const facts = { ...ON_DUTY, batteryPercent: 10 };
    for (const metersPerMinute of [0, 80]) {
      const { pointMinutes } = applyFixes(
        buildWalk(30, metersPerMinute),
        facts,
      );
      assert.deepEqual(pointMinutes, [0, 15, 30]);
    }
  });

  test('a fix that is a few seconds early is recorded', () => {
    assert.deepEqual(
      applyFixes([buildFix(0), buildFix(1.9, 160)]).pointMinutes,
      [0, 1.9],
    );
  });

  test('movement after stillness is recorded without waiting 10 minutes', () => {
    const { pointMinutes } = applyFixes([
      ...buildWalk(18, 0),
      buildFix(19, 200),
    ]);
    assert.deepEqual(pointMinutes.slice(-2), [16, 19]);
  });

  test('a clock that is set back does not stall recording', () => {
    assert.deepEqual(
      applyFixes([buildFix(60), buildFix(5, 160)]).pointMinutes,
      [60, 5],
    );
  });

  test('a fix from before the "in" leaves no trace', () => {
    assert.deepEqual(applyFix(ON_DUTY, EMPTY_LOG, buildFix(-1)), {
      log: EMPTY_LOG,
      isPoint: false,
    });
  });
});

describe('movement', () => {
  test('GPS jitter is neither movement nor distance', () => {
    const { log, decision } = applyFixes([
      buildFix(0),
      buildFix(2, 40),
      buildFix(4, -300, 400),
      buildFix(6, -35),
    ]);
    assert.deepEqual([decision.reason, log.distanceMeters], ['still', 0]);
  });

  test('steps below the jitter threshold add up to movement', () => {
    const { log, decision } = applyFixes(buildWalk(20, 30));
    assert.deepEqual(
      [decision.reason, Math.round(log.distanceMeters)],
      ['moving', 600],
    );
  });

  test('an inaccurate first fix does not mask later movement', () => {
    const fixes = [buildFix(0, 0, 2000), ...buildWalk(8, 80).slice(1)];
    assert.equal(applyFixes(fixes).decision.reason, 'moving');
  });

  test('travel during a break adds no distance', () => {
    const { log } = applyFixes([buildFix(0)]);
    const punchState = { onDutySinceMs: buildFix(60).atMs, overdueInMs: null };
    const afterBreak = applyFixes(
      [buildFix(60, 5000)],
      { ...ON_DUTY, punchState },
      log,
    );
    assert.equal(afterBreak.log.distanceMeters, 0);
  });
});

describe('gaps', () => {
  const openDay = buildInputs({ punches: [buildPunch('in', '02-08 09:00')] });
  const nowMs = parseTime('02-08 10:05');

  test('over 20 minutes on duty without a fix is a gap', () => {
    const { log } = applyFixes([buildFix(0), buildFix(15), buildFix(60)]);
    assert.deepEqual(summarizeTrackingDay(ON_DUTY, log, openDay, nowMs).gaps, [
      { startMs: parseTime('02-08 09:15'), endMs: parseTime('02-08 10:00') },
    ]);
  });

  test('a break is not a gap', () => {
    const { log } = applyFixes([buildFix(0), buildFix(60)]);
    const inputs = buildInputs({
      punches: [
        ...buildPair('02-08 09:00', '02-08 09:10'),
        buildPunch('in', '02-08 10:00'),
      ],
    });
    assert.deepEqual(
      summarizeTrackingDay(ON_DUTY, log, inputs, nowMs).gaps,
      [],
    );
  });

  test('duty before tracking was enabled on this phone is not a gap', () => {
    const log = { ...EMPTY_LOG, enabledAtMs: parseTime('02-08 10:00') };
    assert.deepEqual(
      summarizeTrackingDay(ON_DUTY, log, openDay, nowMs).gaps,
      [],
    );
  });
});
