import { startTestServer } from '../../../server/test/support/test-server';

// The entry point of the child process that `setUpServer` starts.
const server = await startTestServer();
const company = await server.createCompany();

async function addEmployee() {
  const { id, email } = await company.addEmployee();
  return {
    id,
    email,
    code: String(await server.requestCode(email)),
    serverTime: server.clock.now(),
  };
}

process.on('message', async () => process.send?.(await addEmployee()));
process.once('disconnect', server.stop);
process.send?.(server.url);
