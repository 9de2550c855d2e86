import assert from 'node:assert/strict';
import { execFileSync, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, describe, it } from 'node:test';
import { REQUEST_ID_HEADER } from '@muster/domain/api/headers';
import pidtree from 'pidtree';
import { createTemporaryDatabase, dropDatabase } from '../../dev/database';
import { startMailCatcher } from '../../dev/mail/mail-catcher';
import { closeContext, createContext } from '../src/core/context';
import { SERVER_DIRECTORY } from '../src/paths';
import { readSettings } from '../src/core/settings';
import { breakDirectory } from './support/break-directory';
import { lockTable } from './support/database-faults';
import { publishTestPayslip, readPdfPages } from './support/payslips';
import { SAMPLE_PDF, createImage } from './support/sample-files';
import { createTestClient, requireSuccess } from './support/test-client';
import { createTestCompany } from './support/test-company';
import { openTestSocket } from './support/test-socket';
import { waitUntil } from './support/wait-until';

const START_TIMEOUT_MS = 120_000;

execFileSync(process.execPath, [join(SERVER_DIRECTORY, 'build.js')]);

const mailCatcher = await startMailCatcher();
const settings = {
  DATABASE_URL: await createTemporaryDatabase(),
  DATABASE_POOL_SIZE: '3',
  SMTP_URL: mailCatcher.smtpUrl,
  MAIL_FROM: 'muster@example.com',
  SECRET_KEY: 'a-secret-key-for-the-release-build-tests',
  MEDIA_DIR: await mkdtemp(join(tmpdir(), 'muster-media-')),
  PORT: '0',
};
const context = createContext(readSettings(settings));
const children: ChildProcess[] = [];

after(async () => {
  children.forEach(child => child.kill('SIGKILL'));
  await closeContext(context);
  await mailCatcher.stop();
  await dropDatabase(settings.DATABASE_URL);
  await rm(settings.MEDIA_DIR, { recursive: true });
});

function spawnServer(environment: Record<string, string>) {
  const child = spawn(
    process.execPath,
    [join(SERVER_DIRECTORY, 'dist/main.js')],
    { env: environment },
  );
  children.push(child);
  const output = { stdout: '', stderr: '' };
  child.stdout.on('data', chunk => (output.stdout += chunk));
  child.stderr.on('data', chunk => (output.stderr += chunk));
  const exitCode = once(child, 'close').then(([code]) => code);
  return { child, output, exitCode };
}

async function startServer() {
  const server = spawnServer(settings);
  const port = await waitUntil(() => {
    assert.equal(server.child.exitCode, null, server.output.stderr);
    return /"port":(\d+),"msg":"listening"/.exec(server.output.stdout)?.[1];
  }, START_TIMEOUT_MS);
  return { ...server, url: `http://127.0.0.1:${port}` };
}

const [first, second] = await Promise.all([startServer(), startServer()]);
const company = await createTestCompany(context, first.url);

/** Sends the requests to each process in turn, and returns their statuses. */
async function postAlternately(
  requestCount: number,
  path: string,
  body: object,
) {
  const statuses: number[] = [];
  for (let index = 0; index < requestCount; index++) {
    const { url } = index % 2 === 0 ? first : second;
    statuses.push((await createTestClient(url).post(path, body)).status);
  }
  return statuses;
}

describe('two processes of the release build', () => {
  it('apply each migration once when they start together', async () => {
    const log = first.output.stdout + second.output.stdout;
    const migrationFiles = await readdir(join(SERVER_DIRECTORY, 'migrations'));
    assert.equal(
      log.match(/migration applied/g)?.length,
      migrationFiles.length,
    );
  });

  it('share the limit of 5 codes for an address', async () => {
    const statuses = await postAlternately(7, '/auth/request-link', {
      email: 'codes@example.com',
    });
    assert.deepEqual(statuses, [...Array(5).fill(202), 429, 429]);
  });

  it('share the limit of 20 tries for an address', async () => {
    const statuses = await postAlternately(22, '/auth/verify', {
      email: 'tries@example.com',
      code: '000000',
    });
    assert.deepEqual(statuses, [...Array(20).fill(401), 429, 429]);
  });

  it('share the limit of 3,000 requests for an employee', async () => {
    const employee = await company.addEmployee();
    // This process stands for a third server, which has counted most of the requests.
    for (let index = 0; index < 2900; index++) {
      await context.rateLimits.consumeRequest(employee.id);
    }
    const statuses: number[] = [];
    for (const { url } of [first, second]) {
      const client = createTestClient(url, employee.getAccessToken);
      for (let index = 0; index < 100; index++) {
        statuses.push((await client.get('/notifications')).status);
      }
    }
    // A process reports in blocks of 100, so the excess shows at the end of its block.
    assert.deepEqual(statuses, [...Array(199).fill(200), 429]);
  });

  it("close a leaver's socket on the process that did not deactivate them", async () => {
    const employee = await company.addEmployee();
    const stream = await openTestSocket(second.url, employee.getAccessToken());
    assert.ok(stream.isSubscribed);
    await company.admin.patch(`/admin/employees/${employee.id}`, {
      active: false,
    });
    assert.equal(await waitUntil(() => stream.closeCode), 4401);
  });
});

