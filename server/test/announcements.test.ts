import assert from 'node:assert/strict';
import { after, before, beforeEach, describe, it } from 'node:test';
import type {
  Announcement,
  NewAnnouncement,
} from '@muster/domain/announcements/schemas';
import { HOUR_MS, toIsoInstant } from '@muster/domain/time/calendar';
import sql from 'sql-template-tag';
import {
  selectUnreadAnnouncementCount,
  selectLatestAnnouncement,
} from '../src/features/announcements/feed-queries';
import { queryRow } from '../src/core/db/query';
import { assertError } from './support/assert-error';
import { addSite } from './support/sites';
import { requireSuccess } from './support/test-client';
import type { TestCompany, TestEmployee } from './support/test-company';
import { startTestServer, type TestServer } from './support/test-server';
import { openTestSocket } from './support/test-socket';
import { waitUntil } from './support/wait-until';

const REFUSED_DEVICE_TOKEN = 'refused';

const pushes: { token: string; data: Record<string, string> }[] = [];
let server: TestServer;
let company: TestCompany;
let employee: TestEmployee;

before(async () => {
  server = await startTestServer({
    pushSender: {
      async sendPush({ token }, data) {
        if (token === REFUSED_DEVICE_TOKEN) {
          throw new Error('The device token is not registered.');
        }
        pushes.push({ token, data });
      },
    },
  });
});

beforeEach(async () => {
  pushes.length = 0;
  company = await server.createCompany();
  employee = await company.addEmployee();
});

after(() => server.stop());

function sendAnnouncement(fields: Partial<NewAnnouncement> = {}) {
  return company.admin.post('/admin/announcements', {
    title: 'Fire drill',
    body: 'Meet at the gate at 11:00.',
    ...fields,
  });
}

function publishAnnouncement(fields?: Partial<NewAnnouncement>) {
  return requireSuccess(sendAnnouncement(fields));
}

async function listAnnouncements(
  reader: TestEmployee,
): Promise<Announcement[]> {
  return (await requireSuccess(reader.get('/announcements'))).items;
}

async function listUnreadTitles(reader: TestEmployee) {
  const announcements = await listAnnouncements(reader);
  return announcements.filter(({ read }) => !read).map(({ title }) => title);
}

function scheduleAnnouncement() {
  const published_at = toIsoInstant(server.clock.now() + HOUR_MS);
  return publishAnnouncement({ published_at });
}

