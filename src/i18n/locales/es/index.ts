import advances from './advances.json';
import announcements from './announcements.json';
import attendance from './attendance.json';
import auth from './auth.json';
import common from './common.json';
import expenses from './expenses.json';
import home from './home.json';
import leave from './leave.json';
import media from './media.json';
import navigation from './navigation.json';
import notifications from './notifications.json';
import onboarding from './onboarding.json';
import pay from './pay.json';
import profile from './profile.json';
import punch from './punch.json';
import regularizations from './regularizations.json';
import reminders from './reminders.json';
import schedule from './schedule.json';
import tasks from './tasks.json';
import tickets from './tickets.json';
import timesheets from './timesheets.json';
import tracking from './tracking.json';
import uploads from './uploads.json';

export const es = {
  advances,
  announcements,
  attendance,
  auth,
  common,
  expenses,
  home,
  leave,
  media,
  navigation,
  notifications,
  onboarding,
  pay,
  profile,
  punch,
  regularizations,
  reminders,
  schedule,
  tasks,
  tickets,
  timesheets,
  tracking,
  uploads,
};