describe('the job thread', () => {
  it('shares no connection with phones', async t => {
    const employee = await company.addEmployee();
    const lock = await lockTable(
      t,
      settings,
      'audit_entries',
      'ACCESS EXCLUSIVE',
    );
    const adminRead = requireSuccess(company.admin.get('/admin/audit'));
    await lock.waitForWaiter('relation');

    assert.equal((await employee.get('/home')).status, 200);

    await lock.unlockTable();
    await adminRead;
  });

  it("logs a request once, in the server's log", async () => {
    const { headers } = await company.admin.get('/admin/company');
    const requestId = String(headers.get(REQUEST_ID_HEADER));
    await waitUntil(() => first.output.stdout.includes(requestId));
    const routes = first.output.stdout
      .split('\n')
      .filter(line => line.includes(requestId))
      .map(line => JSON.parse(line).route);
    assert.deepEqual(routes, ['/admin/company']);
  });

  it('shows a save that failed in /health', async t => {
    const employee = await company.addEmployee();
    await breakDirectory(t, settings.MEDIA_DIR);

    const largePdf = Buffer.concat([SAMPLE_PDF], 1_000_000);
    await employee.upload('/media', largePdf, { kind: 'receipt' });

    const health = await requireSuccess(employee.get('/health'));
    assert.equal(health.status, 'degraded');
  });

  it('imports a file after its idle parser was killed', async () => {
    const importHoliday = (date: string) =>
      requireSuccess(
        company.admin.upload(
          '/admin/imports/holidays',
          `Date,Name\n${date},Holiday`,
        ),
      );
    const listChildIds = () => pidtree(Number(first.child.pid));
    await importHoliday('2027-01-26');

    const [parserId] = await listChildIds();
    assert.ok(parserId);
    process.kill(parserId);
    await waitUntil(async () => !(await listChildIds()).includes(parserId));

    assert.equal((await importHoliday('2027-08-15')).created, 1);
  });
});

describe('the release build', () => {
  it('renders a payslip with its bundled worker', async () => {
    const employee = await company.addEmployee({ full_name: '测试' });
    const payslip = await publishTestPayslip(company, employee);
    const pages = await readPdfPages(
      await requireSuccess(employee.get(payslip.pdf_path)),
    );
    assert.match(pages.flat().join(' '), /测试.*44,000\.00/);
  });

  it('converts a large photo with its bundled worker, and refuses a damaged one', async () => {
    const employee = await company.addEmployee();
    const photo = await createImage(3000, 2000).jpeg().toBuffer();
    const responses = await Promise.all(
      [photo, photo.subarray(0, 2000)].map(file =>
        employee.upload('/media', file, { kind: 'receipt' }),
      ),
    );
    assert.deepEqual(
      responses.map(({ status }) => status),
      [201, 415],
    );
  });

  it('names every missing setting and exits', async () => {
    const { exitCode, output } = spawnServer({});
    assert.equal(await exitCode, 1);
    assert.deepEqual(output.stderr.match(/\w+(?= is not set)/g), [
      'DATABASE_URL',
      'SMTP_URL',
      'MAIL_FROM',
      'SECRET_KEY',
      'MEDIA_DIR',
    ]);
  });

  it('names PORT and exits when the port is in use', async () => {
    const { exitCode, output } = spawnServer({
      ...settings,
      PORT: new URL(first.url).port,
    });
    assert.equal(await exitCode, 1);
    assert.match(
      output.stderr,
      /^Cannot listen on HOST and PORT: .*EADDRINUSE.*\n$/,
    );
  });

  it('refuses an empty MEDIA_DIR when the database has uploads', async () => {
    const employee = await company.addEmployee();
    await employee.uploadPhoto('selfie');
    const { exitCode, output } = spawnServer({
      ...settings,
      MEDIA_DIR: join(settings.MEDIA_DIR, 'mistyped'),
    });
    assert.equal(await exitCode, 1);
    assert.match(output.stderr, /^MEDIA_DIR is empty/);
  });

  it('exits cleanly on SIGTERM while a socket is open', async () => {
    await openTestSocket(first.url, company.adminKey);
    first.child.kill('SIGTERM');
    await waitUntil(() => first.child.exitCode !== null);
    assert.deepEqual([await first.exitCode, first.output.stderr], [0, '']);
  });
});
