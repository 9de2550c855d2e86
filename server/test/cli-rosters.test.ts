import assert from 'node:assert/strict';
import { after, beforeEach, describe, it } from 'node:test';
import type { RosterDay } from '@muster/domain/schedule/schemas';
import type { Site } from '@muster/domain/sites/schemas';
import { getWeekday } from '@muster/domain/time/calendar';
import { addSite, fetchRoster } from './support/sites';
import { createTestCli } from './support/test-cli';
import type { TestCompany, TestEmployee } from './support/test-company';
import { startTestServer } from './support/test-server';

const TUESDAY = '2027-02-09';

const server = await startTestServer();
after(() => server.stop());

let company: TestCompany;
let employee: TestEmployee;
let depot: Site;
let cli: Awaited<ReturnType<typeof createTestCli>>;

beforeEach(async () => {
  company = await server.createCompany();
  employee = await company.addEmployee({ code: 'E1' });
  depot = await addSite(company, 'Depot');
  cli = await createTestCli(server, company);
});

async function runCommands(...commands: string[]): Promise<void> {
  for (const command of commands) {
    await cli.readText(...command.split(' '));
  }
}

function readError(command: string): Promise<string> {
  return cli.readError(...command.split(' '));
}

function describeDay({ kind, start_time, site_name }: RosterDay): string {
  return kind === 'work' ? `${start_time} ${site_name}` : kind;
}

async function describeRoster(from: string, to = from): Promise<string[]> {
  return (await fetchRoster(employee, from, to)).map(describeDay);
}

describe('pattern', () => {
  it('rosters a quarter for three crews and an office in five commands', async () => {
    const crews = await Promise.all(
      ['A1', 'B1', 'C1', 'A2', 'B2', 'C2'].map(code =>
        company.addEmployee({ code }),
      ),
    );
    await runCommands(
      'pattern add Rota M M N N off off --shifts M=08:00-20:00,N=20:00-08:00',
      'pattern assign Rota A1 A2 --from 2027-03-28',
      'pattern assign Rota B1 B2 --from 2027-03-30',
      'pattern assign Rota C1 C2 --from 2027-04-01',
      'company set --week-offs sun,sat2,sat4',
    );

    const [office = [], ...rosters] = await Promise.all(
      [employee, ...crews.slice(0, 3)].map(person =>
        fetchRoster(person, '2027-04-01', '2027-06-30'),
      ),
    );
    const dailyCover = office.map((_day, index) =>
      rosters
        .map(roster => roster[index]?.start_time ?? 'off')
        .sort()
        .join(),
    );
    assert.deepEqual(dailyCover, Array(91).fill('08:00,20:00,off'));
    assert.deepEqual(
      office
        .filter(
          day => getWeekday(day.date) === 'sat' && day.kind === 'week_off',
        )
        .map(day => day.date.slice(5)),
      ['04-10', '04-24', '05-08', '05-22', '06-12', '06-26'],
    );
  });

  it('reads repeats and sites', async () => {
    await runCommands(
      'pattern add Relief 2x06:00-14:00@depot work off',
      `pattern assign relief E1 --from ${TUESDAY}`,
    );
    assert.deepEqual(await describeRoster(TUESDAY, '2027-02-12'), [
      '06:00 Depot',
      '06:00 Depot',
      '09:00 Head Office',
      'week_off',
    ]);
  });

  it("is assigned to a site's staff alone with --site", async () => {
    const guard = await company.addEmployee({ site_id: depot.id });
    await runCommands('pattern add Nights 22:00-06:00');
    const starts = await cli.readJson(
      'pattern',
      'assign',
      'Nights',
      '--site',
      'Depot',
      '--from',
      TUESDAY,
    );
    assert.deepEqual([starts.length, starts[0].employee_id], [1, guard.id]);
  });

  it("shows its start and end in the employee's history", async () => {
    await runCommands(
      'pattern add Nights 22:00-06:00',
      `pattern assign Nights E1 --from ${TUESDAY}`,
      'pattern end E1 --from 2027-03-01',
    );
    assert.match(
      await cli.readText('pattern', 'history', 'E1'),
      /2027-03-01 │ none.*2027-02-09 │ Nights/s,
    );
  });

  const refusals = {
    'pattern add Rota M off': /"M" is not a shift/,
    'pattern add Rota work@Harbour': /No site matches "Harbour"/,
    'pattern assign Rota E1 --from 2027-02-09': /No pattern matches "Rota"/,
    'pattern end --from 2027-02-09': /Name the employees/,
  };
  for (const [command, message] of Object.entries(refusals)) {
    it(`refuses "${command}"`, async () => {
      assert.match(await readError(command), message);
    });
  }
});

describe('shift', () => {
  it('sends one employee to another site', async () => {
    await runCommands(`shift set E1 ${TUESDAY} 22:00-06:00 --site Depot`);
    assert.deepEqual(await describeRoster(TUESDAY), ['22:00 Depot']);
  });

  it("is worked on its site's holiday", async () => {
    await runCommands(
      `holiday add ${TUESDAY} Fair --site Depot`,
      `shift set E1 ${TUESDAY} work --site Depot`,
    );
    assert.deepEqual(await describeRoster(TUESDAY), ['09:00 Depot']);
  });

  it('is removed from one date of a range', async () => {
    await runCommands(
      `shift set E1 ${TUESDAY} off --to 2027-02-10`,
      `shift remove E1 ${TUESDAY}`,
    );
    assert.deepEqual(await describeRoster(TUESDAY, '2027-02-10'), [
      '09:00 Head Office',
      'week_off',
    ]);
  });
});

describe('two holidays on one date', () => {
  beforeEach(() =>
    runCommands(
      `holiday add ${TUESDAY} Harvest`,
      `holiday add ${TUESDAY} Fair --keep`,
    ),
  );

  it('are not removed without a name', async () => {
    assert.match(
      await readError(`holiday remove ${TUESDAY}`),
      /several holidays/,
    );
  });

  it('are limited to a site one at a time', async () => {
    await runCommands(`holiday set ${TUESDAY} fair --site Depot`);
    const [day] = await fetchRoster(employee, TUESDAY);
    assert.equal(day?.holiday_name, 'Harvest');
  });
});

describe('site options', () => {
  it('make an employee a reliever', async () => {
    const saved = await cli.readJson(
      ...'employee set E1 --other-site Depot --rostered-only yes'.split(' '),
    );
    assert.deepEqual(
      [saved.other_site_ids, saved.rostered_only],
      [[depot.id], true],
    );
  });

  it('open an announcement to everyone when the name is empty', async () => {
    await runCommands('announce --title Drill --body Noon --site Depot');
    await cli.readText('announcement', 'set', 'drill', '--site', '');
    assert.match(await cli.readText('announcement', 'list'), /Drill │ all/);
  });

  it('limit an announcement', async () => {
    const { site_ids } = await cli.readJson(
      ...'announce --title Drill --body Noon --site Depot'.split(' '),
    );
    assert.deepEqual(site_ids, [depot.id]);
  });
});
