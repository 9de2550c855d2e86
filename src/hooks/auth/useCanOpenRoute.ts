import type { RootStackParamList } from '../../types/navigation';
import { useIsLeaver } from './useIsLeaver';

type RouteName = keyof RootStackParamList;

/** The screens whose endpoints declare `admitsLeavers`. */
const LEAVER_ROUTES: RouteName[] = [
  'AdvanceDetail',
  'Advances',
  'AttendanceHistory',
  'DayDetail',
  'ExpenseDetail',
  'Expenses',
  'MediaViewer',
  'Notifications',
  'Timesheet',
  'PayslipDetail',
  'PayslipPdf',
  'Payslips',
  'PendingUploads',
  'PersonalDetails',
  'Profile',
  'Regularizations',
  'Sessions',
  'Tabs',
  'TicketForm',
  'TicketThread',
  'Tickets',
];

export function useCanOpenRoute(routeName: RouteName): boolean {
  return !useIsLeaver() || LEAVER_ROUTES.includes(routeName);
}
