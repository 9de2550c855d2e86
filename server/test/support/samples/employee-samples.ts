import { randomUUID } from 'node:crypto';
import { toIsoInstant } from '@muster/domain/time/calendar';
import { createJpeg } from '../sample-files';
import { requireSuccess } from '../test-client';
import type { SampleBuilders } from './sample-request';
import {
  OWNER_DETAILS,
  OWNER_POSITION,
  type SampleScenario,
} from './sample-scenario';

function buildRegularization({ takePastDate }: SampleScenario) {
  const date = takePastDate();
  return {
    id: randomUUID(),
    date,
    punch_type: 'in',
    proposed_time: `${date}T09:00:00+05:30`,
    reason: 'Forgot to punch',
  };
}

async function buildClaim({ owner }: SampleScenario, status: string) {
  return {
    date: '2027-02-05',
    category: 'travel',
    amount: '1250.50',
    currency: 'INR',
    description: 'Taxi',
    receipt_paths: [await owner.uploadPhoto('receipt')],
    status,
  };
}

async function createDraft(scenario: SampleScenario) {
  const { id } = await requireSuccess(
    scenario.owner.post('/expense-claims', await buildClaim(scenario, 'draft')),
  );
  return { id };
}

async function buildRefreshRequest({ company }: SampleScenario) {
  const { refreshToken } = await company.addEmployee();
  return { body: { refresh_token: refreshToken } };
}

function buildMessageRequest() {
  return { body: { id: randomUUID(), body: 'काम पूरा हुआ 👍' } };
}

export const EMPLOYEE_SAMPLES: SampleBuilders = {
  'POST /auth/request-link': async ({ company }) => ({
    body: { email: (await company.addEmployee()).email },
  }),
  'POST /auth/verify': async ({ server, company }) => {
    const { email } = await company.addEmployee();
    return { body: { email, code: await server.requestCode(email) } };
  },
  'POST /auth/activate': async (_scenario, sendSample) => {
    const { code } = await sendSample(
      'POST /admin/employees/:id/activation-codes',
    );
    return {
      body: { code, device_name: 'Test phone', attempt_id: randomUUID() },
    };
  },
  'POST /auth/refresh': buildRefreshRequest,
  'POST /auth/sign-out': buildRefreshRequest,
  'PUT /me/onboarding': async ({ company }) => {
    const joiner = await company.addEmployee({ onboarding_status: 'draft' });
    const body = {
      ...OWNER_DETAILS,
      date_of_birth: '1990-05-17',
      address: '1 Test Street',
      id_doc_path: await joiner.uploadPhoto('id_doc'),
    };
    return { employee: joiner, body };
  },
  'POST /media': async () => ({
    body: { kind: 'receipt' },
    file: await createJpeg(),
  }),
  'POST /punches/batch': async ({ server, owner, takePastDate }) => {
    const punch = {
      id: randomUUID(),
      type: 'in',
      taken_at: `${takePastDate()}T09:25:00+05:30`,
      ...OWNER_POSITION,
      accuracy_m: 10,
      selfie_path: await owner.uploadPhoto('selfie'),
      mocked: false,
    };
    return {
      body: { sent_at: toIsoInstant(server.clock.now()), punches: [punch] },
    };
  },
  'POST /location-points/batch': async ({ server }, sendSample) => {
    const arrival = await sendSample('POST /regularizations');
    const point = {
      id: randomUUID(),
      recorded_at: arrival.proposed_time,
      ...OWNER_POSITION,
      accuracy_m: 10,
      battery_pct: 80,
    };
    return {
      body: { sent_at: toIsoInstant(server.clock.now()), points: [point] },
    };
  },
  'POST /regularizations': scenario => ({
    body: buildRegularization(scenario),
  }),
  'POST /regularizations/batch': scenario => ({
    body: { regularizations: [buildRegularization(scenario)] },
  }),
  'POST /expense-claims': async scenario => ({
    body: { id: randomUUID(), ...(await buildClaim(scenario, 'submitted')) },
  }),
  'PATCH /expense-claims/:id': async scenario => ({
    params: await createDraft(scenario),
    body: await buildClaim(scenario, 'submitted'),
  }),
  'DELETE /expense-claims/:id': async scenario => ({
    params: await createDraft(scenario),
  }),
  'POST /advances': async ({ company }, sendSample) => {
    const { pending_advance_id } = await sendSample(
      'GET /advances/eligibility',
    );
    if (pending_advance_id) {
      await company.admin.patch(`/admin/advances/${pending_advance_id}`, {
        status: 'rejected',
      });
    }
    return {
      body: { id: randomUUID(), amount: '5000', reason: 'Rent', months: 3 },
    };
  },
  'PATCH /tasks/:id': () => ({
    body: { status: 'in_progress', progress_pct: 40 },
  }),
  'POST /tasks/:id/time-logs': () => ({
    body: { id: randomUUID(), minutes: 30, note: 'Survey' },
  }),
  'POST /tasks/:id/comments': buildMessageRequest,
  'POST /tickets': () => ({
    body: {
      id: randomUUID(),
      subject: 'Missing allowance',
      category: 'payroll',
      message: 'Please check January.',
    },
  }),
  'POST /tickets/:id/messages': buildMessageRequest,
  async 'POST /notifications/read'(_scenario, sendSample) {
    await sendSample('POST /admin/tasks');
    const { items } = await sendSample('GET /notifications');
    return { body: { ids: [items[0].id] } };
  },
  'PUT /device-tokens': () => ({
    body: { token: `push-${randomUUID()}`, platform: 'android' },
  }),
  'DELETE /device-tokens': async (_scenario, sendSample) => ({
    body: { token: (await sendSample('PUT /device-tokens')).token },
  }),
};
