import assert from 'node:assert/strict';
import type { Endpoint } from '@muster/domain/api/endpoint';
import { routeTable } from '../../../src/route-table';
import { requireSuccess, type TestClient } from '../test-client';
import { ADMIN_SAMPLES } from './admin-samples';
import { EMPLOYEE_SAMPLES } from './employee-samples';
import { LEAVE_SAMPLES } from './leave-samples';
import {
  sendRequestAs,
  type SampleRequest,
  type SampleSender,
} from './sample-request';
import { SCHEDULE_SAMPLES } from './schedule-samples';
import type { SampleScenario } from './sample-scenario';
import { TIMESHEET_SAMPLES } from './timesheet-samples';

export const ENDPOINTS = routeTable.map(route => route.endpoint);

const SAMPLE_BUILDERS = {
  ...EMPLOYEE_SAMPLES,
  ...ADMIN_SAMPLES,
  ...TIMESHEET_SAMPLES,
  ...SCHEDULE_SAMPLES,
  ...LEAVE_SAMPLES,
};

/** A request gets those that its endpoint declares. */
const QUERY_VALUES = {
  from: '2027-01-30',
  to: '2027-02-14',
  year: 2027,
  month: '2027-01',
  limit: 1000,
  format: 'csv',
};

type ParamBuilder = (sendSample: SampleSender) => Promise<string>;

function takeFieldOf(routeName: string, field = 'id'): ParamBuilder {
  return async sendSample => (await sendSample(routeName))[field];
}

/** The value of a path parameter, by the segment that precedes it. */
const PARAM_BUILDERS: Record<string, ParamBuilder> = {
  advances: takeFieldOf('POST /advances'),
  announcements: takeFieldOf('POST /admin/announcements'),
  employees: takeFieldOf('POST /admin/employees'),
  'expense-claims': takeFieldOf('POST /expense-claims'),
  exports: async () => 'attendance',
  holidays: takeFieldOf('POST /admin/holidays'),
  imports: async () => 'employees',
  'leave-cancellations': takeFieldOf('POST /leave-requests/:id/cancellations'),
  'leave-requests': takeFieldOf('POST /leave-requests'),
  'leave-types': takeFieldOf('POST /admin/leave-types'),
  media: takeFieldOf('POST /media', 'path'),
  async notifications(sendSample) {
    await sendSample('POST /admin/tasks');
    return (await sendSample('GET /notifications')).items[0].id;
  },
  payslips: takeFieldOf('PUT /admin/payslips'),
  punches: takeFieldOf('POST /admin/punches'),
  regularizations: takeFieldOf('POST /regularizations'),
  'shift-patterns': takeFieldOf('POST /admin/shift-patterns'),
  async sessions(sendSample) {
    await sendSample('POST /auth/activate');
    return (await sendSample('GET /sessions')).items[0].id;
  },
  sites: takeFieldOf('POST /admin/sites'),
  tasks: takeFieldOf('POST /admin/tasks'),
  tickets: takeFieldOf('POST /tickets'),
};

export function getRouteName({ method, path }: Endpoint): string {
  return `${method} ${path}`;
}

export function isAdminRoute({ path }: Endpoint): boolean {
  return path.startsWith('/admin/');
}

function findEndpoint(routeName: string): Endpoint | undefined {
  return ENDPOINTS.find(endpoint => getRouteName(endpoint) === routeName);
}

/** Builds a valid request for any route of the route table. */
export function createRouteSamples(scenario: SampleScenario) {
  async function buildParams({ path }: Endpoint) {
    const params: Record<string, string> = {};
    for (const [, collection = '', name = ''] of path.matchAll(
      /([\w-]+)\/:(\w+)/g,
    )) {
      const buildParam = PARAM_BUILDERS[collection];
      assert.ok(buildParam, `PARAM_BUILDERS has no entry for ${collection}.`);
      params[name] = await buildParam(sendSample);
    }
    return params;
  }

  /** Adds an item to a nested list, such as a new task's comments. */
  async function fillNestedList({ endpoint, params }: SampleRequest) {
    const path = endpoint.path.replace('/admin', '');
    const creation = findEndpoint(`POST ${path}`);
    if (creation?.params && endpoint.method === 'GET') {
      await requireSuccess(sendAsOwner(await buildRequest(creation, params)));
    }
  }

  async function buildRequest(
    endpoint: Endpoint,
    params?: SampleRequest['params'],
  ): Promise<SampleRequest> {
    const routeName = getRouteName(endpoint);
    const sample = await SAMPLE_BUILDERS[routeName]?.(scenario, sendSample);
    const needsSample = endpoint.body ?? endpoint.upload;
    assert.ok(sample || !needsSample, `${routeName} has no sample.`);

    const queryEntries = Object.entries(QUERY_VALUES).filter(
      ([name]) => endpoint.query?.shape[name],
    );
    const request = {
      endpoint,
      employee: scenario.owner,
      query: Object.fromEntries(queryEntries),
      ...sample,
      params: params ?? sample?.params ?? (await buildParams(endpoint)),
    };
    await fillNestedList(request);
    return request;
  }

  /** Sends as the request's employee or, on an admin route, as their admin. */
  function sendAsOwner(request: SampleRequest) {
    const client: TestClient = isAdminRoute(request.endpoint)
      ? scenario.company.admin
      : request.employee;
    return sendRequestAs(client, request);
  }

  async function sendSample(routeName: string) {
    const endpoint = findEndpoint(routeName);
    assert.ok(endpoint, `${routeName} is not in the route table.`);
    return requireSuccess(sendAsOwner(await buildRequest(endpoint)));
  }

  /** Leaves a record in every collection. */
  async function sendEveryWrite(): Promise<void> {
    for (const endpoint of ENDPOINTS.filter(({ method }) => method !== 'GET')) {
      await sendSample(getRouteName(endpoint));
    }
  }

  return { buildRequest, sendAsOwner, sendSample, sendEveryWrite };
}
