import CalendarOff from 'lucide-react-native/icons/calendar-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Screen } from '../../components/layout/Screen';
import { useIsLeaver } from '../../hooks/auth/useIsLeaver';
import type { RootStackParamList } from '../../types/navigation';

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

interface LeaverGateProps {
  routeName: RouteName;
  children: ReactNode;
}

/** An old notification can still lead to a screen that a leaver may not use. */
export function LeaverGate({ routeName, children }: LeaverGateProps) {
  const { t } = useTranslation('auth');
  if (!useIsLeaver() || LEAVER_ROUTES.includes(routeName)) {
    return children;
  }
  return (
    <Screen title={t('leaver.unavailable')}>
      <EmptyState
        icon={CalendarOff}
        title={t('leaver.title')}
        message={t('leaver.stillAvailable')}
      />
    </Screen>
  );
}
