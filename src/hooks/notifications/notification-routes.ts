import type { Notification } from '@muster/domain/notifications/schemas';
import type { PressData } from '../../services/notifications/notification-data';
import type { RootStackParamList } from '../../types/navigation';

interface Route {
  name: keyof RootStackParamList;
  params?: { month: string } | { id: string };
}

const DETAIL_SCREENS = {
  advance: 'AdvanceDetail',
  expense_claim: 'ExpenseDetail',
  leave_request: 'LeaveDetail',
  leave_type: 'LeaveStatement',
  payslip: 'PayslipDetail',
  task: 'TaskDetail',
  ticket: 'TicketThread',
} as const;

export function getRecordRoute({
  entity,
  record_id,
  event,
}: Pick<Notification, 'entity' | 'record_id' | 'event'>): Route {
  // A retracted record has no screen.
  if (event === 'retracted') {
    return { name: 'Notifications' };
  }
  switch (entity) {
    case 'employee':
      return { name: 'PersonalDetails' };
    case 'plan_change':
      return { name: 'Roster' };
    case 'regularization':
      return { name: 'Regularizations' };
    case 'session':
      return { name: 'Sessions' };
    case 'timesheet':
      return { name: 'Timesheet' };
    default:
      return { name: DETAIL_SCREENS[entity], params: { id: record_id } };
  }
}

export function getPressRoute(data: PressData): Route {
  switch (data.type) {
    case 'notification':
      return getRecordRoute(data);
    case 'announcement':
      return { name: 'AnnouncementDetail', params: { id: data.id } };
    case 'notification_summary':
      return { name: 'Notifications' };
    case 'announcement_summary':
      return { name: 'Announcements' };
    case 'timesheet_reminder':
      return { name: 'Timesheet', params: { month: data.month } };
    case 'punch_reminder':
      return { name: 'Punch' };
  }
}
