import { advanceRoutes } from './advances/routes';
import { advanceAdminRoutes } from './advances/admin-routes';
import { announcementRoutes } from './announcements/routes';
import { announcementAdminRoutes } from './announcements/admin-routes';
import { attendanceRoutes } from './attendance/routes';
import { attendanceAdminRoutes } from './attendance/admin-routes';
import { auditAdminRoutes } from './audit/admin-routes';
import { authRoutes } from './auth/routes';
import { changeRoutes } from './changes/routes';
import { changeAdminRoutes } from './changes/admin-routes';
import { companyAdminRoutes } from './company/admin-routes';
import { employeeRoutes } from './employees/routes';
import { employeeAdminRoutes } from './employees/admin-routes';
import { expenseRoutes } from './expenses/routes';
import { expenseAdminRoutes } from './expenses/admin-routes';
import { exportAdminRoutes } from './exports/admin-routes';
import { healthRoutes } from './health/routes';
import { homeRoutes } from './home/routes';
import { importAdminRoutes } from './imports/admin-routes';
import { leaveRoutes } from './leave/routes';
import { leaveAdminRoutes } from './leave/admin-routes';
import { mediaRoutes } from './media/routes';
import { mediaAdminRoutes } from './media/admin-routes';
import { notificationRoutes } from './notifications/routes';
import { onboardingRoutes } from './onboarding/routes';
import { payslipRoutes } from './payslips/routes';
import { payslipAdminRoutes } from './payslips/admin-routes';
import { punchRoutes } from './punches/routes';
import { punchAdminRoutes } from './punches/admin-routes';
import { regularizationRoutes } from './regularizations/routes';
import { regularizationAdminRoutes } from './regularizations/admin-routes';
import { scheduleRoutes } from './schedule/routes';
import { scheduleAdminRoutes } from './schedule/admin-routes';
import { siteAdminRoutes } from './sites/admin-routes';
import { taskRoutes } from './tasks/routes';
import { taskAdminRoutes } from './tasks/admin-routes';
import { ticketRoutes } from './tickets/routes';
import { ticketAdminRoutes } from './tickets/admin-routes';
import { trackingRoutes } from './tracking/routes';
import { trackingAdminRoutes } from './tracking/admin-routes';
import type { Route } from './http/route';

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
  ...advanceAdminRoutes,
  ...announcementAdminRoutes,
  ...attendanceAdminRoutes,
  ...auditAdminRoutes,
  ...changeAdminRoutes,
  ...companyAdminRoutes,
  ...employeeAdminRoutes,
  ...expenseAdminRoutes,
  ...exportAdminRoutes,
  ...importAdminRoutes,
  ...leaveAdminRoutes,
  ...mediaAdminRoutes,
  ...payslipAdminRoutes,
  ...punchAdminRoutes,
  ...regularizationAdminRoutes,
  ...scheduleAdminRoutes,
  ...siteAdminRoutes,
  ...taskAdminRoutes,
  ...ticketAdminRoutes,
  ...trackingAdminRoutes,
];
