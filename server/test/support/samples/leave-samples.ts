import { randomUUID } from 'node:crypto';
import type { SampleBuilders, SampleSender } from './sample-request';
import type { SampleScenario } from './sample-scenario';

function buildTypeFields() {
  return {
    name: `Leave ${randomUUID()}`,
    allow_hourly: true,
    paid: true,
    limited: true,
    accrual: 'monthly',
    hours_per_year: 100,
    carry_forward_max_hours: 48,
    accrual_starts_on: '2026-01-01',
  };
}

function buildLeave({ leaveType, takeFutureDate }: SampleScenario) {
  const date = takeFutureDate();
  return {
    id: randomUUID(),
    leave_type_id: leaveType.id,
    unit: 'hourly',
    start_date: date,
    end_date: date,
    start_time: '10:00',
    hours: 2,
    reason: 'Family event',
  };
}

async function buildCancellationRequest(
  _scenario: SampleScenario,
  sendSample: SampleSender,
) {
  const { id, start_date, end_date } = await sendSample(
    'POST /admin/leave-requests',
  );
  return {
    params: { id },
    body: { id: randomUUID(), start_date, end_date, reason: 'Back early' },
  };
}

export const LEAVE_SAMPLES: SampleBuilders = {
  'GET /leave-entries': ({ leaveType }) => ({
    query: { leave_type_id: leaveType.id, year: 2027, limit: 1000 },
  }),
  'GET /leave-ledger': () => ({ query: { first_year: 2027 } }),
  'POST /leave-requests': scenario => ({ body: buildLeave(scenario) }),
  'POST /leave-requests/:id/cancellations': buildCancellationRequest,
  'POST /admin/leave-types': () => ({ body: buildTypeFields() }),
  'PATCH /admin/leave-types/:id': () => ({
    body: { ...buildTypeFields(), effective_on: '2027-03-01' },
  }),
  'PUT /admin/leave-balances': ({ owner, leaveType }) => ({
    body: {
      employee_id: owner.id,
      leave_type_id: leaveType.id,
      year: 2028,
      entitled_hours: 96,
      prior_used_hours: 4.5,
    },
  }),
  'GET /admin/leave-entries': ({ owner, leaveType }) => ({
    query: { employee_id: owner.id, leave_type_id: leaveType.id, year: 2027 },
  }),
  'POST /admin/leave-adjustments': ({ owner, leaveType }) => ({
    body: {
      id: randomUUID(),
      employee_id: owner.id,
      leave_type_id: leaveType.id,
      date: '2027-02-07',
      hours: 8,
      reason: 'Worked on Sunday',
    },
  }),
  'POST /admin/leave-requests': scenario => ({
    body: { ...buildLeave(scenario), employee_id: scenario.owner.id },
  }),
  'POST /admin/leave-requests/:id/cancellations': buildCancellationRequest,
  'PATCH /admin/leave-cancellations/:id': () => ({
    body: { status: 'approved', reviewer_note: 'Checked' },
  }),
};
