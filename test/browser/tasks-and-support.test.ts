import assert from 'node:assert/strict';
import { test } from 'node:test';
import type { TicketMessage } from '@muster/domain/tickets/schemas';
import { requireSuccess } from '../../server/test/support/test-client';
import { waitUntil } from '../../server/test/support/wait-until';
import { setUpHarness } from './support/harness';
import { submitAndLoseResponse } from './support/lost-response';
import type { Phone } from './support/phone';

const TICKET = {
  subject: 'January payslip',
  category: 'payroll',
  message: 'The overtime is missing.',
};

const harness = await setUpHarness();
const company = await harness.server.createCompany();

async function openTask() {
  const employee = await company.addEmployee();
  const { id, title } = await requireSuccess(
    company.admin.post('/admin/tasks', {
      employee_id: employee.id,
      title: 'Count the stock',
    }),
  );
  const phone = await harness.openPhone({ employeeId: employee.id });
  await phone.getButton(/^Tasks/).click();
  await phone.getText(title).click();
  await phone.getField('Add a comment').waitFor();
  return { phone, getTask: () => requireSuccess(employee.get(`/tasks/${id}`)) };
}

async function openTicketList(adminReplyCount = 0) {
  const employee = await company.addEmployee();
  const { id } = await requireSuccess(employee.post('/tickets', TICKET));
  const adminPath = `/admin/tickets/${id}`;
  for (let index = 1; index <= adminReplyCount; index++) {
    await company.admin.post(`${adminPath}/messages`, {
      body: `Reply ${index}`,
    });
  }
  const phone = await harness.openPhone({ employeeId: employee.id });
  await phone.getButton(/^Support/).click();
  return { phone, adminPath };
}

async function openThread(adminReplyCount?: number) {
  const { phone, adminPath } = await openTicketList(adminReplyCount);
  await phone.getText(TICKET.subject).click();
  await phone.getField('Write a reply').waitFor();
  return { phone, adminPath };
}

async function sendReply(phone: Phone, body: string) {
  await phone.getField('Write a reply').fill(body);
  await phone.getButton('Send').click();
}

function sendReplyAndLoseResponse(phone: Phone, body: string) {
  return submitAndLoseResponse(phone, '**/tickets/*/messages', () =>
    sendReply(phone, body),
  );
}

async function listSentReplies(phone: Phone, adminPath: string) {
  const composer = phone.getField('Write a reply');
  await waitUntil(async () => (await composer.inputValue()) === '');
  const { messages } = await requireSuccess(company.admin.get(adminPath));
  return messages.slice(1).map((message: TicketMessage) => message.body);
}

async function openAnnouncementFeed() {
  const { admin, addEmployee } = await harness.server.createCompany();
  const employee = await addEmployee();
  await admin.post('/admin/announcements', {
    title: 'Fire drill',
    body: 'Meet at the gate.',
  });
  const phone = await harness.openPhone({ employeeId: employee.id });
  await phone.getButton(/^See all/).click();
  await phone.getButton('Mark all as read').waitFor();
  return { phone, admin };
}

test('acceptance check 11: a done task shows 100%, and a comment has a timestamp', async () => {
  await harness.setTime('2027-02-08T14:30:00+05:30');
  const { phone, getTask } = await openTask();

  await phone.page.getByRole('radio', { name: 'Done' }).click();
  await phone.getField('Add a comment').fill('All 40 cartons are there.');
  await phone.getButton('Send').click();

  await phone.waitForText('100%');
  await phone.waitForText(/^today 14:3\d$/);
  await waitUntil(async () => (await getTask()).status === 'done');
  const { progress_pct, comments } = await getTask();
  assert.equal(progress_pct, 100);
  assert.equal(comments[0].body, 'All 40 cartons are there.');
  assert.match(comments[0].created_at, /^2027-02-08T09:0/);
});

test('rapid taps on the progress stepper all count', async () => {
  const { phone, getTask } = await openTask();

  await phone
    .getButton('Increase Progress')
    .click({ clickCount: 3, delay: 20 });

  await waitUntil(async () => (await getTask()).progress_pct === 30);
  await phone.waitForText('30%');
});

test('a status change that fails is reported and reverted', async () => {
  const { phone } = await openTask();
  await phone.controls.setState({ network: 'offline' });

  await phone.page.getByRole('radio', { name: 'Done' }).click();

  await phone.waitForText(/The task wasn’t updated/);
  await phone.page
    .getByRole('radio', { name: 'To do', checked: true })
    .waitFor();
});

test('a toast stays above a footer that has grown', async () => {
  const { phone } = await openTask();
  const composer = phone.getField('Add a comment');
  await composer.fill('A line\n'.repeat(5));
  await phone.controls.setState({ network: 'offline' });

  await phone.page.getByRole('radio', { name: 'Done' }).click();

  const toastBox = await phone.getText(/The task wasn’t updated/).boundingBox();
  const composerBox = await composer.boundingBox();
  assert.ok(toastBox && composerBox);
  assert.ok(toastBox.y + toastBox.height < composerBox.y);
});

test('minutes typed in Devanagari digits add to the time logged', async () => {
  const { phone, getTask } = await openTask();

  await phone.getButton('Log time').click();
  await phone.getField('Minutes').fill('९०');
  await phone.getButton('Save').click();

  await phone.waitForText('1h 30m');
  assert.equal((await getTask()).logged_minutes, 90);
});

test('minutes with a separator are refused', async () => {
  const { phone } = await openTask();

  await phone.getButton('Log time').click();
  await phone.getField('Minutes').fill('1.00');
  await phone.getButton('Save').click();

  await phone.waitForText(/^Enter whole minutes/);
});

