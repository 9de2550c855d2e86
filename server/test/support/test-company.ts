import { randomUUID } from 'node:crypto';
import type { CompanyPatch } from '@muster/domain/company/schemas';
import type { Employee, EmployeePatch } from '@muster/domain/employees/schemas';
import type { MediaKind } from '@muster/domain/media/schemas';
import type { Site } from '@muster/domain/sites/schemas';
import { authenticateAdmin } from '../../src/core/auth/authenticate';
import { insertSession } from '../../src/features/auth/session-queries';
import { createCompany } from '../../src/features/company/service';
import type { Context } from '../../src/core/context';
import { createJpeg } from './sample-files';
import { createTestClient, requireSuccess } from './test-client';

const JOINED_ON = '2026-01-01';

export const TEST_SITE = {
  name: 'Head Office',
  lat: 12.9716,
  lng: 77.5946,
  radius_m: 200,
};

export type TestCompany = Awaited<ReturnType<typeof createTestCompany>>;
export type TestEmployee = Awaited<ReturnType<typeof signInTestEmployee>>;

/** Signs a token for each request, so that a test can move the clock freely. */
async function signInTestEmployee(
  context: Context,
  serverUrl: string,
  { id, email }: Employee & { email: string },
) {
  const { db, tokens, clock } = context;
  const session = await insertSession(db, id, new Date(clock.now()));
  const getAccessToken = () => tokens.signAccessToken(session, clock.now());
  const client = createTestClient(serverUrl, getAccessToken);

  return {
    ...client,
    id,
    email,
    getAccessToken,
    refreshToken: tokens.signRefreshToken(session),
    /** Uploads a small JPEG, and returns its path. */
    async uploadPhoto(kind: MediaKind): Promise<string> {
      const media = await requireSuccess(
        client.upload('/media', await createJpeg(), { kind }),
      );
      return media.path;
    },
  };
}

/** Asia/Kolkata, INR, location mode, 09:00–17:00, 10 minutes' grace, weekends off. */
export async function createTestCompany(
  context: Context,
  serverUrl: string,
  overrides?: CompanyPatch,
) {
  const { id, admin_key: adminKey } = await createCompany(context, 'test', {
    name: 'Test Company',
    timezone: 'Asia/Kolkata',
    currency: 'INR',
    attendance_starts_on: JOINED_ON,
    attendance_mode: overrides?.attendance_mode ?? 'location',
  });
  const admin = createTestClient(serverUrl, () => adminKey);
  await requireSuccess(
    admin.patch('/admin/company', {
      // Tests upload a whole history at once.
      max_offline_days: 3660,
      ...overrides,
    }),
  );
  const site: Site = await requireSuccess(
    admin.post('/admin/sites', TEST_SITE),
  );

  return {
    id,
    site,
    admin,
    adminKey,
    adminActor: await authenticateAdmin(context, adminKey),
    /** Adds an approved employee of `site`, and returns a signed-in client. */
    async addEmployee(fields: EmployeePatch = {}) {
      const employee = await requireSuccess(
        admin.post('/admin/employees', {
          email: `employee-${randomUUID().slice(0, 8)}@example.com`,
          full_name: 'Test Employee',
          onboarding_status: 'approved',
          joined_on: JOINED_ON,
          site_id: site.id,
          ...fields,
        }),
      );
      return signInTestEmployee(context, serverUrl, employee);
    },
  };
}
