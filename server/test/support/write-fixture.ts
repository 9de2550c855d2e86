/** Stores an installation of this version, which every later version must open. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { cp, mkdir, rm, writeFile } from 'node:fs/promises';
import type { Endpoint } from '@muster/domain/api/endpoint';
import { toIsoInstant } from '@muster/domain/time/calendar';
import packageManifest from '../../package.json';
import { runTransaction } from '../../src/core/db/transaction';
import { listTableNames } from './database-snapshot';
import { sendPunchBatch } from './punches';
import {
  ENDPOINTS,
  createRouteSamples,
  isAdminRoute,
} from './samples/route-samples';
import { formatUrl, type SampleRequest } from './samples/sample-request';
import { OWNER_DETAILS, createSampleScenario } from './samples/sample-scenario';
import {
  fetchComparableBody,
  getFixturePaths,
  type FixtureManifest,
} from './stored-installation';
import { startTestServer } from './test-server';

/** Comments, psql's own commands, and settings that differ between PostgreSQL versions. */
const UNPORTABLE_LINE = /^(--|\\|SET |$)/;

const server = await startTestServer();
const scenario = await createSampleScenario(server);
const { company, owner } = scenario;
const samples = createRouteSamples(scenario);

/** A payslip's PDF and an export are rendered for each request, so their bytes may change. */
function readsStoredData({ method, download, path }: Endpoint): boolean {
  return method === 'GET' && (!download || path.includes('/media/'));
}

async function fillDatabase(): Promise<SampleRequest[]> {
  await samples.sendEveryWrite();
  await company.admin.post('/admin/punches', {
    employee_id: owner.id,
    type: 'out',
    taken_at: '2027-02-07T16:30:00+05:30',
    reason: 'Battery was flat',
  });
  const malformedPunch = { id: randomUUID() };
  await sendPunchBatch(owner, server.clock.now(), [malformedPunch]);

  const reads: SampleRequest[] = [];
  for (const endpoint of ENDPOINTS.filter(readsStoredData)) {
    reads.push(await samples.buildRequest(endpoint));
  }
  await company.admin.patch(`/admin/employees/${owner.id}`, {
    is_field: false,
  });
  await samples.sendSample('POST /admin/pay-periods/:month/close');
  // The closed period gets an adjustment, and the import a remembered answer.
  await company.admin.upload(
    '/admin/imports/holidays?columns=Decided=ignore',
    Buffer.from('Date,Name,Decided\n2027-01-04,Founding Day,2026-12-01'),
    {},
  );
  return reads;
}

/** The lock keeps the last write's change in `pending_changes` during the dump. */
function dumpDatabase(): Promise<string> {
  return runTransaction(server.context.db, async db => {
    await db.query('LOCK TABLE changes IN SHARE MODE');
    await samples.sendSample('POST /admin/announcements');
    const options = ['--inserts', '--no-owner', '--no-privileges'];
    return execFileSync('pg_dump', [
      ...options,
      server.environment.DATABASE_URL,
    ])
      .toString()
      .split('\n')
      .filter(line => !UNPORTABLE_LINE.test(line))
      .join('\n');
  });
}

async function recordResponses(reads: SampleRequest[]) {
  const responses: FixtureManifest['responses'] = {};
  for (const request of reads) {
    const client = isAdminRoute(request.endpoint) ? company.admin : owner;
    const url = formatUrl(request);
    responses[url] = await fetchComparableBody(client, url);
  }
  return responses;
}

try {
  const reads = await fillDatabase();
  const code = await server.requestCode(owner.email);
  const dump = await dumpDatabase();
  const tableNames = await listTableNames(server.context.db);
  const emptyTables = tableNames.filter(
    name => !dump.includes(`INSERT INTO public.${name} `),
  );
  assert.deepEqual(emptyTables, []);
  const manifest: FixtureManifest = {
    storedAt: toIsoInstant(server.clock.now()),
    secretKey: server.environment.SECRET_KEY,
    adminKey: company.adminKey,
    employee: {
      id: owner.id,
      accessToken: owner.getAccessToken(),
      refreshToken: owner.refreshToken,
      bankAccount: OWNER_DETAILS.bank_account,
    },
    unusedSignIn: { email: owner.email, code },
    responses: await recordResponses(reads),
  };

  const paths = getFixturePaths(packageManifest.version);
  await rm(paths.directory, { recursive: true, force: true });
  await mkdir(paths.directory, { recursive: true });
  await writeFile(paths.database, `${dump}\n`);
  await writeFile(paths.manifest, `${JSON.stringify(manifest)}\n`);
  await cp(server.environment.MEDIA_DIR, paths.media, { recursive: true });
} finally {
  await server.stop();
}
