import { advanceRoutes } from './features/advances/routes';
import { advanceAdminRoutes } from './features/advances/admin-routes';
import { announcementRoutes } from './features/announcements/routes';
import { announcementAdminRoutes } from './features/announcements/admin-routes';
import { attendanceRoutes } from './features/attendance/routes';
import { attendanceAdminRoutes } from './features/attendance/admin-routes';
import { auditAdminRoutes } from './features/audit/admin-routes';
import { authRoutes } from './features/auth/routes';
import { authAdminRoutes } from './features/auth/admin-routes';
import { changeRoutes } from './features/changes/routes';
import { changeAdminRoutes } from './features/changes/admin-routes';
import { companyAdminRoutes } from './features/company/admin-routes';
import { employeeRoutes } from './features/employees/routes';
import { employeeAdminRoutes } from './features/employees/admin-routes';
import { expenseRoutes } from './features/expenses/routes';
import { expenseAdminRoutes } from './features/expenses/admin-routes';
import { exportAdminRoutes } from './features/exports/admin-routes';
import { healthRoutes } from './features/health/routes';
import { homeRoutes } from './features/home/routes';
import { importAdminRoutes } from './features/imports/admin-routes';
import { inboxAdminRoutes } from './features/inbox/admin-routes';
import { invitationAdminRoutes } from './features/invitations/admin-routes';
import { leaveRoutes } from './features/leave/routes';
import { leaveAdminRoutes } from './features/leave/admin-routes';
import { mediaRoutes } from './features/media/routes';
import { mediaAdminRoutes } from './features/media/admin-routes';
import { notificationRoutes } from './features/notifications/routes';
import { onboardingRoutes } from './features/onboarding/routes';
import { payslipRoutes } from './features/payslips/routes';
import { payslipAdminRoutes } from './features/payslips/admin-routes';
import { punchRoutes } from './features/punches/routes';
import { punchAdminRoutes } from './features/punches/admin-routes';
import { regularizationRoutes } from './features/regularizations/routes';
import { regularizationAdminRoutes } from './features/regularizations/admin-routes';
import { scheduleRoutes } from './features/schedule/routes';
import { scheduleAdminRoutes } from './features/schedule/admin-routes';
import { patternAdminRoutes } from './features/schedule/pattern-admin-routes';
import { siteAdminRoutes } from './features/sites/admin-routes';
import { taskRoutes } from './features/tasks/routes';
import { taskAdminRoutes } from './features/tasks/admin-routes';
import { ticketRoutes } from './features/tickets/routes';
import { ticketAdminRoutes } from './features/tickets/admin-routes';
import { timesheetRoutes } from './features/timesheets/routes';
import { timesheetAdminRoutes } from './features/timesheets/admin-routes';
import { trackingRoutes } from './features/tracking/routes';
import { trackingAdminRoutes } from './features/tracking/admin-routes';
import type { Route } from './core/http/route';

// Express matches routes in order, so the two busiest subjects come first.
export const routeTable: Route[] = [
  ...punchRoutes,
  ...trackingRoutes,
  ...advanceRoutes,
  ...announcementRoutes,
  ...attendanceRoutes,
  ...authRoutes,
  ...changeRoutes,
  ...employeeRoutes,
  ...expenseRoutes,
  ...healthRoutes,
  ...homeRoutes,
  ...leaveRoutes,
  ...mediaRoutes,
  ...notificationRoutes,
  ...onboardingRoutes,
  ...payslipRoutes,
  ...regularizationRoutes,
  ...scheduleRoutes,
  ...taskRoutes,
  ...ticketRoutes,
  ...timesheetRoutes,
  ...advanceAdminRoutes,
  ...announcementAdminRoutes,
  ...attendanceAdminRoutes,
  ...auditAdminRoutes,
  ...authAdminRoutes,
  ...changeAdminRoutes,
  ...companyAdminRoutes,
  ...employeeAdminRoutes,
  ...expenseAdminRoutes,
  ...exportAdminRoutes,
  ...importAdminRoutes,
  ...inboxAdminRoutes,
  ...invitationAdminRoutes,
  ...leaveAdminRoutes,
  ...mediaAdminRoutes,
  ...patternAdminRoutes,
  ...payslipAdminRoutes,
  ...punchAdminRoutes,
  ...regularizationAdminRoutes,
  ...scheduleAdminRoutes,
  ...siteAdminRoutes,
  ...taskAdminRoutes,
  ...ticketAdminRoutes,
  ...timesheetAdminRoutes,
  ...trackingAdminRoutes,
];
