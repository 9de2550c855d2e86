import {
  notificationSchema,
  type Notification,
} from '@muster/domain/notifications/schemas';
import type { PressData } from '../../services/notifications/notification-data';
import type { RootStackParamList } from '../../types/navigation';

interface Route {
  name: keyof RootStackParamList;
  params?: { month: string } | { id: string };
}

/** With `takesId`, the screen shows one record; otherwise it shows them all. */
const SCREENS_BY_ENTITY: Record<
  Notification['entity'],
  { name: Route['name']; takesId?: true }
> = {
  advance: { name: 'AdvanceDetail', takesId: true },
  employee: { name: 'PersonalDetails' },
  expense_claim: { name: 'ExpenseDetail', takesId: true },
  leave_request: { name: 'LeaveDetail', takesId: true },
  leave_type: { name: 'LeaveStatement', takesId: true },
  payslip: { name: 'PayslipDetail', takesId: true },
  plan_change: { name: 'Roster' },
  regularization: { name: 'Regularizations' },
  session: { name: 'Sessions' },
  task: { name: 'TaskDetail', takesId: true },
  ticket: { name: 'TicketThread', takesId: true },
  timesheet: { name: 'Timesheet' },
};

/** The entity whose notifications open the screen `routeName`. */
export function findNotifiedEntity(routeName: string) {
  return notificationSchema.shape.entity.options.find(
    entity => SCREENS_BY_ENTITY[entity].name === routeName,
  );
}

export function getRecordRoute({
  entity,
  record_id,
  event,
}: Pick<Notification, 'entity' | 'record_id' | 'event'>): Route {
  // A retracted record has no screen.
  if (event === 'retracted') {
    return { name: 'Notifications' };
  }
  const { name, takesId } = SCREENS_BY_ENTITY[entity];
  return takesId ? { name, params: { id: record_id } } : { name };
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
