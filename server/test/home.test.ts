import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { getPunchState } from '@muster/domain/punches/punch-state';
import { requireSuccess } from './support/test-client';
import { startTestServer } from './support/test-server';

const server = await startTestServer();
after(() => server.stop());

async function setUpEmployee() {
  const company = await server.createCompany();
  const employee = await company.addEmployee();
  const postAsAdmin = (path: string, body: object) =>
    requireSuccess(company.admin.post(`/admin${path}`, body));
  const getHome = () => requireSuccess(employee.get('/home'));
  return { company, employee, postAsAdmin, getHome };
}

describe('GET /home', () => {
  it('answers for a company with no data', async () => {
    const home = await (await setUpEmployee()).getHome();
    assert.deepEqual(
      [home.leave_balances, home.latest_announcement, home.unread],
      [
        [],
        null,
        { announcements: 0, notifications: 0, roster: 0, tasks: 0, tickets: 0 },
      ],
    );
  });

  it('includes a punch that is open since the previous date', async () => {
    const { employee, postAsAdmin, getHome } = await setUpEmployee();
    await postAsAdmin('/punches', {
      employee_id: employee.id,
      type: 'in',
      taken_at: '2027-02-07T22:00:00+05:30',
      reason: 'Night cover',
    });
    const { attendance } = await getHome();
    assert.equal(getPunchState(attendance, server.clock.now()).nextType, 'out');
  });

  it('includes the latest announcement', async () => {
    const { postAsAdmin, getHome } = await setUpEmployee();
    await postAsAdmin('/announcements', { title: 'Older', body: 'Text' });
    await postAsAdmin('/announcements', { title: 'Newer', body: 'Text' });
    assert.equal((await getHome()).latest_announcement.title, 'Newer');
  });

  it("counts the employee's own unread records only", async () => {
    const { company, employee, postAsAdmin, getHome } = await setUpEmployee();
    for (const { id } of [employee, await company.addEmployee()]) {
      await postAsAdmin('/tasks', {
        employee_id: id,
        title: 'Count stock',
        description: 'Aisle 4',
        due_date: '2027-02-10',
      });
    }
    assert.deepEqual((await getHome()).unread, {
      announcements: 0,
      notifications: 1,
      tasks: 1,
      roster: 0,
      tickets: 0,
    });
  });
});
