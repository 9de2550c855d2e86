import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import type { BatchResult } from '@muster/domain/api/batch';
import { assertError } from './support/assert-error';
import {
  collectOwnedIds,
  createDatabaseReader,
  listRowsReferencing,
  listUuids,
  subtractRows,
  type StoredRow,
} from './support/database-snapshot';
import { createInvalidCallers } from './support/invalid-callers';
import {
  isForbiddenToJoiner,
  isForbiddenToLeaver,
  isPublicRoute,
} from './support/route-access';
import {
  ENDPOINTS,
  createRouteSamples,
  getRouteName,
  isAdminRoute,
} from './support/samples/route-samples';
import {
  sendRequestAs,
  type SampleRequest,
} from './support/samples/sample-request';
import {
  OWNER_DETAILS,
  OWNER_SALARY,
  createSampleScenario,
} from './support/samples/sample-scenario';
import {
  requireSuccess,
  type TestClient,
  type TestResponse,
} from './support/test-client';
import { startTestServer } from './support/test-server';

const server = await startTestServer();
after(() => server.stop());

const scenario = await createSampleScenario(server);
const { company, owner } = scenario;
const samples = createRouteSamples(scenario);
await samples.sendEveryWrite();

const database = await createDatabaseReader(server.context.db);
const invalidCallers = await createInvalidCallers(server, company);
const colleague = await company.addEmployee({ is_field: true });
const joiner = await company.addEmployee({ onboarding_status: 'draft' });
const leaver = await company.addEmployee({
  is_field: true,
  left_on: '2026-10-31',
});
const otherCompany = await server.createCompany();
const otherCompanyEmployee = await otherCompany.addEmployee({ is_field: true });
// `otherCompany` comes to store the owner's ids, in its employee's refused copies.
const { admin: otherAdmin } = await server.createCompany();

interface NonOwner {
  client: TestClient;
  /** The id of the employee or company whose records the client must not reach. */
  forbiddenId: string;
}

function listNonOwners({ endpoint, employee }: SampleRequest): NonOwner[] {
  return isAdminRoute(endpoint)
    ? [{ client: otherAdmin, forbiddenId: company.id }]
    : [
        { client: otherCompanyEmployee, forbiddenId: company.id },
        { client: colleague, forbiddenId: employee.id },
        { client: joiner, forbiddenId: employee.id },
        { client: leaver, forbiddenId: employee.id },
      ];
}

/** Names the owner in the filters and the body, whether or not the route declares it. */
function addOwnerIds(request: SampleRequest): SampleRequest {
  // An admin write refuses every field that it does not declare.
  if (isAdminRoute(request.endpoint) && request.endpoint.method !== 'GET') {
    return request;
  }
  const ids = { employee_id: request.employee.id, company_id: company.id };
  return {
    ...request,
    query: { ...request.query, ...ids },
    body: request.body ? { ...request.body, ...ids } : undefined,
  };
}

/** An error or a batch result may repeat what the body or file of the request held. */
function listLeakedValues(
  { body, file }: SampleRequest,
  response: TestResponse,
  privateIds: Set<string>,
): string[] {
  const responseText = Buffer.isBuffer(response.body)
    ? response.body.toString()
    : JSON.stringify(response.body);
  const canRepeatInput = response.body.error ?? response.body.results;
  const repeatableText = canRepeatInput
    ? `${JSON.stringify(body)} ${file}`
    : '';
  const personalValues = [
    owner.email,
    OWNER_SALARY,
    ...Object.values(OWNER_DETAILS),
  ];
  return [
    ...listUuids(responseText).filter(id => privateIds.has(id)),
    ...personalValues.filter(value => responseText.includes(value)),
  ].filter(value => !repeatableText.includes(value));
}

async function assertHidden(
  client: TestClient,
  request: SampleRequest,
  privateIds: Set<string>,
): Promise<void> {
  const response = await sendRequestAs(client, request);
  assert.deepEqual(listLeakedValues(request, response, privateIds), []);

  const pathIds = listUuids(JSON.stringify(request.params));
  if (client === joiner && isForbiddenToJoiner(request.endpoint)) {
    assertError(response, 403, 'not_approved');
  } else if (client === leaver && isForbiddenToLeaver(request.endpoint)) {
    assertError(response, 403, 'employment_ended');
  } else if (pathIds.some(id => privateIds.has(id))) {
    assertError(response, 404, 'not_found');
  } else {
    assert.ok(![401, 403].includes(response.status));
  }
}

function assertUntouched(
  privateIds: Set<string>,
  rowsBefore: StoredRow[],
  rowsAfter: StoredRow[],
): void {
  const removedRows = subtractRows(rowsBefore, rowsAfter);
  const addedRows = subtractRows(rowsAfter, rowsBefore);
  assert.deepEqual(
    removedRows.filter(({ ownId }) => ownId && privateIds.has(ownId)),
    [],
  );
  assert.deepEqual(
    listRowsReferencing([...removedRows, ...addedRows], privateIds),
    [],
  );
}

/** No other caller reads, changes, deletes or refers to a row of the owner. */
async function assertIsolated(request: SampleRequest): Promise<void> {
  let rowsBefore = await database.readRows();
  for (const { client, forbiddenId } of listNonOwners(request)) {
    const privateIds = collectOwnedIds(rowsBefore, forbiddenId);
    await assertHidden(client, request, privateIds);
    await assertHidden(client, addOwnerIds(request), privateIds);

    if (request.endpoint.method !== 'GET') {
      const rowsAfter = await database.readRows();
      assertUntouched(privateIds, rowsBefore, rowsAfter);
      rowsBefore = rowsAfter;
    }
  }
}

for (const endpoint of ENDPOINTS) {
  describe(getRouteName(endpoint), () => {
    it('serves the rightful caller', async () => {
      const { items, results = [] } = await samples.sendSample(
        getRouteName(endpoint),
      );
      assert.notDeepEqual(items, []);
      assert.deepEqual(
        results.filter((result: BatchResult) => result.status !== 'accepted'),
        [],
      );
    });

    if (isPublicRoute(endpoint)) {
      return;
    }

    it('answers 401 to every invalid credential', async () => {
      const request = await samples.buildRequest(endpoint);
      const callers = {
        ...invalidCallers,
        ...(isAdminRoute(endpoint)
          ? { "an employee's token": owner, "a leaver's token": leaver }
          : { 'an admin key': company.admin }),
      };
      for (const [name, client] of Object.entries(callers)) {
        const { status } = await sendRequestAs(client, request);
        assert.equal(status, 401, `Answered ${status} to ${name}.`);
      }
    });

    it("keeps the owner's records from everyone else", async () => {
      await assertIsolated(await samples.buildRequest(endpoint));
    });

    if (
      endpoint.method === 'POST' &&
      endpoint.body &&
      !isAdminRoute(endpoint)
    ) {
      it("does not take another caller's copy of a request for the owner's retry", async () => {
        const request = await samples.buildRequest(endpoint);
        await requireSuccess(samples.sendAsOwner(request));
        await assertIsolated(request);
      });
    }
  });
}