test('minutes corrected after a lost response are not added to the first', async () => {
  const { phone, getTask } = await openTask();
  const pressSave = () => phone.getButton('Save').click();
  await phone.getButton('Log time').click();
  await phone.getField('Minutes').fill('45');
  await submitAndLoseResponse(phone, '**/time-logs', pressSave);

  await phone.getField('Minutes').fill('50');
  await pressSave();

  await phone.waitForText(/^Your first try had gone through/);
  assert.equal((await getTask()).logged_minutes, 45);
});

test('a task that was only listed opens offline', async () => {
  const employee = await company.addEmployee();
  await company.admin.post('/admin/tasks', {
    employee_id: employee.id,
    title: 'Count the stock',
    description: 'Start in aisle 4.',
  });
  const phone = await harness.openPhone({ employeeId: employee.id });
  await phone.getButton(/^Tasks/).click();
  await phone.waitForText('Count the stock');
  await phone.controls.setState({ network: 'offline' });

  await phone.getText('Count the stock').click();

  await phone.waitForText('Start in aisle 4.');
});

test('a message edited after the ticket’s response was lost is added as a reply', async () => {
  const { phone } = await openTicketList();
  const pressSend = () => phone.getButton('Send to HR').click();
  await phone.getButton('New ticket').click();
  await phone.getButton(/^Category/).click();
  await phone.page.getByRole('radio', { name: 'Payroll' }).click();
  await phone.getField('Subject').fill('Overtime');
  await phone.getField('Message').fill('It was 5 hours.');
  await submitAndLoseResponse(phone, '**/tickets', pressSend);

  await phone.getField('Message').fill('It was 6 hours.');
  await pressSend();

  await phone.getField('Write a reply').waitFor();
  await phone.waitForText('It was 6 hours.');
});

test('a ticket that was only listed opens offline', async () => {
  const { phone } = await openTicketList(2);
  await waitUntil(async () =>
    JSON.stringify(await phone.page.context().storageState()).includes(
      'Reply 1',
    ),
  );
  await phone.controls.setState({ network: 'offline' });

  await phone.getText(TICKET.subject).click();

  await phone.waitForText('Reply 1');
});

test("acceptance check 12: an admin's reply appears in the thread, and the ticket is in progress", async () => {
  const employee = await company.addEmployee();
  const phone = await harness.openPhone({ employeeId: employee.id });
  await phone.getButton(/^Support/).click();
  await phone.getButton('New ticket').click();
  await phone.getButton(/^Category/).click();
  await phone.page.getByRole('radio', { name: 'Payroll' }).click();
  await phone.getField('Subject').fill(TICKET.subject);
  await phone.getField('Message').fill(TICKET.message);
  await phone.getButton('Send to HR').click();
  await phone.waitForText('Open');
  const {
    items: [ticket],
  } = await requireSuccess(employee.get('/tickets'));

  await company.admin.post(`/admin/tickets/${ticket.id}/messages`, {
    body: 'It will be paid in February.',
  });

  await phone.waitForText('It will be paid in February.');
  await phone.waitForText('In progress');
  await phone.waitForText(TICKET.message);
});

test('opening a ticket clears its count of unread replies', async () => {
  const { phone } = await openTicketList(2);
  const unreadCount = phone.page.getByRole('img', { name: '2 unread replies' });

  await unreadCount.click();
  await phone.waitForText('Reply 1');
  await phone.getButton('Back').click();

  await phone.getButton('New ticket').waitFor();
  await unreadCount.waitFor({ state: 'detached' });
});

test('a reply that is retried after a lost response is stored once', async () => {
  const { phone, adminPath } = await openThread();
  await sendReplyAndLoseResponse(phone, 'Any news?');

  await phone.getButton('Send').click();

  assert.deepEqual(await listSentReplies(phone, adminPath), ['Any news?']);
});

test('a different reply after a lost response is stored too', async () => {
  const { phone, adminPath } = await openThread();
  await sendReplyAndLoseResponse(phone, 'Any news?');

  await sendReply(phone, 'It was 6 hours.');

  assert.deepEqual(await listSentReplies(phone, adminPath), [
    'Any news?',
    'It was 6 hours.',
  ]);
});

test('scrolling a long thread loads its first message', async () => {
  const { phone } = await openThread(60);
  await phone.getText('Reply 59').hover();

  await waitUntil(async () => {
    await phone.page.mouse.wheel(0, -600);
    return phone.getText(TICKET.message).isVisible();
  });
});

test('a ticket that the admin closes loses its composer', async () => {
  const { phone, adminPath } = await openThread();

  await company.admin.patch(adminPath, { status: 'closed' });

  await phone.waitForText('This ticket is closed');
  assert.equal(await phone.getField('Write a reply').count(), 0);
});

test('an announcement arrives live at the top of the feed', async () => {
  const { phone, admin } = await openAnnouncementFeed();

  await admin.post('/admin/announcements', {
    title: 'Canteen closed',
    body: 'Bring lunch on Friday.',
  });

  await phone.waitForText('Canteen closed');
  assert.deepEqual(
    await phone.getText(/^(Canteen closed|Fire drill)$/).allTextContents(),
    ['Canteen closed', 'Fire drill'],
  );
});

test('a listed announcement opens offline', async () => {
  const { phone } = await openAnnouncementFeed();
  await phone.controls.setState({ network: 'offline' });

  await phone.getText('Fire drill').click();

  await phone.page.getByRole('heading', { name: 'Fire drill' }).waitFor();
  await phone.waitForText(/^Offline, last updated/);
});
