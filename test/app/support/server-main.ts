import { seedDemoCompany } from '../../../dev/demo/company';
import { DEMO_LOGINS } from '../../../dev/demo/logins';
import { startTestServer } from '../../../server/test/support/test-server';

// The entry point of the child process that `setUpServer` starts.
const server = await startTestServer();
const company = await server.createCompany();

const EMPLOYEE_FACTORIES = {
  addEmployee: () => company.addEmployee(),
  addJoiner: () => company.addEmployee({ onboarding_status: 'draft' }),
  async addDemoEmployee() {
    const { employees } = await seedDemoCompany(server.context);
    return { id: employees.office.employeeId, email: DEMO_LOGINS.office.email };
  },
};

async function runCommand(command: keyof typeof EMPLOYEE_FACTORIES) {
  const { id, email } = await EMPLOYEE_FACTORIES[command]();
  process.send?.({
    id,
    email,
    code: String(await server.requestCode(email)),
    adminKey: company.adminKey,
    serverTime: server.clock.now(),
  });
}

process.on('message', runCommand);
process.once('disconnect', server.stop);
process.send?.(server.url);
