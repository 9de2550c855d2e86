import { randomUUID } from 'node:crypto';
import { getExpectedWork } from '@muster/domain/attendance/expected-work';
import type { PunchType } from '@muster/domain/punches/schemas';
import type { WorkShift } from '@muster/domain/schedule/work-date';
import type { Site } from '@muster/domain/sites/schemas';
import {
  HOUR_MS,
  MINUTE_MS,
  addDays,
  addMonths,
  getMonth,
  toIsoInstant,
} from '@muster/domain/time/calendar';
import sharp from 'sharp';
import { loadAttendanceInputs } from '../../server/src/features/attendance/service';
import type { EmployeeActor } from '../../server/src/core/auth/actors';
import type { Context } from '../../server/src/core/context';
import { storeMedia } from '../../server/src/features/media/service';
import {
  createRegularization,
  decideRegularization,
} from '../../server/src/features/regularizations/service';
import {
  PUNCHING_ROLES,
  SHIFT_SCENARIOS,
  type PunchingRole,
  type ShiftScenario,
} from './attendance-scenarios';
import { drawCameraScene } from './camera-scene';
import type { DemoSeed, Seeder } from './demo-seed';
import { sendPunches } from './upload';

export const HISTORY_DAYS = 63;
const SELFIE_WIDTH = 240;
const BREAK_AFTER_MS = 4 * HOUR_MS;
const ACCIDENTAL_OUT_MS = 2 * MINUTE_MS;
const OFFLINE_DELAY_MS = 40 * MINUTE_MS;
const REQUEST_DELAY_MS = 15 * HOUR_MS;
const DECISION_DELAY_MS = 18 * HOUR_MS;
/** About 30 m and 2 km from the site's centre. */
const LATITUDE_OFFSETS = { inside: 0.0003, outside: 0.018 };

interface EmployeeSeed extends DemoSeed {
  role: PunchingRole;
  employee: EmployeeActor;
  site: Site;
  selfie: Buffer;
}

interface PlannedPunch {
  type: PunchType;
  atMs: number;
  isMissed?: boolean;
  isOutsideSite?: boolean;
  isOffline?: boolean;
}

/** Employees are seeded concurrently, so they cannot share the seed's clock. */
function createContextAt({ context }: DemoSeed, epochMs: number): Context {
  return { ...context, clock: { now: () => epochMs } };
}

/** `age` varies the times by a few minutes, the same way on every run. */
function planPunches(
  { startMs, endMs }: WorkShift,
  age: number,
  scenario: ShiftScenario,
): PlannedPunch[] {
  const {
    arrivalOffset = ((age * 7) % 15) - 8,
    departureOffset = (age * 11) % 19,
  } = scenario;

  function planEndPunch(type: PunchType, atMs: number): PlannedPunch {
    return {
      type,
      atMs,
      isMissed: scenario.missedPunch === type,
      isOutsideSite: scenario.outsideSitePunch === type,
      isOffline: scenario.offlinePunch === type,
    };
  }

  const arrival = planEndPunch('in', startMs + arrivalOffset * MINUTE_MS);
  const departure = planEndPunch('out', endMs + departureOffset * MINUTE_MS);
  const hasBreak = age % 2 === 1 && !scenario.missedPunch;
  if (!hasBreak) {
    return [arrival, departure];
  }
  const breakStartMs = startMs + BREAK_AFTER_MS + (age % 12) * MINUTE_MS;
  const breakEndMs = breakStartMs + (30 + (age % 16)) * MINUTE_MS;
  return [
    arrival,
    { type: 'out', atMs: breakStartMs },
    { type: 'in', atMs: breakEndMs },
    departure,
  ];
}

