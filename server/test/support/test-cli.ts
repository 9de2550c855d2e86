import assert from 'node:assert/strict';
import { mkdtemp } from 'node:fs/promises';
import { join } from 'node:path';
import { runCli } from '../../src/cli/run-cli';
import type { TestServer } from './test-server';

/** Runs the command line in this process, in a directory that the server's `stop` removes. */
export async function createTestCli(
  server: TestServer,
  company?: { id: string },
  environment: Record<string, string> = {},
) {
  const workingDirectory = await mkdtemp(
    join(server.environment.MEDIA_DIR, 'operator-'),
  );
  const companyArgs = company ? ['--company', company.id] : [];
  /** What the operator will type. While it is empty, there is no terminal. */
  const typedLines: string[] = [];
  const readLine = async () => typedLines.shift() ?? '';

  async function runCommand(...args: string[]) {
    const output = { stdout: '', stderr: '' };
    const exitCode = await runCli([...companyArgs, ...args], {
      environment: { ...server.environment, USER: 'operator', ...environment },
      workingDirectory,
      clock: server.clock,
      readLine: typedLines.length > 0 ? readLine : undefined,
      stdout: { write: text => (output.stdout += text) },
      stderr: { write: text => (output.stderr += text) },
    });
    return { exitCode, ...output };
  }

  /** Returns the stdout of a command that must succeed. */
  async function readText(...args: string[]): Promise<string> {
    const { exitCode, stdout, stderr } = await runCommand(...args);
    assert.equal(exitCode, 0, stderr);
    return stdout;
  }

  return {
    workingDirectory,
    typedLines,
    runCommand,
    readText,
    readJson: async (...args: string[]) =>
      JSON.parse(await readText(...args, '--json')),
    /** Returns the stderr of a command that must fail without a result. */
    async readError(...args: string[]): Promise<string> {
      const { exitCode, stdout, stderr } = await runCommand(...args);
      assert.deepEqual({ exitCode, stdout }, { exitCode: 1, stdout: '' });
      return stderr;
    },
  };
}
