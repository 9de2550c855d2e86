import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { after, before, describe, test } from 'node:test';
import { promisify } from 'node:util';
import { SERVER_DIRECTORY } from '../src/paths';
import { createTestCli } from './support/test-cli';
import { requireSuccess } from './support/test-client';
import { startTestServer, type TestServer } from './support/test-server';
import { startMailCatcher } from '../../dev/mail/mail-catcher';

const COMPANY_ARGS =
  'company create --name First --timezone Asia/Kolkata --currency INR --mode selfie'.split(
    ' ',
  );

let server: TestServer;
before(async () => {
  server = await startTestServer();
});
after(() => server.stop());

async function createFixture(environment?: Record<string, string>) {
  const company = await server.createCompany();
  const employee = await company.addEmployee({ code: 'E1' });
  return {
    company,
    employee,
    cli: await createTestCli(server, company, environment),
  };
}

function listMailsTo(email: string) {
  return server.mailCatcher.mails.filter(mail => mail.to === email);
}

describe('the process', () => {
  test('npm run admin resolves a file against the directory of the call', async () => {
    const { company, cli } = await createFixture();
    const script = [
      '--prefix',
      join(SERVER_DIRECTORY, '..'),
      'run',
      '-s',
      'admin',
      '--',
    ];
    const args =
      `export attendance roll.csv --month 2027-01 --json --company ${company.id}`.split(
        ' ',
      );
    const { stdout } = await promisify(execFile)('npm', [...script, ...args], {
      cwd: cli.workingDirectory,
      env: { ...process.env, ...server.environment },
    });
    assert.equal(JSON.parse(stdout).row_count, 1);
    assert.match(
      await readFile(join(cli.workingDirectory, 'roll.csv'), 'utf8'),
      /\nE1,Test Employee,/,
    );
  });

  test('a missing setting is named, without a stack', async () => {
    const { cli } = await createFixture({ SECRET_KEY: '' });
    assert.equal(
      await cli.readError('inbox'),
      'error: Invalid settings:\n  SECRET_KEY is not set\n',
    );
  });
});

describe('companies', () => {
  test('create prints the id and a working admin key', async () => {
    const cli = await createTestCli(server);
    const { id, admin_key, ...otherFields } = await cli.readJson(
      ...COMPANY_ARGS,
    );
    const company = await requireSuccess(
      server.createClient(admin_key).get('/admin/company'),
    );
    assert.deepEqual([company.id, otherFields], [id, {}]);
  });

  test('create refuses a name that a company has', async () => {
    const cli = await createTestCli(server);
    await cli.readText(...COMPANY_ARGS, '--name', 'Repeated');
    assert.match(
      await cli.readError(...COMPANY_ARGS, '--name', 'REPEATED'),
      /exists already/,
    );
  });

  test('--company is needed only once there are several', async t => {
    const emptyServer = await startTestServer();
    t.after(() => emptyServer.stop());
    const cli = await createTestCli(emptyServer);
    await cli.readText(...COMPANY_ARGS);
    assert.equal((await cli.readJson('company', 'show')).name, 'First');

    await emptyServer.createCompany();
    assert.match(await cli.readError('company', 'show'), /--company/);
    assert.equal(
      (await cli.readJson('company', 'show', '--company', 'first')).name,
      'First',
    );
  });

  test('set changes only the given settings', async () => {
    const { cli } = await createFixture();
    const previous = await cli.readJson('company', 'show');
    const company = await cli.readJson(
      'company',
      'set',
      '--grace',
      '0',
      '--week-offs',
      'Fri, Saturday',
    );
    assert.deepEqual(company, {
      ...previous,
      late_grace_min: 0,
      week_offs: ['fri', 'sat'],
    });
  });

  test('an invalid value is reported under its option', async () => {
    const { cli } = await createFixture();
    assert.match(
      await cli.readError('company', 'set', '--mode', 'face'),
      /^error: --mode: /,
    );
  });

  test('a revoked key stops working', async () => {
    const { cli } = await createFixture();
    const client = server.createClient(
      (await cli.readJson('key', 'create', 'payroll')).admin_key,
    );
    await requireSuccess(client.get('/admin/company'));
    await cli.readText('key', 'revoke', 'Payroll');
    assert.equal((await client.get('/admin/company')).status, 401);
  });

  test('a site takes a negative coordinate', async () => {
    const { cli } = await createFixture();
    assert.equal(
      (await cli.readJson('site', 'set', 'head office', '--lng', '-3.7')).lng,
      -3.7,
    );
  });

  test('a holiday is removed by its date', async () => {
    const { cli } = await createFixture();
    await cli.readText('holiday', 'add', '2027-01-26', 'Test Holiday');
    await cli.readText('holiday', 'remove', '2027-01-26');
    assert.deepEqual(await cli.readJson('holiday', 'list'), []);
  });
});

