import assert from 'node:assert/strict';
import { getSuccessStatus, type Endpoint } from '@muster/domain/api/endpoint';
import { errorBodySchema } from '@muster/domain/api/errors';
import { routeTable } from '../../src/route-table';

const ENDPOINT_PATTERNS = routeTable.map(({ endpoint }) => ({
  endpoint,
  pattern: new RegExp(`^${endpoint.path.replace(/:\w+/g, '[^/]+')}$`),
}));

function findEndpoint(method: string, pathname: string): Endpoint | undefined {
  return ENDPOINT_PATTERNS.find(
    ({ endpoint, pattern }) =>
      endpoint.method === method && pattern.test(pathname),
  )?.endpoint;
}

/**
 * Holds a real response against the declaration that the OpenAPI file is
 * generated from. Parsing strips undeclared fields, so a leaked column fails.
 */
export function assertResponseContract(
  method: string,
  pathname: string,
  { status, body }: { status: number; body: unknown },
): void {
  const description = `${method} ${pathname}`;
  assert.notEqual(status, 500, `${description} answered 500`);
  if (status >= 400) {
    errorBodySchema.parse(body);
    return;
  }
  const endpoint = findEndpoint(method, pathname);
  assert.ok(endpoint, `${description} is not in the route table`);
  assert.equal(status, getSuccessStatus(endpoint), description);
  if (endpoint.response) {
    assert.deepEqual(body, endpoint.response.parse(body));
  }
}
