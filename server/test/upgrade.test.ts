import assert from 'node:assert/strict';
import { cp, readFile, readdir } from 'node:fs/promises';
import { after, before, describe, it, type TestContext } from 'node:test';
import type { DayPlan } from '@muster/domain/schedule/schemas';
import pg from 'pg';
import { createTemporaryDatabase, dropDatabase } from '../../dev/database';
import {
  FIXTURES_DIRECTORY,
  fetchComparableBody,
  getFixturePaths,
  type FixtureManifest,
} from './support/stored-installation';
import { startTestServer, type TestServer } from './support/test-server';

async function restoreDatabase(
  dumpPath: string,
  additionalSql = '',
): Promise<string> {
  const databaseUrl = await createTemporaryDatabase();
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    await client.query(await readFile(dumpPath, 'utf8'));
    await client.query(additionalSql);
  } finally {
    await client.end();
  }
  return databaseUrl;
}

/** Pairing now reads the plans of more dates around a range. */
function omitAddedPlans(actual: DayPlan[], expected: DayPlan[]): DayPlan[] {
  return actual.filter(plan => expected.some(({ date }) => date === plan.date));
}

/** Removes the fields that a later version has added to a response. */
function omitAddedFields(actual: unknown, expected: unknown): unknown {
  if (Array.isArray(actual) && Array.isArray(expected)) {
    return actual.map((item, index) => omitAddedFields(item, expected[index]));
  }
  if (!(actual instanceof Object && expected instanceof Object)) {
    return actual;
  }
  return Object.fromEntries(
    Object.entries(expected).map(([name, value]) => {
      const field = Reflect.get(actual, name);
      const kept = name === 'plans' ? omitAddedPlans(field, value) : field;
      return [name, omitAddedFields(kept, value)];
    }),
  );
}

/** The change feed's positions now jump ahead in a database that was restored. */
function omitFeedCursors(body: unknown): unknown {
  return JSON.parse(JSON.stringify(body), (name, value) =>
    name === 'cursor' || name === 'change_cursor' ? undefined : value,
  );
}

/** A ticket's note is now the newest message of its thread. */
function previewTicketNotes(body: unknown): unknown {
  return JSON.parse(JSON.stringify(body), (_name, value) =>
    value?.last_message_preview && value.reviewer_note
      ? { ...value, last_message_preview: value.reviewer_note }
      : value,
  );
}

for (const version of await readdir(FIXTURES_DIRECTORY)) {
  const paths = getFixturePaths(version);
  const manifest: FixtureManifest = JSON.parse(
    await readFile(paths.manifest, 'utf8'),
  );
  const { adminKey, employee } = manifest;
  const isFirstRelease = version === '1.0.0';

  describe(`an installation stored by version ${version}`, () => {
    let server: TestServer;
    let migratedStartDate: string;

    before(async () => {
      server = await startTestServer({
        startTime: manifest.storedAt,
        environment: {
          DATABASE_URL: await restoreDatabase(paths.database),
          SECRET_KEY: manifest.secretKey,
        },
      });
      await cp(paths.media, server.environment.MEDIA_DIR, { recursive: true });
      const { body } = await server
        .createClient(adminKey)
        .get('/admin/company');
      migratedStartDate = body.attendance_starts_on;
      // Version 1.0 also counted absences from before the company was created.
      if (isFirstRelease) {
        await server.context.db.query(
          "UPDATE companies SET attendance_starts_on = '1900-01-01'",
        );
      }
    });

    after(async () => {
      await server.stop();
      await dropDatabase(server.environment.DATABASE_URL);
    });

    for (const [url, storedBody] of Object.entries(manifest.responses)) {
      it(`answers ${url} as it did`, async () => {
        const expectedBody = omitFeedCursors(
          isFirstRelease ? previewTicketNotes(storedBody) : storedBody,
        );
        const token = url.startsWith('/admin/')
          ? adminKey
          : employee.accessToken;
        const body = await fetchComparableBody(server.createClient(token), url);
        assert.deepEqual(omitAddedFields(body, expectedBody), expectedBody);
      });
    }

    if (isFirstRelease) {
      it('starts attendance on the day that the company was created', () => {
        assert.equal(migratedStartDate, '2027-02-08');
      });
    }

    it('decrypts bank details', async () => {
      const { body } = await server
        .createClient(adminKey)
        .get(`/admin/employees/${employee.id}`);
      assert.equal(body.bank_account, employee.bankAccount);
    });

    it('accepts a refresh token that it issued', async () => {
      const { body } = await server.anonymous.post('/auth/refresh', {
        refresh_token: employee.refreshToken,
      });
      assert.equal(body.employee_id, employee.id);
    });

    it('accepts a sign-in code that it mailed', async () => {
      const { body } = await server.anonymous.post(
        '/auth/verify',
        manifest.unusedSignIn,
      );
      assert.equal(body.employee_id, employee.id);
    });

    it('appends a new write to its change feed', async () => {
      const admin = server.createClient(adminKey);
      const holiday = await admin.post('/admin/holidays', {
        date: '2027-12-25',
        name: 'Test Holiday',
      });
      const { body } = await admin.get('/admin/changes?limit=1000');
      assert.equal(body.items.at(-1).id, holiday.body.id);
    });
  });
}

/** Upgrades the 1.0.0 installation, after `additionalSql` has run on its schema. */
async function startUpgradedServer(
  context: TestContext,
  additionalSql: string,
) {
  const paths = getFixturePaths('1.0.0');
  const manifest: FixtureManifest = JSON.parse(
    await readFile(paths.manifest, 'utf8'),
  );
  const databaseUrl = await restoreDatabase(
    paths.database,
    `SET search_path = public; ${additionalSql}`,
  );
  const server = await startTestServer({
    startTime: manifest.storedAt,
    environment: { DATABASE_URL: databaseUrl, SECRET_KEY: manifest.secretKey },
  });
  context.after(async () => {
    await server.stop();
    await dropDatabase(databaseUrl);
  });
  return { ...manifest, server };
}

