import { randomUUID } from 'node:crypto';
import { requireSuccess } from '../test-client';
import type { SampleBuilders, SampleSender } from './sample-request';
import type { SampleScenario } from './sample-scenario';

/** Moves today's shift to a new site, and returns the id of that change. */
async function changeOwnersPlan(
  sendSample: SampleSender,
  { owner }: SampleScenario,
) {
  await sendSample('PUT /admin/shifts');
  return (await requireSuccess(owner.get('/plan-changes'))).newest_change_id;
}

export const SCHEDULE_SAMPLES: SampleBuilders = {
  'PUT /admin/shifts': async ({ owner }, sendSample) => {
    const shift = {
      employee_id: owner.id,
      date: '2027-02-08',
      kind: 'work',
      start_time: '22:00',
      end_time: '06:00',
      site_id: (await sendSample('POST /admin/sites')).id,
      works_on_holiday: true,
    };
    return { body: { shifts: [shift] } };
  },
  'DELETE /admin/employees/:id/shifts/:date': async ({
    company,
    owner,
    takeFutureDate,
  }) => {
    const date = takeFutureDate();
    const shifts = [{ employee_id: owner.id, date, kind: 'week_off' }];
    await requireSuccess(company.admin.put('/admin/shifts', { shifts }));
    return { params: { id: owner.id, date } };
  },
  'POST /admin/holidays': ({ company }) => ({
    body: {
      date: '2027-01-30',
      name: `Holiday ${randomUUID()}`,
      site_ids: [company.site.id],
    },
  }),
  'PATCH /admin/holidays/:id': ({ company }) => ({
    body: { name: 'Local Holiday', site_ids: [company.site.id] },
  }),
  'POST /admin/shift-patterns': ({ company }) => ({
    body: {
      name: `Pattern ${randomUUID()}`,
      days: [
        {
          kind: 'work',
          start_time: '06:00',
          end_time: '14:00',
          site_id: company.site.id,
        },
        { kind: 'week_off' },
      ],
      works_on_holidays: true,
    },
  }),
  'PUT /admin/employees/:id/pattern': async (_scenario, sendSample) => ({
    body: {
      pattern_id: (await sendSample('POST /admin/shift-patterns')).id,
      starts_on: '2027-02-08',
    },
  }),
  'GET /admin/employees/:id/patterns': async (_scenario, sendSample) => ({
    params: {
      id: (await sendSample('PUT /admin/employees/:id/pattern')).employee_id,
    },
  }),
  'GET /plan-changes': async (scenario, sendSample) => {
    await changeOwnersPlan(sendSample, scenario);
    return {};
  },
  'POST /plan-changes/:id/seen': async (scenario, sendSample) => ({
    params: { id: await changeOwnersPlan(sendSample, scenario) },
  }),
};