describe('publishing', () => {
  it('lists announcements by publication time, newest first', async () => {
    await publishAnnouncement({ title: 'now' });
    await publishAnnouncement({
      title: 'backdated',
      published_at: '2027-01-04T10:00:00+05:30',
    });
    const announcements = await listAnnouncements(employee);
    assert.deepEqual(
      announcements.map(({ title }) => title),
      ['now', 'backdated'],
    );
  });

  it('hides a scheduled announcement from employees', async () => {
    const { id } = await scheduleAnnouncement();
    await company.admin.patch(`/admin/announcements/${id}`, { title: 'Drill' });
    for (const path of [
      '/announcements',
      `/announcements/${id}`,
      '/home',
      '/changes',
    ]) {
      const { body } = await employee.get(path);
      assert.ok(!JSON.stringify(body).includes(id), path);
    }
  });

  it('publishes a scheduled announcement at its time', async () => {
    await employee.put('/device-tokens', {
      token: 'scheduled',
      platform: 'ios',
    });
    const { id } = await scheduleAnnouncement();
    server.clock.advanceTime(HOUR_MS);
    await waitUntil(() => pushes.some(push => push.data.id === id));
    assert.equal((await employee.get('/announcements')).body.items[0].id, id);
    assert.equal((await employee.get('/changes')).body.items.at(-1).id, id);
  });

  it('publishes at once for a dashboard whose clock is seconds fast', async () => {
    const { published_at } = await publishAnnouncement({
      published_at: toIsoInstant(server.clock.now() + 50_000),
    });
    assert.ok(Date.parse(published_at) <= server.clock.now());
  });

  it('streams one company-wide change and no notification', async () => {
    const stream = await openTestSocket(server.url, employee.getAccessToken());
    const { id } = await publishAnnouncement();
    const change = await waitUntil(() =>
      stream.changes.find(item => item.id === id),
    );
    stream.socket.close();
    assert.deepEqual(
      [change.entity, change.employee_id],
      ['announcement', null],
    );
    assert.deepEqual((await employee.get('/notifications')).body.items, []);
  });

  it("pushes to the company's own devices, also after a refused one", async () => {
    const otherCompanyEmployee = await (
      await server.createCompany()
    ).addEmployee();
    const platform = 'android';
    await employee.put('/device-tokens', {
      token: REFUSED_DEVICE_TOKEN,
      platform,
    });
    await employee.put('/device-tokens', { token: 'own', platform });
    await otherCompanyEmployee.put('/device-tokens', {
      token: 'foreign',
      platform,
    });
    const { id } = await publishAnnouncement();
    await server.context.backgroundTasks.waitForTasks();
    assert.deepEqual(pushes, [
      { token: 'own', data: { type: 'announcement', id } },
    ]);
  });

  it('keeps read marks when an announcement is corrected', async () => {
    const announcement = await publishAnnouncement();
    const path = `/announcements/${announcement.id}`;
    await employee.post(`${path}/read`);
    await company.admin.patch(`/admin${path}`, { title: 'Corrected' });
    assert.deepEqual((await employee.get(path)).body, {
      ...announcement,
      title: 'Corrected',
      read: true,
    });
  });

  it('hides an announcement from other companies', async () => {
    const { id } = await publishAnnouncement();
    const { admin, addEmployee } = await server.createCompany();
    const otherCompanyEmployee = await addEmployee();
    const responses = await Promise.all([
      otherCompanyEmployee.get(`/announcements/${id}`),
      otherCompanyEmployee.post(`/announcements/${id}/read`),
      otherCompanyEmployee.post(`/announcements/${id}/read-all`),
      admin.get(`/admin/announcements/${id}`),
      admin.patch(`/admin/announcements/${id}`, { title: 'Foreign' }),
    ]);
    responses.forEach(response => assertError(response, 404, 'not_found'));
    assert.deepEqual(await listAnnouncements(otherCompanyEmployee), []);
    assert.deepEqual((await admin.get('/admin/announcements')).body.items, []);
  });
});

describe("a site's announcement", () => {
  let depotIds: string[];
  let depotEmployee: TestEmployee;

  beforeEach(async () => {
    depotIds = [(await addSite(company, 'Depot')).id];
    depotEmployee = await company.addEmployee({ site_id: depotIds[0] });
  });

  it("reaches the site's staff", async () => {
    const { id } = await publishAnnouncement({ site_ids: depotIds });
    const { body } = await depotEmployee.get('/home');
    assert.deepEqual(
      [body.latest_announcement.id, body.unread.announcements],
      [id, 1],
    );
  });

  it("is in nobody else's lists, Home or change feed", async () => {
    const { id } = await publishAnnouncement({ site_ids: depotIds });
    await company.admin.patch(`/admin/announcements/${id}`, { title: 'Drill' });
    for (const path of ['/announcements', '/home', '/changes']) {
      const { body } = await employee.get(path);
      assert.ok(!JSON.stringify(body).includes(id), path);
    }
    assert.equal((await employee.get('/home')).body.unread.announcements, 0);
  });

  it('answers 404 to anyone else who has its id', async () => {
    const { id } = await publishAnnouncement({ site_ids: depotIds });
    const responses = await Promise.all([
      employee.get(`/announcements/${id}`),
      employee.post(`/announcements/${id}/read`),
      employee.post(`/announcements/${id}/read-all`),
    ]);
    responses.forEach(response => assertError(response, 404, 'not_found'));
  });

  it("is streamed to the site's sockets alone", async () => {
    const streams = await Promise.all(
      [depotEmployee, employee].map(reader =>
        openTestSocket(server.url, reader.getAccessToken()),
      ),
    );
    const local = await publishAnnouncement({ site_ids: depotIds });
    const later = await publishAnnouncement();
    const listReceipts = (id: string) =>
      streams.map(({ changes }) => changes.some(change => change.id === id));
    await waitUntil(() => listReceipts(later.id).every(Boolean));
    streams.forEach(stream => stream.socket.close());
    assert.deepEqual(listReceipts(local.id), [true, false]);
  });

  it("is pushed at its scheduled time to the site's phones alone", async () => {
    await employee.put('/device-tokens', { token: 'office', platform: 'ios' });
    await depotEmployee.put('/device-tokens', {
      token: 'depot',
      platform: 'ios',
    });
    await publishAnnouncement({
      site_ids: depotIds,
      published_at: toIsoInstant(server.clock.now() + HOUR_MS),
    });
    server.clock.advanceTime(HOUR_MS);
    await waitUntil(() => pushes.length > 0);
    await server.context.backgroundTasks.waitForTasks();
    assert.deepEqual(
      pushes.map(push => push.token),
      ['depot'],
    );
  });

  it('is withdrawn from its readers when its sites are corrected', async () => {
    const { id } = await publishAnnouncement({ site_ids: [company.site.id] });
    const { change_cursor } = (await employee.get('/home')).body;
    await company.admin.patch(`/admin/announcements/${id}`, {
      site_ids: depotIds,
    });
    const changes = await employee.get(`/changes?since=${change_cursor}`);
    assert.equal(changes.body.items.at(-1).id, id);
    assert.deepEqual(await listAnnouncements(employee), []);
  });

  it("is refused for another company's site", async () => {
    const { site } = await server.createCompany();
    const response = await sendAnnouncement({ site_ids: [site.id] });
    assert.deepEqual(response.body.error.fields, {
      site_ids: `The site ${site.id} does not exist.`,
    });
    assert.deepEqual(
      (await company.admin.get('/admin/announcements')).body.items,
      [],
    );
  });
});

