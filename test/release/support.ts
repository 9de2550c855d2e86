import { execFile } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after } from 'node:test';
import { promisify } from 'node:util';

const MAX_OUTPUT_BYTES = 16 * 1024 * 1024;

export const PROJECT_ROOT = path.resolve(import.meta.dirname, '../..');

export function resolveProjectPath(...segments: string[]): string {
  return path.join(PROJECT_ROOT, ...segments);
}

export function readProjectFile(relativePath: string): string {
  return readFileSync(resolveProjectPath(relativePath), 'utf8');
}

/** Call at the top level of a test file; deleted after the file's tests. */
export function createOutputDirectory(): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'muster-release-'));
  after(() => rmSync(directory, { recursive: true }));
  return directory;
}

/** Resolves with stdout, and rejects on a non-zero exit code. */
export async function runCommand(
  executable: string,
  commandArguments: string[],
  env = process.env,
): Promise<string> {
  const { stdout } = await promisify(execFile)(executable, commandArguments, {
    cwd: PROJECT_ROOT,
    env,
    maxBuffer: MAX_OUTPUT_BYTES,
  });
  return stdout;
}

export function runReactNative(
  commandArguments: string[],
  env = process.env,
): Promise<string> {
  return runCommand(
    process.execPath,
    ['node_modules/react-native/cli.js', ...commandArguments],
    env,
  );
}