describe('employees', () => {
  test('a code or an address names an employee, in any letter case', async () => {
    const { cli, employee } = await createFixture();
    for (const reference of ['e1', employee.email.toUpperCase()]) {
      assert.equal(
        (await cli.readJson('employee', 'show', reference)).id,
        employee.id,
      );
    }
  });

  test('an unknown site is refused with the names of the known ones', async () => {
    const { cli } = await createFixture();
    assert.match(
      await cli.readError('employee', 'set', 'E1', '--site', 'Depot'),
      /Head Office/,
    );
  });

  test('an empty value clears that field alone', async () => {
    const { cli } = await createFixture();
    const { site_id, code } = await cli.readJson(
      'employee',
      'set',
      'E1',
      '--site',
      '',
    );
    assert.deepEqual({ site_id, code }, { site_id: null, code: 'E1' });
  });

  test('deactivate ends access and employment today', async () => {
    const { cli, employee } = await createFixture();
    assert.equal(
      (await cli.readJson('employee', 'deactivate', 'E1')).left_on,
      '2027-02-08',
    );
    assert.equal((await employee.get('/me')).status, 401);
  });

  test('a balance is set by the name of its leave type', async () => {
    const { cli, employee } = await createFixture();
    await cli.readText('leave-type', 'add', '--name', 'Casual');
    await cli.readText(
      ...'leave-balance set E1 casual --year 2027 --hours 96'.split(' '),
    );
    const { items } = await requireSuccess(employee.get('/leave-balances'));
    assert.equal(items[0].remaining_hours, 96);
  });
});

describe('leave', () => {
  async function createLeaveCli() {
    const fixture = await createFixture();
    const readJson = (line: string) => fixture.cli.readJson(...line.split(' '));
    await readJson(
      'leave-type add --name Sick --accrual yearly --hours-per-year 56',
    );
    const { id } = await readJson(
      'leave add E1 Sick --from 2027-03-08 --to 2027-03-12 --reason Fever',
    );
    return { ...fixture, readJson, id };
  }

  test('what an admin enters, cancels and adjusts is in the statement', async () => {
    const { readJson, id } = await createLeaveCli();
    await readJson(`leave cancel ${id} --from 2027-03-11 --reason Recovered`);
    await readJson(
      'leave-balance adjust E1 Sick --date 2027-04-01 --hours -4 --reason Encashed',
    );
    const entries = await readJson('leave-balance statement E1 Sick');
    assert.deepEqual(
      entries.map((entry: { hours: number }) => entry.hours),
      [56, -40, 16, -4],
    );
  });

  test("an employee's cancellation is approved like any request", async () => {
    const { readJson, id, employee } = await createLeaveCli();
    const { body } = await employee.post(
      `/leave-requests/${id}/cancellations`,
      {
        start_date: '2027-03-12',
        end_date: '2027-03-12',
        reason: 'Recovered',
      },
    );
    await readJson(`approve ${body.id}`);
    const [balance] = await readJson('leave-balance list E1');
    assert.equal(balance.used_hours, 32);
  });

  test('--hours policy undoes a set balance', async () => {
    const { readJson } = await createLeaveCli();
    await readJson('leave-balance set E1 Sick --year 2027 --hours 8');
    const balance = await readJson(
      'leave-balance set E1 Sick --year 2027 --hours policy',
    );
    assert.equal(balance.entitled_hours, 56);
  });
});

