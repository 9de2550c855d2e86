import assert from 'node:assert/strict';
import type { TestResponse } from './test-client';

export function assertError(
  response: TestResponse,
  status: number,
  code: string,
): void {
  assert.deepEqual(
    { status: response.status, code: response.body.error?.code },
    { status, code },
  );
}
