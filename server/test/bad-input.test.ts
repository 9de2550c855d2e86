import assert from 'node:assert/strict';
import { once } from 'node:events';
import { after, describe, it } from 'node:test';
import type { Endpoint } from '@muster/domain/api/endpoint';
import { WebSocket } from 'ws';
import { assertError } from './support/assert-error';
import { createDatabaseReader } from './support/database-snapshot';
import {
  applyMutation,
  describeMutation,
  generateMutations,
  generateSocketMessages,
} from './support/mutations/mutations';
import { isForbiddenToLeaver } from './support/route-access';
import {
  ENDPOINTS,
  createRouteSamples,
  getRouteName,
} from './support/samples/route-samples';
import { sendRequestAs } from './support/samples/sample-request';
import { createSampleScenario } from './support/samples/sample-scenario';
import { startTestServer } from './support/test-server';

const server = await startTestServer();
after(() => server.stop());

const scenario = await createSampleScenario(server);
const samples = createRouteSamples(scenario);
await samples.sendEveryWrite();
const leaver = await scenario.company.addEmployee({
  is_field: true,
  left_on: '2027-02-05',
});
const database = await createDatabaseReader(server.context.db);

function takesInput({ params, query, body, upload }: Endpoint): boolean {
  return Boolean(params ?? query ?? body ?? upload);
}

/** The test client throws for a 500, and for a response that breaks its schema. */
async function listMutationFailures(
  endpoint: Endpoint,
  sendRequest = samples.sendAsOwner,
): Promise<string[]> {
  const isWrite = endpoint.method !== 'GET';
  const failures: string[] = [];
  let request = await samples.buildRequest(endpoint);
  let checksum = await database.readChecksum();

  for (const mutation of generateMutations(request)) {
    try {
      const { status, body } = await sendRequest(
        applyMutation(request, mutation),
      );
      assert.ok(status < 500 && status !== 429, `Answered ${status}.`);
      if (isWrite && status >= 400) {
        assert.equal(
          await database.readChecksum(),
          checksum,
          `Wrote, but answered ${status}.`,
        );
      } else if (isWrite) {
        // A success may use up the sample's state, such as a pending request.
        const isRejectedBatch = body.results?.[0]?.status === 'rejected';
        request = isRejectedBatch
          ? request
          : await samples.buildRequest(endpoint);
        checksum = await database.readChecksum();
      }
    } catch (error) {
      failures.push(`${describeMutation(mutation)}: ${error}`);
    }
  }
  return failures;
}

describe('mutated requests cause no 500 and no partial write', () => {
  for (const endpoint of ENDPOINTS.filter(takesInput)) {
    it(getRouteName(endpoint), async () => {
      assert.deepEqual(await listMutationFailures(endpoint), []);
      // Shows that the route still works, and restores the settings that it changes.
      await samples.sendSample(getRouteName(endpoint));
    });
  }
});

describe("a leaver's mutated requests cause no 500 and no partial write", () => {
  const openEndpoints = ENDPOINTS.filter(
    endpoint => takesInput(endpoint) && !isForbiddenToLeaver(endpoint),
  );
  for (const endpoint of openEndpoints) {
    it(getRouteName(endpoint), async () => {
      const failures = await listMutationFailures(endpoint, request =>
        sendRequestAs(leaver, request),
      );
      assert.deepEqual(failures, []);
    });
  }

  it('the leaver is still signed in', async () => {
    assert.equal((await leaver.get('/me')).status, 200);
  });
});

describe('after the mutated requests', () => {
  it('every list can be read with the extreme values that were accepted', async () => {
    for (const endpoint of ENDPOINTS.filter(({ method }) => method === 'GET')) {
      const request = await samples.buildRequest(endpoint);
      const { status } = await samples.sendAsOwner({
        ...request,
        query: { limit: 1000 },
      });
      const needsFilters = endpoint.query?.safeParse({}).error;
      assert.equal(status, needsFilters ? 400 : 200, getRouteName(endpoint));
    }
  });

  it('Object.prototype is unchanged', () => {
    assert.equal('polluted' in {}, false);
  });
});

it('refuses a million list items without parsing each', async () => {
  const response = await scenario.company.admin.put('/admin/shifts', {
    shifts: Array(1_000_000).fill({}),
  });
  assertError(response, 400, 'invalid_request');
  assert.deepEqual(Object.keys(response.body.error.fields), ['shifts']);
});

it('closes a socket whose first message is bad, and sends it nothing', async () => {
  const receivedMessages: unknown[] = [];
  for (const message of generateSocketMessages()) {
    const socket = new WebSocket(`${server.url}/stream`);
    socket.on('message', data => receivedMessages.push(data));
    await once(socket, 'open');
    socket.send(message, { binary: false });
    await once(socket, 'close');
  }
  assert.deepEqual(receivedMessages, []);
});
