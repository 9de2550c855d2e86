import { createHash } from 'node:crypto';
import { join } from 'node:path';
import { requireSuccess, type TestClient } from './test-client';

/** Holds a directory for each released version. */
export const FIXTURES_DIRECTORY = join(
  import.meta.dirname,
  '../fixtures/installations',
);

/** What the clients of a stored installation held, and what it answered them. */
export interface FixtureManifest {
  storedAt: string;
  secretKey: string;
  adminKey: string;
  employee: {
    id: string;
    accessToken: string;
    refreshToken: string;
    bankAccount: string;
  };
  unusedSignIn: { email: string; code: string | undefined };
  /** By URL. */
  responses: Record<string, unknown>;
}

export function getFixturePaths(version: string) {
  const directory = join(FIXTURES_DIRECTORY, version);
  return {
    directory,
    database: join(directory, 'database.sql'),
    manifest: join(directory, 'manifest.json'),
    media: join(directory, 'media'),
  };
}

/** Returns the JSON body, or the SHA-256 digest of a file. */
export async function fetchComparableBody(
  client: TestClient,
  url: string,
): Promise<unknown> {
  const body = await requireSuccess(client.get(url));
  return Buffer.isBuffer(body)
    ? createHash('sha256').update(body).digest('hex')
    : body;
}