async function seedPunch(seed: EmployeeSeed, punch: PlannedPunch) {
  const { employee, site, selfie, now } = seed;
  const delayMs = punch.isOffline ? OFFLINE_DELAY_MS : 0;
  const sentAtMs = Math.min(now, punch.atMs + delayMs);
  const context = createContextAt(seed, sentAtMs);
  const { path } = await storeMedia(context, employee, 'selfie', selfie);
  const record = {
    id: randomUUID(),
    type: punch.type,
    taken_at: toIsoInstant(punch.atMs),
    lat:
      site.lat + LATITUDE_OFFSETS[punch.isOutsideSite ? 'outside' : 'inside'],
    lng: site.lng,
    accuracy_m: 12,
    selfie_path: path,
  };
  const { results } = await sendPunches(context, employee, {
    sent_at: toIsoInstant(sentAtMs),
    punches: [record],
  });
  if (results[0]?.status !== 'accepted') {
    throw new Error(
      `The demo punch at ${record.taken_at} was rejected: ${results[0]?.code}.`,
    );
  }
  return record.id;
}

async function seedRegularization(
  seed: EmployeeSeed,
  shift: WorkShift,
  punch: PlannedPunch,
  { reason, decision }: NonNullable<ShiftScenario['regularization']>,
  replacedPunchId: string | null,
) {
  const { id } = await createRegularization(
    createContextAt(seed, shift.endMs + REQUEST_DELAY_MS),
    seed.employee,
    {
      date: shift.date,
      punch_type: punch.type,
      proposed_time: toIsoInstant(punch.atMs),
      replaces_punch_id: replacedPunchId,
      reason,
    },
  );
  if (decision) {
    const context = createContextAt(seed, shift.endMs + DECISION_DELAY_MS);
    await decideRegularization(context, seed.admin, id, decision);
  }
}

async function seedShift(seed: EmployeeSeed, shift: WorkShift, age: number) {
  const scenario = SHIFT_SCENARIOS[seed.role][age] ?? {};
  const punches = scenario.isAbsent ? [] : planPunches(shift, age, scenario);
  for (const punch of punches.filter(({ atMs }) => atMs <= seed.now)) {
    if (!punch.isMissed) {
      await seedPunch(seed, punch);
    } else if (scenario.regularization) {
      const replacedId = scenario.hasAccidentalOut
        ? await seedPunch(seed, {
            type: 'out',
            atMs: shift.startMs + ACCIDENTAL_OUT_MS,
          })
        : null;
      await seedRegularization(
        seed,
        shift,
        punch,
        scenario.regularization,
        replacedId,
      );
    }
  }
}

async function seedEmployee(seed: EmployeeSeed) {
  const { context, employee, role, today, now } = seed;
  const inputs = await loadAttendanceInputs(context.db, employee, {
    from: addDays(today, -HISTORY_DAYS),
    to: today,
  });
  const shifts = inputs.plans.flatMap(plan => {
    const expected =
      plan.is_employed && plan.date <= today && getExpectedWork(plan, inputs);
    return expected ? [{ date: plan.date, ...expected }] : [];
  });
  const endedShifts = shifts.filter(shift => shift.endMs <= now);
  // The office employee's current shift is left to whoever tries the app.
  const seededShifts = role === 'office' ? endedShifts : shifts;
  // `seedTimesheets` regularizes this shift once its month is closed.
  const missedShift =
    role === 'office' &&
    shifts.find(
      shift => getMonth(shift.date) === addMonths(getMonth(today), -1),
    );
  for (const [index, shift] of seededShifts.entries()) {
    if (shift !== missedShift) {
      await seedShift(seed, shift, endedShifts.length - index);
    }
  }
}

export const seedAttendance: Seeder = async seed => {
  const selfie = await sharp(Buffer.from(drawCameraScene(1)))
    .resize(SELFIE_WIDTH)
    .jpeg()
    .toBuffer();
  await Promise.all(
    PUNCHING_ROLES.map(role =>
      seedEmployee({
        ...seed,
        role,
        selfie,
        employee: seed.employees[role],
        site: role === 'night' ? seed.sites.depot : seed.sites.headOffice,
      }),
    ),
  );
};
