import type { Notification } from '@muster/domain/notifications/schemas';
import {
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { splitLinks } from '../../src/utils/split-links';
import { pressButton } from './support/buttons';
import { addLeaveRequest, addTask, addTicket } from './support/records';
import { openScreen, startApp, type RunningApp } from './support/running-app';
import { setUpServer } from './support/server-process';

const server = setUpServer();

function listTrayTitles({ device }: RunningApp): string[] {
  return [...device.notifications.displayed.values()]
    .filter(({ channel }) => channel.id === 'updates')
    .map(({ title }) => title);
}

function waitForTray(app: RunningApp, expectedTitles: string[]) {
  return waitFor(() => expect(listTrayTitles(app)).toEqual(expectedTitles));
}

/** Counts on the server, after the app's writes. */
async function countUnread(app: RunningApp, recordId: string): Promise<number> {
  await app.waitUntilIdle();
  const { items } = await app.employee.get('/notifications');
  return items.filter(
    (item: Notification) => item.record_id === recordId && !item.read,
  ).length;
}

describe('a notification', () => {
  test('leaves the tray and the bell when its own record is opened', async () => {
    const app = await startApp(server);
    const otherId = await addTask(app);
    const id = await addLeaveRequest(app);
    await app.admin.patch(`/admin/leave-requests/${id}`, {
      status: 'approved',
    });
    await waitForTray(app, ['New task for you', 'Leave approved']);

    await openScreen('LeaveDetail', { id });

    await waitForTray(app, ['New task for you']);
    expect(await countUnread(app, id)).toBe(0);
    expect(await countUnread(app, otherId)).toBe(1);
  });

  test('of a decision that arrives on its screen lasts until that is left', async () => {
    const app = await startApp(server);
    const id = await addLeaveRequest(app);
    await openScreen('LeaveDetail', { id });
    await app.admin.patch(`/admin/leave-requests/${id}`, {
      status: 'approved',
    });
    await waitForTray(app, ['Leave approved']);

    await pressButton('Back');

    await waitForTray(app, []);
    expect(await countUnread(app, id)).toBe(0);
  });

  test('of an announcement leaves the tray when that is read', async () => {
    const app = await startApp(server);
    const { id } = await app.admin.post('/admin/announcements', {
      title: 'Fire drill',
      body: 'At noon.',
    });
    await waitForTray(app, ['New announcement']);

    await openScreen('AnnouncementDetail', { id });

    await waitFor(() => expect(listTrayTitles(app)).toEqual([]));
  });
});

describe('an open ticket', () => {
  async function openTicket() {
    const app = await startApp(server);
    const id = await addTicket(app);
    await openScreen('TicketThread', { id });
    await screen.findByLabelText('Write a reply');
    const sendReply = (body: string) =>
      app.admin.post(`/admin/tickets/${id}/messages`, { body });
    return { app, id, sendReply };
  }

  function scrollThread(y: number): void {
    fireEvent.scroll(screen.getByText('The overtime is missing.'), {
      nativeEvent: {
        contentOffset: { x: 0, y },
        contentSize: { width: 390, height: 1000 },
        layoutMeasurement: { width: 390, height: 500 },
      },
    });
  }

  test('raises no notification for a reply', async () => {
    const { app, id, sendReply } = await openTicket();
    await sendReply('We are on it.');
    // Notifications are shown in order, so this one follows any for the reply.
    await addTask(app);
    await waitForTray(app, ['New task for you']);

    const shownIds = app.device.notifications.history.map(
      ({ data }) => data.record_id,
    );
    expect(shownIds).not.toContain(id);
    await waitFor(async () => expect(await countUnread(app, id)).toBe(0));
  });

  test('that is scrolled up keeps a reply unread until it is in view', async () => {
    const { app, id, sendReply } = await openTicket();
    const getUnreadCount = async () =>
      (await app.employee.get(`/tickets/${id}`)).unread_count;
    scrollThread(400);
    await sendReply('We are on it.');
    await screen.findByRole('button', { name: '1 unread reply' });
    await app.waitUntilIdle();
    expect(await getUnreadCount()).toBe(1);

    scrollThread(0);

    await waitFor(async () => expect(await getUnreadCount()).toBe(0));
  });

  test('opens a reply’s web address', async () => {
    const { app, sendReply } = await openTicket();
    await sendReply('Fill in https://example.com/form.');

    await userEvent.press(await screen.findByRole('link'));

    expect(app.device.system.openedUrls).toEqual(['https://example.com/form']);
  });

  test('shows its subject without a line limit on a press', async () => {
    await openTicket();
    await pressButton(/^January payslip/);
    const subjectInSheet = screen.getAllByText('January payslip').at(-1);
    expect(subjectInSheet).not.toHaveProp('numberOfLines');
  });
});

test.each([
  ['See https://example.com/a?b=1, then call.', ['https://example.com/a?b=1']],
  [
    '(www.example.com) or example.org/form',
    ['http://www.example.com', 'http://example.org/form'],
  ],
  ['यहाँ देखें https://example.com/form।', ['https://example.com/form']],
  ['Thanks.In future, write to hr@example.com', []],
  ['tel:5550100 ftp://example.com/a file:///a', []],
])('the web addresses of "%s" are %j', (text, expectedUrls) => {
  const parts = splitLinks(text);
  expect(parts.flatMap(part => part.url ?? [])).toEqual(expectedUrls);
  expect(parts.map(part => part.text).join('')).toBe(text);
});
