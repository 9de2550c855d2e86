import type { PropsWithChildren } from 'react';
import { useIsLeaver } from '../hooks/auth/useIsLeaver';
import { findNotifiedEntity } from '../hooks/notifications/notification-routes';
import { useNotificationNavigation } from '../hooks/notifications/useNotificationNavigation';
import { AdvanceDetailScreen } from '../screens/advances/AdvanceDetailScreen';
import { AdvanceFormScreen } from '../screens/advances/AdvanceFormScreen';
import { AdvancesScreen } from '../screens/advances/AdvancesScreen';
import { AnnouncementDetailScreen } from '../screens/announcements/AnnouncementDetailScreen';
import { AnnouncementsScreen } from '../screens/announcements/AnnouncementsScreen';
import { AttendanceScreen } from '../screens/attendance/AttendanceScreen';
import { DayDetailScreen } from '../screens/attendance/DayDetailScreen';
import { PermissionsPrimerScreen } from '../screens/auth/PermissionsPrimerScreen';
import { ExpenseDetailScreen } from '../screens/expenses/ExpenseDetailScreen';
import { ExpenseFormScreen } from '../screens/expenses/ExpenseFormScreen';
import { ExpensesScreen } from '../screens/expenses/ExpensesScreen';
import { LeaveCancellationScreen } from '../screens/leave/LeaveCancellationScreen';
import { LeaveDetailScreen } from '../screens/leave/LeaveDetailScreen';
import { LeaveFormScreen } from '../screens/leave/LeaveFormScreen';
import { LeaveStatementScreen } from '../screens/leave/LeaveStatementScreen';
import { LeaverGate } from '../screens/leaver/LeaverGate';
import { MediaViewerScreen } from '../screens/media/MediaViewerScreen';
import { NotificationsScreen } from '../screens/notifications/NotificationsScreen';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { PayScreen } from '../screens/pay/PayScreen';
import { PayslipDetailScreen } from '../screens/pay/PayslipDetailScreen';
import { PayslipPdfScreen } from '../screens/pay/PayslipPdfScreen';
import { PersonalDetailsScreen } from '../screens/profile/PersonalDetailsScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import { SessionsScreen } from '../screens/profile/SessionsScreen';
import { PunchScreen } from '../screens/punch/PunchScreen';
import { RegularizationsScreen } from '../screens/regularizations/RegularizationsScreen';
import { RegularizeScreen } from '../screens/regularizations/RegularizeScreen';
import { HolidaysScreen } from '../screens/schedule/HolidaysScreen';
import { RosterScreen } from '../screens/schedule/RosterScreen';
import { TaskDetailScreen } from '../screens/tasks/TaskDetailScreen';
import { TasksScreen } from '../screens/tasks/TasksScreen';
import { TicketFormScreen } from '../screens/tickets/TicketFormScreen';
import { TicketThreadScreen } from '../screens/tickets/TicketThreadScreen';
import { TicketsScreen } from '../screens/tickets/TicketsScreen';
import { TimesheetScreen } from '../screens/timesheets/TimesheetScreen';
import { TrackingStatusScreen } from '../screens/tracking/TrackingStatusScreen';
import { PendingUploadsScreen } from '../screens/uploads/PendingUploadsScreen';
import type { RootStackParamList } from '../types/navigation';
import { LeaverRoot } from './LeaverRoot';
import { navigationRef } from './navigation-ref';
import { RecordReadMark } from './RecordReadMark';
import { ScreenCoverProvider } from './ScreenCoverProvider';
import { STACK_SCREEN_OPTIONS, Stack } from './Stack';
import { TabNavigator } from './TabNavigator';
import { useStartRoute } from './useStartRoute';

function renderScreenLayout({
  route,
  children,
}: PropsWithChildren<{ route: { name: keyof RootStackParamList } }>) {
  const entity = findNotifiedEntity(route.name);
  return (
    <ScreenCoverProvider>
      <LeaverGate routeName={route.name}>{children}</LeaverGate>
      {entity && <RecordReadMark entity={entity} />}
    </ScreenCoverProvider>
  );
}

export function SignedInNavigator() {
  const isLeaver = useIsLeaver();
  const startRouteName = useStartRoute();
  useNotificationNavigation(navigationRef);

  return (
    <Stack.Navigator
      initialRouteName={startRouteName}
      screenOptions={STACK_SCREEN_OPTIONS}
      screenLayout={renderScreenLayout}
    >
      <Stack.Screen
        name="PermissionsPrimer"
        component={PermissionsPrimerScreen}
      />
      <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      <Stack.Screen
        name="Tabs"
        component={isLeaver ? LeaverRoot : TabNavigator}
      />
      <Stack.Screen name="AttendanceHistory" component={AttendanceScreen} />
      <Stack.Screen name="Payslips" component={PayScreen} />
      <Stack.Screen name="Punch" component={PunchScreen} />
      <Stack.Screen name="PendingUploads" component={PendingUploadsScreen} />
      <Stack.Screen name="DayDetail" component={DayDetailScreen} />
      <Stack.Screen name="Regularize" component={RegularizeScreen} />
      <Stack.Screen name="Regularizations" component={RegularizationsScreen} />
      <Stack.Screen name="Roster" component={RosterScreen} />
      <Stack.Screen name="Holidays" component={HolidaysScreen} />
      <Stack.Screen name="LeaveForm" component={LeaveFormScreen} />
      <Stack.Screen name="LeaveDetail" component={LeaveDetailScreen} />
      <Stack.Screen
        name="LeaveCancellation"
        component={LeaveCancellationScreen}
      />
      <Stack.Screen name="LeaveStatement" component={LeaveStatementScreen} />
      <Stack.Screen name="Timesheet" component={TimesheetScreen} />
      <Stack.Screen name="PayslipDetail" component={PayslipDetailScreen} />
      <Stack.Screen name="PayslipPdf" component={PayslipPdfScreen} />
      <Stack.Screen name="Expenses" component={ExpensesScreen} />
      <Stack.Screen name="ExpenseForm" component={ExpenseFormScreen} />
      <Stack.Screen name="ExpenseDetail" component={ExpenseDetailScreen} />
      <Stack.Screen name="MediaViewer" component={MediaViewerScreen} />
      <Stack.Screen name="Advances" component={AdvancesScreen} />
      <Stack.Screen name="AdvanceForm" component={AdvanceFormScreen} />
      <Stack.Screen name="AdvanceDetail" component={AdvanceDetailScreen} />
      <Stack.Screen name="Tasks" component={TasksScreen} />
      <Stack.Screen name="TaskDetail" component={TaskDetailScreen} />
      <Stack.Screen name="Announcements" component={AnnouncementsScreen} />
      <Stack.Screen
        name="AnnouncementDetail"
        component={AnnouncementDetailScreen}
      />
      <Stack.Screen name="Tickets" component={TicketsScreen} />
      <Stack.Screen name="TicketForm" component={TicketFormScreen} />
      <Stack.Screen name="TicketThread" component={TicketThreadScreen} />
      <Stack.Screen name="Notifications" component={NotificationsScreen} />
      <Stack.Screen name="Profile" component={ProfileScreen} />
      <Stack.Screen name="PersonalDetails" component={PersonalDetailsScreen} />
      <Stack.Screen name="Sessions" component={SessionsScreen} />
      <Stack.Screen name="TrackingStatus" component={TrackingStatusScreen} />
    </Stack.Navigator>
  );
}
