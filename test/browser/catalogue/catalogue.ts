import type { Catalogue } from './scenario';
import { ACCOUNT_SCENARIOS } from './scenarios/account';
import { ATTENDANCE_SCENARIOS } from './scenarios/attendance';
import { LEAVE_AND_PAY_SCENARIOS } from './scenarios/leave-and-pay';
import { PUNCH_SCENARIOS } from './scenarios/punch';
import { TASKS_AND_SUPPORT_SCENARIOS } from './scenarios/tasks-and-support';
import { TIMESHEET_SCENARIOS } from './scenarios/timesheets';

/** Every route needs a scenario: both the type and `walkScenarios` require it. */
export const CATALOGUE: Catalogue = {
  ...PUNCH_SCENARIOS,
  ...ATTENDANCE_SCENARIOS,
  ...LEAVE_AND_PAY_SCENARIOS,
  ...TIMESHEET_SCENARIOS,
  ...TASKS_AND_SUPPORT_SCENARIOS,
  ...ACCOUNT_SCENARIOS,
};
