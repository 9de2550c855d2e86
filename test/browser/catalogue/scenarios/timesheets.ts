import { requireSuccess } from '../../../../server/test/support/test-client';
import {
  ERROR,
  FILLED,
  LOADING,
  goOffline,
  pressButton,
  type Catalogue,
} from '../scenario';
import { createEmployeeClient } from '../users';

export const TIMESHEET_SCENARIOS = {
  Timesheet: [
    {
      ...FILLED,
      steps: {
        closed: pressButton('timesheets:previous'),
        offline: goOffline,
      },
    },
    {
      name: 'confirmed',
      user: 'night',
      async getParams({ server, user }) {
        const client = await createEmployeeClient(server, user.id);
        const { month } = await requireSuccess(
          client.post('/timesheets/2027-01/confirm'),
        );
        return { month };
      },
    },
    { name: 'empty', getParams: () => ({ month: '2027-03' }) },
    LOADING,
    ERROR,
  ],
} satisfies Partial<Catalogue>;