describe('read marks', () => {
  it('keeps a read mark per person', async () => {
    const colleague = await company.addEmployee();
    const { id, title } = await publishAnnouncement();
    await employee.post(`/announcements/${id}/read`);
    assert.deepEqual(await listUnreadTitles(employee), []);
    assert.deepEqual(await listUnreadTitles(colleague), [title]);
  });

  it('accepts the same read mark twice concurrently', async () => {
    const { id } = await publishAnnouncement();
    const markRead = () => employee.post(`/announcements/${id}/read`);
    const responses = await Promise.all([markRead(), markRead()]);
    assert.deepEqual(
      responses.map(({ body }) => body.read),
      [true, true],
    );
  });

  it('accepts a read mark before approval', async () => {
    const joiner = await company.addEmployee({ onboarding_status: 'draft' });
    const { id } = await publishAnnouncement();
    await requireSuccess(joiner.post(`/announcements/${id}/read`));
    assert.deepEqual(await listUnreadTitles(joiner), []);
  });

  it('leaves a newer announcement unread when all are marked', async () => {
    await publishAnnouncement({ title: 'older' });
    const { id } = await publishAnnouncement({ title: 'displayed' });
    await publishAnnouncement({ title: 'newer' });
    await employee.post(`/announcements/${id}/read-all`);
    assert.deepEqual(await listUnreadTitles(employee), ['newer']);
  });

  it("treats announcements from before the joining date, in the company's zone, as read", async () => {
    await publishAnnouncement({
      title: 'before',
      published_at: '2027-02-07T23:59:00+05:30',
    });
    await publishAnnouncement({
      title: 'first day',
      published_at: '2027-02-08T00:00:00+05:30',
    });
    const joiner = await company.addEmployee({ joined_on: '2027-02-08' });
    assert.deepEqual(await listUnreadTitles(joiner), ['first day']);
  });

  it('shows a new announcement as unread to someone who joins next month', async () => {
    const joiner = await company.addEmployee({ joined_on: '2027-03-01' });
    const { title } = await publishAnnouncement();
    assert.deepEqual(await listUnreadTitles(joiner), [title]);
  });

  it('counts the unread among the newest 100 for Home', async () => {
    await Promise.all(Array.from({ length: 101 }, () => publishAnnouncement()));
    const { id } = await publishAnnouncement();
    await employee.post(`/announcements/${id}/read`);
    const row = await queryRow<{ count: number; latest: Announcement }>(
      server.context.db,
      sql`SELECT ${selectUnreadAnnouncementCount(employee.id)} AS count, ${selectLatestAnnouncement(employee.id)} AS latest`,
    );
    assert.deepEqual([row.count, row.latest.id], [99, id]);
  });
});
