import axios from 'axios';

interface AddedEmployee {
  id: string;
  email: string;
  code: string;
  /** Of the test company, to which the demo employee does not belong. */
  adminKey: string;
  serverTime: number;
}

/** Calls server-main.ts, which global-setup.ts has started. */
async function callServerProcess(path: string) {
  const { data } = await axios.post(path, undefined, {
    baseURL: process.env.SERVER_CONTROL_URL,
    // An idle connection could time out just as the next call uses it.
    headers: { Connection: 'close' },
  });
  return data;
}

/** Runs the real server for a test file, on its own database. */
export function setUpServer() {
  let serverId: string;

  const sendCommand = (command: string): Promise<AddedEmployee> =>
    callServerProcess(`/servers/${serverId}/${command}`);

  const server = {
    url: '',
    /** Adds an approved employee, with a sign-in code that was mailed to them. */
    addEmployee: () => sendCommand('addEmployee'),
    addJoiner: () => sendCommand('addJoiner'),
    /** Seeds the demo company, once, and returns its office employee. */
    addDemoEmployee: () => sendCommand('addDemoEmployee'),
  };

  beforeAll(async () => {
    ({ id: serverId, url: server.url } = await callServerProcess('/servers'));
  });
  afterAll(() => sendCommand('stopServer'));
  return server;
}
