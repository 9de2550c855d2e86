import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';
import { assessPunch, type AssessmentContext } from '../src/punches/assessment';
import {
  getClockCorrectionMs,
  shouldWarnOfClockSkew,
} from '../src/punches/clock-skew';
import { getPunchState, listDutyIntervals } from '../src/punches/punch-state';
import {
  findUnmetRequirement,
  isFaceCountValid,
} from '../src/punches/requirements';
import type { PunchRecord } from '../src/punches/schemas';
import { getDistanceMeters } from '../src/sites/distance';
import { MINUTE_MS } from '../src/time/calendar';
import {
  POLICY,
  TIME_ZONE,
  buildInputs,
  buildPair,
  buildProposal,
  buildPunch,
  computeDay,
  parseTime,
  toInstant,
} from './support/attendance';

const MONDAY = '2027-02-08';
const SITE = { lat: 12.9716, lng: 77.5946, radius_m: 200 };

/** Assesses a complete "in", taken and received on 8 February at 09:00. */
function assessRecord(
  record: Partial<PunchRecord>,
  context: Partial<AssessmentContext> = {},
) {
  return assessPunch(
    {
      id: randomUUID(),
      type: 'in',
      taken_at: toInstant('02-08 09:00'),
      lat: SITE.lat,
      lng: SITE.lng,
      accuracy_m: 10,
      selfie_path: 'selfie.jpg',
      ...record,
    },
    {
      timezone: TIME_ZONE,
      policies: [POLICY],
      site: SITE,
      correctionMs: 0,
      nowMs: parseTime('02-08 09:00'),
      ...context,
    },
  );
}

describe('mode requirements', () => {
  const selfie = { selfie_path: 'selfie.jpg' };
  const position = { lat: 0, accuracy_m: 100 };
  const cases = [
    ['selfie', selfie, null],
    ['selfie', position, 'selfie_required'],
    ['location', position, null],
    ['location', selfie, 'location_required'],
    ['location', { lat: 0, accuracy_m: 100.1 }, 'location_inaccurate'],
    ['location', { lat: 0 }, 'location_inaccurate'],
    ['selfie_location', { ...selfie, ...position }, null],
    ['selfie_location', selfie, 'location_required'],
    ['selfie_location', position, 'selfie_required'],
  ] as const;

  for (const [mode, punch, expected] of cases) {
    it(`gives ${expected} in ${mode} mode for ${JSON.stringify(punch)}`, () => {
      assert.equal(findUnmetRequirement(punch, mode), expected);
    });
  }

  it('accepts exactly one face', () => {
    assert.deepEqual([0, 1, 2].map(isFaceCountValid), [false, true, false]);
  });
});

describe('the site check', () => {
  it('measures a degree of longitude at 60° north as 55.6 km', () => {
    const meters = getDistanceMeters(
      { lat: 60, lng: 179.5 },
      { lat: 60, lng: -179.5 },
    );
    assert.equal(Math.round(meters / 100), 556);
  });

  it('sets no flag inside the radius', () => {
    const { punch } = assessRecord({ lat: SITE.lat + 0.00179 });
    assert.deepEqual([punch.inside_site, punch.flags], [true, []]);
  });

  it('accepts and flags a punch outside the radius', () => {
    const { punch, rejectionCode } = assessRecord({ lat: SITE.lat + 0.00181 });
    assert.deepEqual(
      [rejectionCode, punch.inside_site, punch.flags],
      [null, false, ['outside_site']],
    );
  });

  it('leaves inside_site null without a site or a position', () => {
    assert.equal(assessRecord({}, { site: null }).punch.inside_site, null);
    assert.equal(
      assessRecord({ lat: null, lng: null }).punch.inside_site,
      null,
    );
  });

  it('flags a mocked position', () => {
    assert.deepEqual(assessRecord({ mocked: true }).punch.flags, [
      'mock_location',
    ]);
  });
});

describe("the phone's clock", () => {
  it('is corrected only when it is over 2 minutes off', () => {
    assert.equal(getClockCorrectionMs(0, 120_000), 0);
    assert.equal(getClockCorrectionMs(0, 120_001), 120_001);
    assert.equal(getClockCorrectionMs(120_001, 0), -120_001);
  });

  it('causes a warning above 5 minutes', () => {
    assert.equal(shouldWarnOfClockSkew(5 * MINUTE_MS), false);
    assert.equal(shouldWarnOfClockSkew(-6 * MINUTE_MS), true);
  });

  it('may not put a punch over 5 minutes in the future', () => {
    const atLimit = assessRecord({ taken_at: toInstant('02-08 09:05:00') });
    const overLimit = assessRecord({ taken_at: toInstant('02-08 09:05:01') });
    assert.equal(atLimit.rejectionCode, null);
    assert.equal(overLimit.rejectionCode, 'punch_in_future');
  });

  it('makes a punch offline when it arrives over 5 minutes late', () => {
    const atLimit = assessRecord({ taken_at: toInstant('02-08 08:55:00') });
    const overLimit = assessRecord({ taken_at: toInstant('02-08 08:54:59') });
    assert.deepEqual(atLimit.punch.flags, []);
    assert.deepEqual(overLimit.punch.flags, ['offline']);
  });
});

