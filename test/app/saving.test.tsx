import { screen, waitFor } from '@testing-library/react-native';
import { pressButton } from './support/buttons';
import { addTask, addTicket, rejectOnboarding } from './support/records';
import {
  chooseOption,
  enterText,
  openScreen,
  startApp,
} from './support/running-app';
import { setUpServer } from './support/server-process';

const server = setUpServer();

describe('a task', () => {
  async function openTask() {
    const app = await startApp(server);
    const id = await addTask(app);
    await openScreen('TaskDetail', { id });
    await screen.findByLabelText('Add a comment');
    app.disconnectStream();
    await app.waitUntilIdle();
    return { app, id, path: `/tasks/${id}` };
  }

  test('ends as done when it is reopened while earlier taps are being sent', async () => {
    const { app, id, path } = await openTask();
    const deliverReply = await app.holdReply(path, () =>
      pressButton('Increase Progress'),
    );
    await pressButton('Increase Progress');
    await pressButton('Increase Progress');
    await pressButton('Back');
    await openScreen('TaskDetail', { id });
    await screen.findByText('30%');

    await chooseOption('Done');
    deliverReply();
    await app.waitUntilIdle();

    expect(await app.employee.get(path)).toMatchObject({
      status: 'done',
      progress_pct: 100,
    });
  });

  test('that was blocked during a network gap stays blocked after a tap on +', async () => {
    const { app, path } = await openTask();
    await app.admin.patch(`/admin${path}`, { status: 'blocked' });

    await pressButton('Increase Progress');

    await screen.findByRole('radio', { name: 'Blocked', checked: true });
    expect(await app.employee.get(path)).toMatchObject({
      status: 'blocked',
      progress_pct: 10,
    });
  });

  test('takes a progress between the steps', async () => {
    const { app, path } = await openTask();
    await pressButton('Progress, 0%');
    await enterText('Percent done', '37');

    await pressButton('Save');

    await screen.findByText('37%');
    await app.waitUntilIdle();
    expect(await app.employee.get(path)).toMatchObject({ progress_pct: 37 });
  });

  test('returns to its progress after a mistaken Done', async () => {
    const { app } = await openTask();
    await pressButton('Increase Progress');
    await chooseOption('Done');
    await screen.findByText('100%');

    await chooseOption('In progress');

    await app.waitUntilIdle();
    expect(await screen.findByText('10%')).toBeOnTheScreen();
  });

  test('is listed offline under a filter that was not opened before', async () => {
    const app = await startApp(server);
    await addTask(app, 'Count the stock');
    const id = await addTask(app, 'Lock the gate');
    await app.admin.patch(`/admin/tasks/${id}`, { status: 'blocked' });
    await openScreen('Tasks');
    await screen.findByText('Count the stock');
    await app.goOffline();

    await chooseOption('Blocked');

    expect(screen.getByText('Lock the gate')).toBeOnTheScreen();
    expect(screen.queryByText('Count the stock')).toBeNull();
  });

  test('is found by its filter beyond the first page', async () => {
    const app = await startApp(server);
    await Promise.all(Array.from({ length: 50 }, () => addTask(app)));
    const id = await addTask(app, 'Lock the gate');
    await app.admin.patch(`/admin/tasks/${id}`, { status: 'done' });
    await openScreen('Tasks');

    await chooseOption('Done');

    expect(await screen.findByText('Lock the gate')).toBeOnTheScreen();
  });
});

describe('a typed reply', () => {
  async function typeReply() {
    const app = await startApp(server);
    const id = await addTicket(app);
    await openScreen('TicketThread', { id });
    await enterText('Write a reply', 'It was 6 hours.');
    return { app, id };
  }

  test('to a ticket that is closed meanwhile can be sent in a new ticket', async () => {
    const { app, id } = await typeReply();
    await app.admin.patch(`/admin/tickets/${id}`, { status: 'closed' });

    await pressButton('Send in a new ticket');
    await pressButton('Send to HR');
    await screen.findByLabelText('Write a reply');

    const { items } = await app.employee.get('/tickets');
    expect(items[0].last_message_preview).toBe('It was 6 hours.');
  });

  test('is listed under Pending uploads after a restart', async () => {
    const { app } = await typeReply();
    await app.restartApp();
    await openScreen('PendingUploads');

    await pressButton('Finish');

    expect(
      await screen.findByDisplayValue('It was 6 hours.'),
    ).toBeOnTheScreen();
  });
});