it('dates the charges of leave that version 1.0.0 stored as yearly totals', async context => {
  const { server, employee } = await startUpgradedServer(
    context,
    `INSERT INTO company_policies
    SELECT id, '2027-12-01', 'location', 10, '22:00', '06:00', '{sat,sun}' FROM companies;
    INSERT INTO holidays (company_id, date, name) SELECT id, '2028-01-03', 'Test Holiday' FROM companies;
    INSERT INTO leave_requests (
      company_id, employee_id, leave_type_id, reason, status, created_at,
      unit, start_date, end_date, start_time, requested_hours, hours
    )
    SELECT company_id, employee_id, leave_type_id, 'Trip', 'pending', now(), request.*
    FROM leave_balances, (VALUES
      ('full', date '2027-12-30', date '2028-01-04', NULL, NULL, 24),
      ('hourly', '2028-02-01', '2028-02-01', time '02:00', 2, 2)
    ) AS request
    WHERE year = 2027;
    INSERT INTO leave_charges
    SELECT id, year, charge.hours
    FROM leave_requests
    JOIN (VALUES ('full', 2027, 16), ('full', 2028, 8), ('hourly', 2028, 2))
      AS charge (unit, year, hours) USING (unit)
    WHERE reason = 'Trip'`,
  );

  const client = server.createClient(employee.accessToken);
  const [hourly, full] = (await client.get('/leave-requests')).body.items;
  assert.deepEqual(full.counted_dates, [
    '2027-12-30',
    '2027-12-31',
    '2028-01-04',
  ]);
  assert.equal(hourly.start_time_date, '2028-02-02');
});

it('refunds leave that version 1.0.0 charged after the last day', async context => {
  const { server, employee } = await startUpgradedServer(
    context,
    `UPDATE employees SET left_on = '2027-12-30';
    INSERT INTO leave_requests (
      company_id, employee_id, leave_type_id, reason, status, created_at,
      unit, start_date, end_date, hours
    )
    SELECT company_id, employee_id, leave_type_id, 'Trip', 'pending', now(),
      'full', '2027-12-30', '2028-01-03', 24
    FROM leave_balances
    WHERE year = 2027;
    INSERT INTO leave_charges
    SELECT id, charge.* FROM leave_requests, (VALUES (2027, 16), (2028, 8)) AS charge
    WHERE reason = 'Trip'`,
  );

  const client = server.createClient(employee.accessToken);
  const [{ hours, charges, counted_dates }] = (
    await client.get('/leave-requests')
  ).body.items;
  assert.deepEqual(
    { hours, charges, counted_dates },
    {
      hours: 8,
      charges: [
        { year: 2027, hours: 8 },
        { year: 2028, hours: 0 },
      ],
      counted_dates: ['2027-12-30'],
    },
  );
});

it('gives a punch of version 1.0.0 a site only where its position proves one', async context => {
  const { server } = await startUpgradedServer(
    context,
    `INSERT INTO sites (company_id, name, lat, lng, radius_m)
    SELECT id, site.*, 77.5946, 200
    FROM companies, (VALUES ('Depot', 14), ('Mall', 15), ('Cinema', 15.001)) AS site;
    INSERT INTO punches (id, company_id, employee_id, type, taken_at, source, synced_at, lng, reason, lat, inside_site)
    SELECT gen_random_uuid(), company_id, employee_id, 'in', now(), 'app', now(), 77.5946, punch.*
    FROM (SELECT company_id, employee_id FROM punches LIMIT 1) AS owner, (VALUES
      ('at home', 12.9716, true),
      ('at a former home', 14.0017, true),
      ('relieving', 14, false),
      ('just outside', 14.0019, true),
      ('between two', 15, true),
      ('without a position', NULL, NULL)
    ) AS punch`,
  );

  const { rows } = await server.context.db.query(`
    SELECT reason, inside_site, (SELECT name FROM sites WHERE id = site_id)
    FROM punches
    WHERE source = 'app' AND reason IS NOT NULL`);
  assert.deepEqual(
    Object.fromEntries(
      rows.map(row => [row.reason, [row.inside_site, row.name]]),
    ),
    {
      'at home': [true, 'Head Office'],
      'at a former home': [true, 'Depot'],
      relieving: [false, 'Depot'],
      'just outside': [true, null],
      'between two': [true, null],
      'without a position': [null, null],
    },
  );
});

it('decides as one a batch of regularizations that version 1.0.0 stored', async context => {
  const { server, adminKey } = await startUpgradedServer(
    context,
    `INSERT INTO regularizations (id, company_id, employee_id, date, reason, created_at, punch_type, proposed_time)
    SELECT gen_random_uuid(), company_id, employee_id, '2027-01-12', 'No phone', '2027-01-13', request.*
    FROM (SELECT company_id, employee_id FROM punches LIMIT 1) AS owner, (VALUES
      ('in', timestamptz '2027-01-12 09:00+05:30'),
      ('out', '2027-01-12 17:00+05:30')
    ) AS request`,
  );
  const admin = server.createClient(adminKey);
  const listBatch = async () =>
    (await admin.get('/admin/regularizations?to=2027-01-12')).body.items;

  const [first] = await listBatch();
  await admin.patch(`/admin/regularizations/${first.id}`, {
    status: 'approved',
  });

  assert.deepEqual(
    (await listBatch()).map((item: { status: string }) => item.status),
    ['approved', 'approved'],
  );
});
