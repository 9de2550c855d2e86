import type { Catalogue } from './scenario';
import { ACCOUNT_SCENARIOS } from './scenarios/account';
import { ATTENDANCE_SCENARIOS } from './scenarios/attendance';
import { LEAVE_SCENARIOS } from './scenarios/leave';
import { PAY_SCENARIOS } from './scenarios/pay';
import { PUNCH_SCENARIOS } from './scenarios/punch';
import { TASKS_AND_SUPPORT_SCENARIOS } from './scenarios/tasks-and-support';
import { TIMESHEET_SCENARIOS } from './scenarios/timesheets';

/** Every route needs a scenario: both the type and `walkScenarios` require it. */
export const CATALOGUE: Catalogue = {
  ...PUNCH_SCENARIOS,
  ...ATTENDANCE_SCENARIOS,
  ...TIMESHEET_SCENARIOS,
  ...LEAVE_SCENARIOS,
  ...PAY_SCENARIOS,
  ...TASKS_AND_SUPPORT_SCENARIOS,
  ...ACCOUNT_SCENARIOS,
};
