import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';

interface AddedEmployee {
  id: string;
  email: string;
  code: string;
  /** Of the test company, to which the demo employee does not belong. */
  adminKey: string;
  serverTime: number;
}

/** Runs the real server for a test file, in a child process: Jest cannot load it. */
export function setUpServer() {
  let child: ChildProcess;

  async function sendCommand(command: string): Promise<AddedEmployee> {
    child.send(command);
    const [employee] = await once(child, 'message');
    return employee;
  }

  const server = {
    url: '',
    /** Adds an approved employee, with a sign-in code that was mailed to them. */
    addEmployee: () => sendCommand('addEmployee'),
    addJoiner: () => sendCommand('addJoiner'),
    /** Seeds the demo company, once, and returns its office employee. */
    addDemoEmployee: () => sendCommand('addDemoEmployee'),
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
