import { createInterface } from 'node:readline';
import { runCli } from './cli/run-cli';

// A reader such as `head` may close the pipe before the result is written.
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  if (error.code !== 'EPIPE') {
    console.error(`error: ${error.message}`);
    process.exit(1);
  }
});

/** Gives an empty line when the input ends, as after Ctrl+D or Ctrl+C. */
async function readLine(prompt: string): Promise<string> {
  const { stdin: input, stderr: output } = process;
  const reader = createInterface({ input, output, prompt });
  reader.prompt();
  const { value = '' } = await reader[Symbol.asyncIterator]().next();
  reader.close();
  return value;
}

process.exitCode = await runCli(process.argv.slice(2), {
  environment: process.env,
  // npm runs a script in the package's directory; INIT_CWD is the operator's.
  workingDirectory: process.env.INIT_CWD ?? process.cwd(),
  stdout: process.stdout,
  stderr: process.stderr,
  readLine: process.stdin.isTTY && process.stderr.isTTY ? readLine : undefined,
});
