import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';
import { assessPunch, type AssessmentContext } from '../src/punches/assessment';
import {
  getClockCorrectionMs,
  shouldWarnOfClockSkew,
} from '../src/punches/clock-skew';
import type { PunchRules } from '../src/punches/mode-check';
import {
  findUnmetRequirement,
  isFaceCountValid,
} from '../src/punches/requirements';
import type { PunchRecord } from '../src/punches/schemas';
import { getDistanceMeters } from '../src/sites/distance';
import { MINUTE_MS } from '../src/time/calendar';
import { parseTime, toInstant } from './support/attendance';
import { OFFICE, buildSiteSources } from './support/sites';

const RULES: PunchRules = {
  attendance_mode: 'selfie_location',
  earlier_modes: [],
  max_offline_days: 14,
};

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
      lat: OFFICE.lat,
      lng: OFFICE.lng,
      accuracy_m: 10,
      selfie_path: 'selfie.jpg',
      ...record,
    },
    {
      rules: RULES,
      siteSources: buildSiteSources(),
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
    const { punch } = assessRecord({ lat: OFFICE.lat + 0.00179 });
    assert.deepEqual([punch.inside_site, punch.flags], [true, []]);
  });

  it('accepts and flags a punch outside the radius', () => {
    const { punch, rejectionCode } = assessRecord({
      lat: OFFICE.lat + 0.00181,
    });
    assert.deepEqual(
      [rejectionCode, punch.inside_site, punch.flags],
      [null, false, ['outside_site']],
    );
  });

  it('leaves inside_site null without a site or a position', () => {
    assert.equal(
      assessRecord({}, { siteSources: buildSiteSources({ site_id: null }) })
        .punch.inside_site,
      null,
    );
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

describe('a punch that arrives late', () => {
  it('is accepted for max_offline_days', () => {
    const nowMs = parseTime('02-22 09:00');
    assert.equal(assessRecord({}, { nowMs }).rejectionCode, null);
  });

  it('is refused after that', () => {
    const nowMs = parseTime('02-22 09:01');
    assert.equal(assessRecord({}, { nowMs }).rejectionCode, 'punch_too_old');
  });
});

describe('a change from location to selfie_location mode on 8 February at 12:00', () => {
  const rules: PunchRules = {
    ...RULES,
    earlier_modes: [
      { attendance_mode: 'location', ended_at: toInstant('02-08 12:00') },
    ],
  };

  function assessWithoutSelfie(
    takenAt: string,
    receivedAt: string,
    toldMode?: PunchRecord['attendance_mode'],
  ) {
    const { punch, rejectionCode } = assessRecord(
      {
        selfie_path: null,
        taken_at: toInstant(takenAt),
        attendance_mode: toldMode,
      },
      { nowMs: parseTime(receivedAt), rules },
    );
    return rejectionCode ?? punch.flags;
  }

  it('checks a punch of that morning against the mode of its instant', () => {
    assert.deepEqual(assessWithoutSelfie('02-08 09:00', '02-08 17:00'), [
      'offline',
    ]);
  });

  it('accepts an offline punch in the old mode for max_offline_days', () => {
    assert.deepEqual(assessWithoutSelfie('02-22 09:00', '02-22 10:00'), [
      'offline',
      'old_mode',
    ]);
  });

  it('rejects the old mode after that', () => {
    assert.equal(
      assessWithoutSelfie('02-23 09:00', '02-23 10:00'),
      'selfie_required',
    );
  });

  it('rejects the old mode from a phone that is online', () => {
    assert.equal(
      assessWithoutSelfie('02-08 12:01', '02-08 12:01'),
      'selfie_required',
    );
  });

  it('accepts the old mode from a phone that had last been told of it', () => {
    assert.deepEqual(
      assessWithoutSelfie('02-08 12:01', '02-08 12:01', 'location'),
      ['old_mode'],
    );
  });

  it('rejects the old mode from an offline phone that knew the new one', () => {
    assert.equal(
      assessWithoutSelfie('02-09 09:00', '02-09 10:00', 'selfie_location'),
      'selfie_required',
    );
  });

  it('rejects a told mode that the company never had', () => {
    const record = { lat: null, lng: null, attendance_mode: 'selfie' } as const;
    assert.equal(
      assessRecord(record, { rules }).rejectionCode,
      'location_required',
    );
  });
});
