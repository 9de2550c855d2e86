import { addTask, addTicket } from './records';
import { openScreen, type RunningApp } from './running-app';

interface UnreadRecord {
  /** Where the read mark goes. */
  path: string;
  /** The record's count among `unread` in `/home`. */
  countName: string;
  openRecord(): Promise<void>;
}

/** A new employee starts with a notification, and with other tests' announcements. */
async function markListRead(
  { employee }: RunningApp,
  listPath: string,
  action: string,
) {
  const { items } = await employee.get(listPath);
  if (items.length > 0) {
    await employee.post(`${listPath}/${items[0].id}/${action}`);
  }
}

/** Each adds one unread record. */
export const READ_KINDS: Record<
  string,
  (app: RunningApp) => Promise<UnreadRecord>
> = {
  async 'an announcement'(app) {
    await markListRead(app, '/announcements', 'read-all');
    const { id } = await app.admin.post('/admin/announcements', {
      title: 'Canteen',
      body: 'It opens at noon.',
    });
    return {
      path: `/announcements/${id}/read`,
      countName: 'announcements',
      openRecord: () => openScreen('AnnouncementDetail', { id }),
    };
  },
  async 'the notification list'(app) {
    await markListRead(app, '/notifications', 'read');
    await addTask(app);
    const { items } = await app.employee.get('/notifications');
    return {
      path: `/notifications/${items[0].id}/read`,
      countName: 'notifications',
      openRecord: () => openScreen('Notifications'),
    };
  },
  async 'an opened record’s notification'(app) {
    await markListRead(app, '/notifications', 'read');
    const id = await addTask(app);
    await app.restartApp();
    return {
      path: '/notifications/read',
      countName: 'notifications',
      openRecord: () => openScreen('TaskDetail', { id }),
    };
  },
  async 'a roster change'({ admin, employee, employeeId }) {
    await admin.put('/admin/shifts', {
      shifts: [
        { employee_id: employeeId, date: '2027-02-09', kind: 'week_off' },
      ],
    });
    const { newest_change_id } = await employee.get('/plan-changes');
    return {
      path: `/plan-changes/${newest_change_id}/seen`,
      countName: 'roster',
      openRecord: () => openScreen('Roster'),
    };
  },
  async 'a task'(app) {
    const id = await addTask(app);
    return {
      path: `/tasks/${id}/read`,
      countName: 'tasks',
      openRecord: () => openScreen('TaskDetail', { id }),
    };
  },
  async 'a ticket'(app) {
    const id = await addTicket(app);
    await app.admin.post(`/admin/tickets/${id}/messages`, {
      body: 'We are checking.',
    });
    return {
      path: `/tickets/${id}/read`,
      countName: 'tickets',
      openRecord: () => openScreen('TicketThread', { id }),
    };
  },
};
