import { randomUUID } from 'node:crypto';
import type { CompanyPatch } from '@muster/domain/company/schemas';
import type { EmployeePatch } from '@muster/domain/employees/schemas';
import sharp from 'sharp';
import { drawCameraScene } from '../../../dev/demo/camera-scene';
import { DEMO_LOGINS } from '../../../dev/demo/logins';
import { insertSession } from '../../../server/src/features/auth/session-queries';
import {
  buildPunchRecord,
  sendPunchBatch,
} from '../../../server/test/support/punches';
import {
  requireSuccess,
  type TestClient,
} from '../../../server/test/support/test-client';
import type { TestCompany } from '../../../server/test/support/test-company';
import type { TestServer } from '../../../server/test/support/test-server';
import type { Harness } from '../support/harness';
import { addUserShortOfLeave } from './leave-user';
import { addRehiredUser } from './rehired-user';
import {
  addLeaverWithUnpaidDays,
  addUserWithLateChanges,
} from './timesheet-users';

/** A Thursday afternoon, so that the week and the shift are both under way. */
export const CATALOGUE_START_TIME = '2027-02-11T14:16:00+05:30';

export interface User {
  id: string;
  email: string;
  /** The admin client of the user's company. */
  admin: TestClient;
  isSignedOut?: boolean;
}

export type UserFactories = Awaited<ReturnType<typeof seedUsers>>;
export type UserName = keyof UserFactories;

export async function createEmployeeClient(server: TestServer, id: string) {
  const { db, tokens, clock } = server.context;
  const session = await insertSession(db, id, new Date(clock.now()));
  return server.createClient(tokens.signAccessToken(session, clock.now()));
}

async function punchInWithSelfie(server: TestServer, employeeId: string) {
  const client = await createEmployeeClient(server, employeeId);
  const photo = await sharp(Buffer.from(drawCameraScene(1)))
    .jpeg()
    .toBuffer();
  const selfie = await requireSuccess(
    client.upload('/media', photo, { kind: 'selfie' }),
  );
  await sendPunchBatch(client, server.clock.now(), [
    buildPunchRecord('in', '02-11 09:04', { selfie_path: selfie.path }),
  ]);
}

/** Moves today's shift an hour later and back, and publishes one more day. */
async function changeRelieverRoster(admin: TestClient, employee_id: string) {
  const changes = [
    { date: '2027-02-11', start_time: '16:00' },
    { date: '2027-02-11', start_time: '15:00' },
    { date: '2027-02-20', start_time: '15:00' },
  ];
  for (const change of changes) {
    const shift = { ...change, employee_id, kind: 'work', end_time: '23:00' };
    await requireSuccess(admin.put('/admin/shifts', { shifts: [shift] }));
  }
}

/**
 * Adds the demo company, and returns a factory for each user. Scenarios that
 * write records use the factories that create a new employee on every call.
 */
export async function seedUsers({ server, seedDemoCompany }: Harness) {
  const demo = await seedDemoCompany();
  await punchInWithSelfie(server, demo.employees.office.employeeId);
  await changeRelieverRoster(demo.admin, demo.employees.reliever.employeeId);
  // An earlier start would make every past shift an absence, which Home warns of.
  const createNewCompany = (settings?: CompanyPatch) =>
    server.createCompany({ attendance_starts_on: '2027-02-10', ...settings });
  const emptyCompany = await createNewCompany();
  const earlyShiftCompany = await createNewCompany({
    shift_start: '04:00',
    shift_end: '11:00',
  });

  function getDemoUser(role: keyof typeof demo.employees): User {
    return {
      id: demo.employees[role].employeeId,
      email: DEMO_LOGINS[role].email,
      admin: demo.admin,
    };
  }

  async function addUser(
    company: TestCompany,
    fields?: EmployeePatch,
  ): Promise<User> {
    const { id, email } = await company.addEmployee(fields);
    return { id, email, admin: company.admin };
  }

  async function addPunchedInUser(company: TestCompany, inTime: string) {
    const user = await addUser(company);
    const client = await createEmployeeClient(server, user.id);
    await sendPunchBatch(client, server.clock.now(), [
      buildPunchRecord('in', inTime),
    ]);
    return user;
  }

  return {
    office: async () => getDemoUser('office'),
    field: async () => getDemoUser('field'),
    fieldOnIphone: async () => getDemoUser('field'),
    night: async () => getDemoUser('night'),
    async reliever() {
      const user = getDemoUser('reliever');
      // The visit of an earlier variant has marked the changes as seen.
      await server.context.db.query(
        'UPDATE plan_changes SET seen = false WHERE employee_id = $1',
        [user.id],
      );
      return user;
    },
    withoutRoster: () => addUser(emptyCompany, { rostered_only: true }),
    leaver: async () => getDemoUser('leaver'),
    leaverWithUnpaidDays: () => addLeaverWithUnpaidDays(server),
    withLateChanges: () => addUserWithLateChanges(server),
    shortOfLeave: () => addUserShortOfLeave(server),
    rehired: () => addRehiredUser(server),
    withoutRecords: () => addUser(emptyCompany),
    async absentLastMonth() {
      return addUser(
        await server.createCompany({ attendance_starts_on: '2027-01-28' }),
      );
    },
    async withSelfieMode() {
      return addUser(await createNewCompany({ attendance_mode: 'selfie' }));
    },
    beingDeactivated: () => addUser(emptyCompany),
    async withoutEmail() {
      const user = await addUser(emptyCompany, {
        email: null,
        code: randomUUID().slice(0, 8),
      });
      const { code } = await requireSuccess(
        user.admin.post(`/admin/employees/${user.id}/activation-codes`, {}),
      );
      await server.anonymous.post('/auth/activate', {
        code,
        device_name: 'Google Pixel 8',
      });
      return user;
    },
    joiner: () =>
      addUser(emptyCompany, {
        onboarding_status: 'draft',
        full_name: undefined,
      }),
    async signedOut(): Promise<User> {
      return { ...(await addUser(emptyCompany)), isSignedOut: true };
    },
    async onDutyAtPeriodEnd() {
      const company = await server.createCompany({
        attendance_starts_on: '2027-02-09',
        pay_period_start_day: 11,
        shift_start: '23:00',
        shift_end: '15:00',
      });
      return addPunchedInUser(company, '02-10 23:00');
    },
    pastShiftEnd: () => addPunchedInUser(earlyShiftCompany, '02-11 04:00'),
    inSinceYesterday: () => addPunchedInUser(emptyCompany, '02-10 20:30'),
  };
}
