import { requireSuccess } from '../test-client';
import type { SampleBuilders } from './sample-request';
import type { SampleScenario } from './sample-scenario';

const params = { month: '2027-01' };
const REOPENING = { reason: 'Closed too early' };

async function reopenEveryPeriod({ company: { admin } }: SampleScenario) {
  const { items } = await requireSuccess(admin.get('/admin/pay-periods'));
  for (const { month, status } of items) {
    if (status === 'closed') {
      await requireSuccess(
        admin.post(`/admin/pay-periods/${month}/reopen`, REOPENING),
      );
    }
  }
}

export const TIMESHEET_SAMPLES: SampleBuilders = {
  'GET /timesheets/:month': () => ({ params }),
  'POST /timesheets/:month/confirm': async ({ owner }) => {
    const { figures_digest } = await requireSuccess(
      owner.get(`/timesheets/${params.month}`),
    );
    return { params, body: { figures_digest } };
  },
  'POST /admin/pay-periods/:month/close': async scenario => {
    await reopenEveryPeriod(scenario);
    return { params, body: { accept_exceptions: true } };
  },
  'POST /admin/pay-periods/:month/reopen': async (_scenario, sendSample) => {
    await sendSample('POST /admin/pay-periods/:month/close');
    return { params, body: REOPENING };
  },
};
