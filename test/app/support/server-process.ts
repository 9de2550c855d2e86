import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';

interface AddedEmployee {
  id: string;
  email: string;
  code: string;
  serverTime: number;
}

/** Runs the real server for a test file, in a child process: Jest cannot load it. */
export function setUpServer() {
  let child: ChildProcess;
  const server = {
    url: '',
    /** Adds an approved employee, with a sign-in code that was mailed to them. */
    async addEmployee(): Promise<AddedEmployee> {
      child.send('addEmployee');
      const [employee] = await once(child, 'message');
      return employee;
    },
  };

  beforeAll(async () => {
    child = fork(require.resolve('./server-main.ts'), {
      execArgv: ['--import', 'tsx'],
    });
    [server.url] = await once(child, 'message');
  });
  afterAll(async () => {
    child.disconnect();
    await once(child, 'exit');
  });
  return server;
}
