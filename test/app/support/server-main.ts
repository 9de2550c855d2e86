// The process that runs every test file's server; see server-process.ts.
import { randomUUID } from 'node:crypto';
import express from 'express';
import { seedDemoCompany } from '../../../dev/demo/company';
import { DEMO_LOGINS } from '../../../dev/demo/logins';
import { listenOnLoopback } from '../../../dev/loopback-server';
import { startTestServer } from '../../../server/test/support/test-server';

const commandsByServerId = new Map<string, Record<string, () => unknown>>();

async function startServer() {
  const id = randomUUID();
  const server = await startTestServer();
  const company = await server.createCompany();

  async function prepareSignIn(employee: { id: string; email: string }) {
    return {
      id: employee.id,
      email: employee.email,
      code: String(await server.requestCode(employee.email)),
      adminKey: company.adminKey,
      serverTime: server.clock.now(),
    };
  }

  commandsByServerId.set(id, {
    addEmployee: async () => prepareSignIn(await company.addEmployee()),
    addJoiner: async () =>
      prepareSignIn(await company.addEmployee({ onboarding_status: 'draft' })),
    async addDemoEmployee() {
      const { employees } = await seedDemoCompany(server.context);
      const { email } = DEMO_LOGINS.office;
      return prepareSignIn({ id: employees.office.employeeId, email });
    },
    async stopServer() {
      commandsByServerId.delete(id);
      await server.stop();
    },
  });
  return { id, url: server.url };
}

const app = express()
  .post('/servers', async (_request, response) =>
    response.json(await startServer()),
  )
  .post('/servers/:id/:command', async ({ params }, response) =>
    response.json(
      await commandsByServerId.get(params.id)?.[params.command]?.(),
    ),
  );
const controlServer = await listenOnLoopback(app, 0);

process.once('disconnect', () => {
  commandsByServerId.forEach(commands => commands.stopServer?.());
  void controlServer.stop();
});
process.send?.(controlServer.url);