describe('a change from location to selfie_location mode on 8 February', () => {
  function assessWithoutSelfie(takenAt: string, receivedAt: string) {
    const { punch, rejectionCode } = assessRecord(
      { selfie_path: null, taken_at: toInstant(takenAt) },
      {
        nowMs: parseTime(receivedAt),
        policies: [
          { effective_on: '2027-01-01', attendance_mode: 'location' },
          { effective_on: MONDAY, attendance_mode: 'selfie_location' },
        ],
      },
    );
    return rejectionCode ?? punch.flags;
  }

  it('checks an earlier punch against the mode of its own day', () => {
    assert.deepEqual(assessWithoutSelfie('02-05 09:00', '02-20 09:00'), [
      'offline',
    ]);
  });

  it('accepts an offline punch in the old mode for a week', () => {
    assert.deepEqual(assessWithoutSelfie('02-14 09:00', '02-14 10:00'), [
      'offline',
      'old_mode',
    ]);
  });

  it('rejects the old mode after that week', () => {
    assert.equal(
      assessWithoutSelfie('02-15 09:00', '02-15 10:00'),
      'selfie_required',
    );
  });

  it('rejects the old mode from a phone that is online', () => {
    assert.equal(
      assessWithoutSelfie('02-08 09:00', '02-08 09:00'),
      'selfie_required',
    );
  });
});

describe('pairing', () => {
  const morningIn = buildPunch('in', '02-08 09:00');

  function buildRegularizedOut(time: string, date: string | null) {
    return buildPunch('out', time, {
      source: 'regularized',
      regularized_date: date,
    });
  }

  it('counts the earlier of two "in"s, whichever arrived first', () => {
    const laterIn = buildPunch('in', '02-08 09:05');
    const out = buildPunch('out', '02-08 17:00');
    const offlineIn = { ...morningIn, synced_at: toInstant('02-08 18:00') };
    const day = computeDay(MONDAY, { punches: [laterIn, out, offlineIn] });
    assert.deepEqual(day.punches, [offlineIn, out]);
    assert.deepEqual(day.extra_punches, [laterIn]);
  });

  it('counts a real "out" that precedes an approved one', () => {
    const punches = [
      morningIn,
      buildRegularizedOut('02-08 17:00', MONDAY),
      buildPunch('out', '02-08 16:00'),
    ];
    assert.equal(computeDay(MONDAY, { punches }).worked_minutes, 420);
  });

  it('pairs an "out" and the next "in" at the same instant', () => {
    const punches = [
      ...buildPair('02-08 13:00', '02-08 17:00'),
      ...buildPair('02-08 09:00', '02-08 13:00'),
    ];
    assert.equal(computeDay(MONDAY, { punches }).worked_minutes, 480);
  });

  it('does not let a real "out" close a stretch of over 20 hours', () => {
    const punches = [morningIn, buildPunch('out', '02-09 05:01')];
    assert.equal(computeDay(MONDAY, { punches }).status, 'missing_punch');
  });

  it('lets a regularized "out" close a stretch of over 20 hours', () => {
    const punches = [
      morningIn,
      buildPunch('out', '02-09 10:55'),
      buildRegularizedOut('02-09 11:00', MONDAY),
    ];
    assert.equal(computeDay(MONDAY, { punches }).worked_minutes, 26 * 60);
  });

  it('does not pair Monday\'s "in" with an "out" regularized for Tuesday evening', () => {
    const punches = [
      morningIn,
      buildRegularizedOut('02-09 17:00', '2027-02-09'),
    ];
    assert.equal(computeDay(MONDAY, { punches }).worked_minutes, 0);
  });

  it('closes no stretch of over 48 hours', () => {
    const punches = [morningIn, buildRegularizedOut('02-10 09:01', null)];
    assert.equal(computeDay(MONDAY, { punches }).worked_minutes, 0);
  });
});

describe('the punch state', () => {
  const punchedIn = buildInputs({ punches: [buildPunch('in', '02-08 09:00')] });

  it('offers "in" without any punch', () => {
    assert.equal(getPunchState(buildInputs({}), 0).nextType, 'in');
  });

  it('offers "out" until the stretch is 20 hours old', () => {
    assert.deepEqual(getPunchState(punchedIn, parseTime('02-09 04:59')), {
      nextType: 'out',
      openSinceMs: parseTime('02-08 09:00'),
      overdueAtMs: parseTime('02-09 05:00'),
      overdueInMs: null,
    });
  });

  it('flags the stretch and offers "in" from then on', () => {
    assert.deepEqual(getPunchState(punchedIn, parseTime('02-09 05:00')), {
      nextType: 'in',
      openSinceMs: null,
      overdueAtMs: null,
      overdueInMs: parseTime('02-08 09:00'),
    });
  });

  it('offers "out" after a pending "in"', () => {
    const inputs = buildInputs({
      pending_regularizations: [buildProposal('in', '02-08 09:00')],
    });
    assert.equal(
      getPunchState(inputs, parseTime('02-08 17:00')).nextType,
      'out',
    );
  });
});

describe('duty intervals', () => {
  it('leaves out breaks and ends an open stretch at its 20-hour flag', () => {
    const punches = [
      ...buildPair('02-08 09:00', '02-08 13:00'),
      buildPunch('in', '02-08 14:00'),
    ];
    assert.deepEqual(listDutyIntervals(buildInputs({ punches })), [
      { startMs: parseTime('02-08 09:00'), endMs: parseTime('02-08 13:00') },
      { startMs: parseTime('02-08 14:00'), endMs: parseTime('02-09 10:00') },
    ]);
  });
});
