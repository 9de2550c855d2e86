import { addTask, addTicket } from './records';
import { openScreen, type RunningApp } from './running-app';

interface UnreadRecord {
  /** Where the read mark goes. */
  path: string;
  openRecord(): Promise<void>;
}

/** Each adds an unread record. The keys are those of `unread` in `/home`. */
export const READ_KINDS: Record<
  string,
  (app: RunningApp) => Promise<UnreadRecord>
> = {
  async announcements({ admin, employee }) {
    const { items } = await employee.get('/announcements');
    if (items.length > 0) {
      await employee.post(`/announcements/${items[0].id}/read-all`);
    }
    const { id } = await admin.post('/admin/announcements', {
      title: 'Canteen',
      body: 'It opens at noon.',
    });
    return {
      path: `/announcements/${id}/read`,
      openRecord: () => openScreen('AnnouncementDetail', { id }),
    };
  },
  async notifications(app) {
    await addTask(app);
    const { items } = await app.employee.get('/notifications');
    return {
      path: `/notifications/${items[0].id}/read`,
      openRecord: () => openScreen('Notifications'),
    };
  },
  async roster({ admin, employee, employeeId }) {
    await admin.put('/admin/shifts', {
      shifts: [
        { employee_id: employeeId, date: '2027-02-09', kind: 'week_off' },
      ],
    });
    const { newest_change_id } = await employee.get('/plan-changes');
    return {
      path: `/plan-changes/${newest_change_id}/seen`,
      openRecord: () => openScreen('Roster'),
    };
  },
  async tasks(app) {
    const id = await addTask(app);
    return {
      path: `/tasks/${id}/read`,
      openRecord: () => openScreen('TaskDetail', { id }),
    };
  },
  async tickets(app) {
    const id = await addTicket(app);
    await app.admin.post(`/admin/tickets/${id}/messages`, {
      body: 'We are checking.',
    });
    return {
      path: `/tickets/${id}/read`,
      openRecord: () => openScreen('TicketThread', { id }),
    };
  },
};
