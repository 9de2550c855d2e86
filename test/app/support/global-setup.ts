import { fork } from 'node:child_process';
import { once } from 'node:events';

/**
 * Jest cannot load the server, and loading it takes seconds, so one child
 * process runs every file's server. It ends when Jest does.
 */
export default async function startServerProcess(): Promise<void> {
  const child = fork(require.resolve('./server-main.ts'), {
    execArgv: ['--import', 'tsx'],
  });
  [process.env.SERVER_CONTROL_URL] = await Promise.race([
    once(child, 'message'),
    once(child, 'exit').then(([exitCode]) => {
      throw new Error(`server-main.ts exited with code ${exitCode}.`);
    }),
  ]);
  child.unref();
  child.channel?.unref();
}
