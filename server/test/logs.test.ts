import assert from 'node:assert/strict';
import { after, it } from 'node:test';
import {
  ENDPOINTS,
  createRouteSamples,
  getRouteName,
} from './support/samples/route-samples';
import { sendRequestAs } from './support/samples/sample-request';
import {
  OWNER_DETAILS,
  OWNER_POSITION,
  OWNER_SALARY,
  createSampleScenario,
} from './support/samples/sample-scenario';
import { requireSuccess } from './support/test-client';
import { startTestServer } from './support/test-server';
import { openTestSocket } from './support/test-socket';

const server = await startTestServer();
after(() => server.stop());

const scenario = await createSampleScenario(server);
const samples = createRouteSamples(scenario);
const leaver = await scenario.company.addEmployee({
  ...OWNER_DETAILS,
  is_field: true,
  left_on: '2027-02-05',
});
for (const endpoint of ENDPOINTS) {
  const request = await samples.buildRequest(endpoint);
  await requireSuccess(samples.sendAsOwner(request));
  await sendRequestAs(leaver, request);
}
for (const employee of [scenario.owner, leaver]) {
  await openTestSocket(server.url, employee.getAccessToken());
}

function listLinesMatching(pattern: string): string[] {
  // A process id can have 6 digits, like a sign-in code.
  return server.logLines.filter(line =>
    line.replace(/"pid":\d+/, '').match(pattern),
  );
}

const POSITION_PATTERN = Object.values(OWNER_POSITION).join('|');

const PRIVATE_PATTERNS = {
  'access or refresh token': 'eyJ',
  'admin key': scenario.company.adminKey,
  'device token': 'push-',
  'sign-in code': server.mailCatcher.mails
    .map(({ code }) => `\\b${code}\\b`)
    .join('|'),
  'e-mail address': '@example.com',
  'name, phone or bank detail': Object.values(OWNER_DETAILS)
    .join('|')
    .replace('+', ''),
  salary: OWNER_SALARY.replace('.', '\\.'),
  position: POSITION_PATTERN,
};

it('logs a request to every route', () => {
  const loggedRoutes = server.logLines
    .map(line => JSON.parse(line))
    .map(({ method, route }) => `${method} ${route}`);
  assert.deepEqual(
    ENDPOINTS.map(getRouteName).filter(name => !loggedRoutes.includes(name)),
    [],
  );
});

for (const [description, pattern] of Object.entries(PRIVATE_PATTERNS)) {
  it(`logs no ${description}`, () => {
    assert.deepEqual(listLinesMatching(pattern), []);
  });
}

it('logs a failed insert without the row', async test => {
  test.mock.method(console, 'error', () => {});
  await server.context.db.query(
    'ALTER TABLE location_points ADD CONSTRAINT refuse_all CHECK (false) NOT VALID',
  );
  await assert.rejects(
    samples.sendSample('POST /location-points/batch'),
    /answered 500/,
  );

  assert.equal(listLinesMatching('refuse_all').length, 1);
  assert.deepEqual(listLinesMatching(POSITION_PATTERN), []);
});
