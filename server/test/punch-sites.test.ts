import assert from 'node:assert/strict';
import { after, beforeEach, describe, it } from 'node:test';
import type { EmployeePatch } from '@muster/domain/employees/schemas';
import type { PunchRecord } from '@muster/domain/punches/schemas';
import type { Site } from '@muster/domain/sites/schemas';
import { toInstant } from '../../domain/test/support/attendance';
import { buildPunchRecord, fetchDay, sendPunchBatch } from './support/punches';
import { addSite, fetchRoster, sendShifts } from './support/sites';
import { requireSuccess } from './support/test-client';
import type { TestEmployee } from './support/test-company';
import { startTestServer } from './support/test-server';

const MONDAY = '2027-02-08';

const server = await startTestServer();
after(() => server.stop());
const company = await server.createCompany();
const office = company.site;
const depot = await addSite(company, 'Depot');
const mall = await addSite(company, 'Mall', 10_000);
let employee: TestEmployee;

function setTime(time: string): void {
  server.clock.setTime(toInstant(time));
}

beforeEach(async () => {
  setTime('02-01 09:00');
  employee = await company.addEmployee();
  setTime('02-08 12:00');
});

function patchEmployee(patch: EmployeePatch) {
  return requireSuccess(
    company.admin.patch(`/admin/employees/${employee.id}`, patch),
  );
}

/** Uploads an "in" at 17:00 of its date, and returns its site's name or its flag. */
async function uploadPunchAt(
  { lat, lng }: Site,
  time: string,
  fields: Partial<PunchRecord> = {},
) {
  const day = time.slice(0, 5);
  setTime(`${day} 17:00`);
  const record = buildPunchRecord('in', time, { lat, lng, ...fields });
  await sendPunchBatch(employee, server.clock.now(), [record]);
  const [punch] = (await fetchDay(employee, `2027-${day}`)).punches;
  return punch?.inside_site ? punch.site_name : punch?.flags[0];
}

describe('a punch at another site', () => {
  it("is inside and stores the site, when today's shift is there", async () => {
    await sendShifts(company, employee, { date: MONDAY, site_id: depot.id });
    await uploadPunchAt(depot, '02-08 17:00');
    const { body } = await company.admin.get(
      `/admin/punches?employee_id=${employee.id}`,
    );
    const { inside_site, site_id, flags } = body.items[0];
    assert.deepEqual([inside_site, site_id, flags], [true, depot.id, []]);
  });

  it("is inside one of the employee's other sites", async () => {
    await patchEmployee({ other_site_ids: [depot.id] });
    assert.equal(await uploadPunchAt(depot, '02-08 13:00'), 'Depot');
  });

  it("is outside a site that was never the employee's, whatever the phone says", async () => {
    assert.equal(
      await uploadPunchAt(depot, '02-08 09:00', { site_id: depot.id }),
      'outside_site',
    );
  });
});

describe('a move to another home site at noon', () => {
  beforeEach(() => patchEmployee({ site_id: depot.id }));

  it("leaves the morning's offline punch inside the old site", async () => {
    assert.equal(await uploadPunchAt(office, '02-08 09:00'), 'Head Office');
  });

  it("does not put the morning's punch inside the new site", async () => {
    assert.equal(await uploadPunchAt(depot, '02-08 09:00'), 'outside_site');
  });

  it('flags a later punch at the old site', async () => {
    assert.equal(await uploadPunchAt(office, '02-08 13:00'), 'outside_site');
  });

  it('accepts the old site from a phone that had not been told', async () => {
    assert.equal(
      await uploadPunchAt(office, '02-09 09:00', { site_id: office.id }),
      'Head Office',
    );
  });

  it('stops accepting the old site from such a phone after 14 days', async () => {
    assert.equal(
      await uploadPunchAt(office, '02-23 09:00', { site_id: office.id }),
      'outside_site',
    );
  });

  it('changes the plans from that date on', async () => {
    const roster = await fetchRoster(employee, '2027-02-07', MONDAY);
    assert.deepEqual(
      roster.map(day => day.site_name),
      ['Head Office', 'Depot'],
    );
  });
});

describe('an offline punch', () => {
  it('stays inside the site of a shift that was moved before the upload', async () => {
    await sendShifts(company, employee, { date: MONDAY, site_id: depot.id });
    await sendShifts(company, employee, { date: MONDAY, site_id: mall.id });
    assert.equal(await uploadPunchAt(depot, '02-08 09:00'), 'Depot');
  });

  it('is outside the site of a shift that was moved before the punch', async () => {
    await sendShifts(company, employee, { date: MONDAY, site_id: depot.id });
    await sendShifts(company, employee, { date: MONDAY, site_id: mall.id });
    assert.equal(await uploadPunchAt(depot, '02-08 13:00'), 'outside_site');
  });

  it('is judged by where its site lay at that instant', async () => {
    const yard = await addSite(company, 'Yard', 15_000);
    employee = await company.addEmployee({ site_id: yard.id });
    await requireSuccess(
      company.admin.patch(`/admin/sites/${yard.id}`, { lat: 14 }),
    );
    assert.equal(await uploadPunchAt(yard, '02-08 09:00'), 'Yard');
  });

  it("is inside an employee's first site, which covers all earlier time", async () => {
    employee = await company.addEmployee({ site_id: null });
    await patchEmployee({ site_id: depot.id });
    assert.equal(await uploadPunchAt(depot, '02-08 09:00'), 'Depot');
  });
});
