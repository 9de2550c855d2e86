import { randomUUID } from 'node:crypto';
import { buildPayslip } from '../payslips';
import { TEST_SITE } from '../test-company';
import { sendPunchBatch } from '../punches';
import type { SampleBuilders } from './sample-request';
import {
  OWNER_DETAILS,
  OWNER_SALARY,
  type SampleScenario,
} from './sample-scenario';

function buildApprovalRequest() {
  return { body: { status: 'approved', reviewer_note: 'Checked' } };
}

function buildSiteRequest() {
  return { body: { ...TEST_SITE, name: `Site ${randomUUID()}` } };
}

function buildEmployeeRequest({ company }: SampleScenario) {
  const code = randomUUID();
  const body = {
    ...OWNER_DETAILS,
    email: `${code}@example.com`,
    code,
    date_of_birth: '1990-05-17',
    site_id: company.site.id,
    other_site_ids: [company.site.id],
    rostered_only: false,
    joined_on: '2026-01-01',
    left_on: '2027-12-31',
    onboarding_status: 'approved',
  };
  return { body };
}

const TASK_FIELDS = {
  title: 'Survey the depot',
  description: 'Count the pallets.',
  due_date: '2027-02-10',
  progress_pct: 10,
};

function buildAnnouncementRequest({ company }: SampleScenario) {
  const body = {
    title: 'Fire drill',
    body: 'On Friday at 11:00.',
    site_ids: [company.site.id],
    published_at: '2027-02-07T10:00:00+05:30',
  };
  return { body };
}

export const ADMIN_SAMPLES: SampleBuilders = {
  'PATCH /admin/company': () => ({
    body: {
      name: 'Test Company',
      attendance_mode: 'location',
      late_grace_min: 10,
      timezone: 'Asia/Kolkata',
      currency: 'INR',
      fiscal_year_start_month: 1,
      pay_period_start_day: 1,
      full_day_pct: 75,
      half_day_pct: 25,
      overtime_after_min: 30,
      shift_start: '09:00',
      shift_end: '17:00',
      week_offs: [],
      expense_categories: ['travel'],
      ticket_categories: ['payroll'],
    },
  }),
  'POST /admin/invitations': ({ owner }) => ({
    body: { employee_ids: [owner.id], message: 'Welcome' },
  }),
  'POST /admin/sites': buildSiteRequest,
  'PATCH /admin/sites/:id': buildSiteRequest,
  'GET /admin/employees/:id/sessions': ({ owner }) => ({
    params: { id: owner.id },
  }),
  'POST /admin/employees/:id/activation-codes': ({ owner }) => ({
    params: { id: owner.id },
    body: { valid_days: 30, max_uses: 3 },
  }),
  'POST /admin/employees': buildEmployeeRequest,
  'PATCH /admin/employees/:id': buildEmployeeRequest,
  'POST /admin/punches': ({ owner, takePastDate }) => ({
    body: {
      employee_id: owner.id,
      type: 'in',
      taken_at: `${takePastDate()}T09:00:00+05:30`,
      reason: 'Phone was broken',
    },
  }),
  'POST /admin/punches/accept': async ({ server, owner, takePastDate }) => {
    const punch = {
      id: randomUUID(),
      type: 'in',
      taken_at: `${takePastDate()}T09:00:00+05:30`,
    };
    await sendPunchBatch(owner, server.clock.now(), [punch]);
    return { body: { ids: [punch.id], reason: 'No GPS in the basement' } };
  },
  'POST /admin/punches/review': async (_scenario, sendSample) => ({
    body: { ids: [(await sendSample('POST /admin/punches')).id] },
  }),
  'POST /admin/punches/:id/void': () => ({
    body: { reason: 'Added in error' },
  }),
  'PUT /admin/payslips': ({ owner }) => ({
    body: buildPayslip(owner, {
      month: '2026-12',
      earnings: { Basic: OWNER_SALARY },
    }),
  }),
  'PATCH /admin/leave-requests/:id': buildApprovalRequest,
  'PATCH /admin/regularizations/:id': buildApprovalRequest,
  'PATCH /admin/expense-claims/:id': buildApprovalRequest,
  'PATCH /admin/advances/:id': buildApprovalRequest,
  'PATCH /admin/tickets/:id': () => ({
    body: { status: 'resolved', reviewer_note: 'Paid' },
  }),
  'POST /admin/tickets/:id/messages': () => ({ body: { body: 'Checking.' } }),
  'POST /admin/tasks': ({ owner }) => ({
    body: { ...TASK_FIELDS, employee_id: owner.id },
  }),
  'PATCH /admin/tasks/:id': () => ({ body: TASK_FIELDS }),
  'POST /admin/tasks/:id/comments': () => ({ body: { body: 'Any news?' } }),
  'POST /admin/announcements': buildAnnouncementRequest,
  'PATCH /admin/announcements/:id': () => ({
    body: { title: 'Fire drill', body: 'Moved to 12:00.' },
  }),
  'POST /admin/imports/:kind': ({ owner }) => ({
    file: Buffer.from(
      `email,name,code\n${owner.email},${OWNER_DETAILS.full_name},${randomUUID()}\n`,
    ),
  }),
};