describe('invitations', () => {
  test('add sends one only on request', async () => {
    const { cli } = await createFixture();
    await cli.readText('employee', 'add', '--email', 'uninvited@example.com');
    await cli.readText(
      'employee',
      'add',
      '--email',
      'invited@example.com',
      '--invite',
    );
    assert.equal(listMailsTo('uninvited@example.com').length, 0);
    assert.match(
      listMailsTo('invited@example.com')[0]?.text ?? '',
      /enter invited@example.com/,
    );
  });

  test('--new skips those who are invited or signed in', async () => {
    const { cli } = await createFixture();
    await cli.readText('employee', 'add', '--email', 'new@example.com');
    assert.deepEqual((await cli.readJson('employee', 'invite', '--new')).sent, [
      'new@example.com',
    ]);
    assert.deepEqual(
      (await cli.readJson('employee', 'invite', '--new')).sent,
      [],
    );
  });

  test('a stopped mail server fails the command', async () => {
    const mailCatcher = await startMailCatcher();
    const { cli } = await createFixture({ SMTP_URL: mailCatcher.smtpUrl });
    await mailCatcher.stop();
    assert.match(
      await cli.readError('employee', 'invite', 'E1'),
      /No invitation was sent/,
    );
  });
});

describe('imports', () => {
  async function createImportFixture(csv: string) {
    const { cli } = await createFixture();
    await writeFile(join(cli.workingDirectory, 'holidays.csv'), csv);
    return cli;
  }
  const VALID_CSV = 'Date,Name\n2027-01-26,Test Holiday\n';

  test('a valid file is stored', async () => {
    const cli = await createImportFixture(VALID_CSV);
    await cli.readText('import', 'holidays', 'holidays.csv');
    assert.match(await cli.readText('holiday', 'list'), /Test Holiday/);
  });

  test('a dry run stores nothing', async () => {
    const cli = await createImportFixture(VALID_CSV);
    assert.match(
      await cli.readText('import', 'holidays', 'holidays.csv', '--dry-run'),
      /Dry run.* 1 new/,
    );
    assert.deepEqual(await cli.readJson('holiday', 'list'), []);
  });

  test('a file with errors fails with their rows and columns', async () => {
    const cli = await createImportFixture(`${VALID_CSV}someday,Other\n`);
    const { exitCode, stdout } = await cli.runCommand(
      'import',
      'holidays',
      'holidays.csv',
    );
    assert.equal(exitCode, 1);
    assert.match(stdout, /row 3, column "Date"/);
  });

  const UNCLEAR_CSV = 'Date,Name,Through\n01/05/2027,Fair,02/05/2027\n';

  test('a terminal is asked each question until it gives a valid answer', async () => {
    const cli = await createImportFixture(UNCLEAR_CSV);
    cli.typedLines.push('99', '1', '1');
    assert.match(
      await cli.readText('import', 'holidays', 'holidays.csv'),
      / 2 new/,
    );
  });

  test('without a terminal, a question names the option that answers it', async () => {
    const cli = await createImportFixture(UNCLEAR_CSV);
    const { stdout } = await cli.runCommand(
      'import',
      'holidays',
      'holidays.csv',
    );
    assert.match(stdout, /columns option to "Through=end_date"/);
  });

  test('errors that differ only in their value are abridged', async () => {
    const rows = Array.from(
      { length: 50 },
      (_item, index) => `day${index},Other\n`,
    );
    const cli = await createImportFixture(VALID_CSV + rows.join(''));
    const { stdout } = await cli.runCommand(
      'import',
      'holidays',
      'holidays.csv',
    );
    assert.match(stdout, /"day19".*\n\s+and 30 more like these/);
  });

  test('a roster is read with the names that --shifts defines', async () => {
    const { cli } = await createFixture();
    await writeFile(
      join(cli.workingDirectory, 'roster.csv'),
      'employee,2027-02-12\nE1,N',
    );
    assert.match(
      await cli.readText(
        'import',
        'roster',
        'roster.csv',
        '--shifts',
        'N=22:00-06:00',
      ),
      / 1 new/,
    );
  });

  test('a template never replaces a file', async () => {
    const cli = await createImportFixture(VALID_CSV);
    assert.match(
      await cli.readError('template', 'holidays', 'holidays.csv'),
      /exists already/,
    );
  });
});