describe('a rejected joiner’s draft', () => {
  const CORRECTIONS = { full_name: 'Corrected Name', bank_code: 'TEST0002222' };

  async function editBankDetails(bankCode?: string) {
    const app = await startApp(server, server.addJoiner);
    await rejectOnboarding(app);
    await pressButton(/^Edit: Bank/);
    await enterText(/^Account number/, '999888777666');
    await enterText('Repeat account number', '999888777666');
    if (bankCode) {
      await enterText(/^Bank code/, bankCode);
    }
    await pressButton('Done');
    return { app, adminPath: `/admin/employees/${app.employeeId}` };
  }

  async function sendDetails() {
    await screen.findByText(CORRECTIONS.full_name);
    await pressButton('Send for review');
    await screen.findByText('Waiting for approval');
  }

  test.each([
    ['did not edit', undefined],
    ['had edited', 'TEST0003333'],
  ])(
    'keeps the admin’s correction of a field that they %s',
    async (_name, bankCode) => {
      const { app, adminPath } = await editBankDetails(bankCode);
      app.disconnectStream();
      await app.admin.patch(adminPath, CORRECTIONS);
      await app.restartApp();

      await sendDetails();

      expect(await app.admin.get(adminPath)).toMatchObject({
        ...CORRECTIONS,
        bank_account: '999888777666',
      });
    },
  );

  test('is refused once when the phone has not heard of the correction', async () => {
    const { app, adminPath } = await editBankDetails();
    app.disconnectStream();
    await app.admin.patch(adminPath, CORRECTIONS);

    await pressButton('Send for review');
    await screen.findByText(/changed elsewhere/);
    await sendDetails();

    expect(await app.admin.get(adminPath)).toMatchObject(CORRECTIONS);
  });
});

test('an announcement that is read offline is marked after a restart and a reconnect', async () => {
  const app = await startApp(server);
  const { id } = await app.admin.post('/admin/announcements', {
    title: 'Fire drill',
    body: 'Meet at the gate.',
  });
  await screen.findByText('Meet at the gate.');
  await app.goOffline();
  await pressButton(/Fire drill/);
  await screen.findByRole('heading', { name: 'Fire drill' });

  await app.restartApp();
  await app.goOnline();

  await waitFor(async () =>
    expect(await app.employee.get(`/announcements/${id}`)).toMatchObject({
      read: true,
    }),
  );
});

test('a ticket that is read offline keeps only a later reply unread', async () => {
  const app = await startApp(server);
  const id = await addTicket(app);
  const path = `/tickets/${id}`;
  await app.admin.post(`/admin${path}/messages`, { body: 'We are checking.' });
  await openScreen('Tickets');
  await screen.findByText('We are checking.');
  await app.waitUntilIdle();
  await app.goOffline();
  await openScreen('TicketThread', { id });
  await pressButton('Back');
  await app.admin.post(`/admin${path}/messages`, { body: 'It is paid.' });

  await app.goOnline();

  await waitFor(async () =>
    expect((await app.employee.get(path)).unread_count).toBe(1),
  );
});

test('the roster of February opens offline on 1 March', async () => {
  const app = await startApp(server);
  await app.admin.post('/admin/holidays', {
    date: '2027-03-02',
    name: 'Test Holiday',
  });
  await openScreen('Roster');
  await app.waitUntilIdle();
  await app.goOffline();
  app.device.clock.setTime(Date.parse('2027-03-01T09:00:00+05:30'));
  await app.restartApp();

  await openScreen('Roster');

  expect(screen.getByText(/Test Holiday/)).toBeOnTheScreen();
});
