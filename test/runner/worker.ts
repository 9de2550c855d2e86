import assert from 'node:assert/strict';
import { describe, mock } from 'node:test';
import { pathToFileURL } from 'node:url';
import { takeNextFile } from './file-queue';

const initialEnvironment = { ...process.env };
const queueDirectory = process.env.TEST_QUEUE_DIRECTORY;
assert.ok(queueDirectory, 'TEST_QUEUE_DIRECTORY is not set.');

/** Assigns each variable, because replacing `process.env` would not apply `TZ`. */
function restoreEnvironment(): void {
  for (const name of Object.keys(process.env)) {
    if (!(name in initialEnvironment)) {
      delete process.env[name];
    }
  }
  Object.assign(process.env, initialEnvironment);
}

let file: string | undefined;
while ((file = takeNextFile(queueDirectory))) {
  const { href } = pathToFileURL(file);
  // The file's top-level tests and hooks belong to this suite.
  await describe(file, () => import(href));
  mock.reset();
  restoreEnvironment();
}
