import {
  ERROR,
  FILLED,
  LOADING,
  goOffline,
  pressButton,
  type Catalogue,
} from '../scenario';

export const TIMESHEET_SCENARIOS = {
  Timesheet: [
    {
      ...FILLED,
      steps: {
        closed: pressButton('timesheets:previous'),
        confirmed: pressButton('timesheets:confirmation.action'),
        offline: goOffline,
      },
    },
    { name: 'empty', getParams: () => ({ month: '2027-03' }) },
    LOADING,
    ERROR,
  ],
} satisfies Partial<Catalogue>;
