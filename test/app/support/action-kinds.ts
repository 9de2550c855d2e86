import type { Session } from '@muster/domain/sessions/schemas';
import { pressButton } from './buttons';
import { addDraftClaim, addLeaveRequest, addTask } from './records';
import { chooseOption, openScreen, type RunningApp } from './running-app';

interface OpenAction {
  path: string;
  confirmAction(): Promise<void>;
  isApplied(): Promise<boolean>;
}

/** Writes without typed input. Each opens its screen, up to the last press. */
export const ACTION_KINDS: Record<
  string,
  (app: RunningApp) => Promise<OpenAction>
> = {
  async 'a task’s status'(app) {
    const id = await addTask(app);
    const path = `/tasks/${id}`;
    await openScreen('TaskDetail', { id });
    return {
      path,
      confirmAction: () => chooseOption('Done'),
      isApplied: async () => (await app.employee.get(path)).status === 'done',
    };
  },
  async 'the withdrawal of leave'(app) {
    const id = await addLeaveRequest(app);
    const path = `/leave-requests/${id}`;
    await openScreen('LeaveDetail', { id });
    await pressButton('Withdraw application');
    return {
      path: `${path}/withdraw`,
      confirmAction: () => pressButton('Withdraw'),
      isApplied: async () =>
        (await app.employee.get(path)).status === 'withdrawn',
    };
  },
  async 'the withdrawal of a cancellation'(app) {
    const id = await addLeaveRequest(app);
    const path = `/leave-requests/${id}`;
    await app.admin.patch(`/admin${path}`, { status: 'approved' });
    const cancellation = await app.employee.post(`${path}/cancellations`, {
      start_date: '2027-02-15',
      end_date: '2027-02-15',
      reason: 'Postponed',
    });
    await openScreen('LeaveDetail', { id });
    await pressButton('Withdraw cancellation');
    return {
      path: `/leave-cancellations/${cancellation.id}/withdraw`,
      confirmAction: () => pressButton('Withdraw'),
      isApplied: async () =>
        (await app.employee.get(path)).cancellations[0].status === 'withdrawn',
    };
  },
  async 'the withdrawal of a regularization'({ employee }) {
    const { id } = await employee.post('/regularizations', {
      date: '2027-02-04',
      punch_type: 'in',
      proposed_time: '2027-02-04T09:00:00+05:30',
      reason: 'Forgot to punch',
    });
    const path = `/regularizations/${id}`;
    await openScreen('DayDetail', { date: '2027-02-04' });
    await pressButton('Withdraw request');
    return {
      path: `${path}/withdraw`,
      confirmAction: () => pressButton('Withdraw'),
      isApplied: async () => (await employee.get(path)).status === 'withdrawn',
    };
  },
  async 'the discarding of a draft'(app) {
    const id = await addDraftClaim(app);
    await openScreen('ExpenseForm', { draftId: id });
    await pressButton('Discard draft');
    return {
      path: `/expense-claims/${id}`,
      confirmAction: () => pressButton('Discard'),
      isApplied: async () =>
        (await app.employee.get('/expense-claims')).items.length === 0,
    };
  },
  async 'the confirmation of a timesheet'({ employee }) {
    const path = '/timesheets/2027-01';
    await openScreen('Timesheet', { month: '2027-01' });
    return {
      path: `${path}/confirm`,
      confirmAction: () => pressButton('Confirm timesheet'),
      isApplied: async () => (await employee.get(path)).confirmed_at !== null,
    };
  },
  async 'signing out another phone'({ employee }) {
    // The test server signs in each employee that it adds.
    async function findOtherSession() {
      const sessions: Session[] = (await employee.get('/sessions')).items;
      return sessions.find(session => !session.is_current);
    }
    const path = `/sessions/${(await findOtherSession())?.id}`;
    await openScreen('Sessions');
    await pressButton('Sign it out');
    return {
      path,
      confirmAction: () => pressButton('Sign out'),
      isApplied: async () => (await findOtherSession()) === undefined,
    };
  },
  async 'marking announcements as read'({ admin, employee }) {
    const { id } = await admin.post('/admin/announcements', {
      title: 'Fire drill',
      body: 'Meet at the gate.',
    });
    const path = `/announcements/${id}`;
    await openScreen('Announcements');
    return {
      path: `${path}/read-all`,
      confirmAction: () => pressButton('Mark all as read'),
      isApplied: async () => (await employee.get(path)).read,
    };
  },
};
