import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { it } from 'node:test';
import {
  OPENAPI_FILE,
  buildOpenApiDocument,
} from '../scripts/openapi-document';

// The test client holds every real response against the same declarations.
it('docs/openapi.json matches the endpoint declarations', async () => {
  const storedDocument = JSON.parse(await readFile(OPENAPI_FILE, 'utf8'));
  assert.equal(
    JSON.stringify(storedDocument),
    JSON.stringify(buildOpenApiDocument()),
    'docs/openapi.json is stale. Run `npm run openapi`.',
  );
});
