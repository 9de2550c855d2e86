import { after, type TestContext } from 'node:test';
import type { CompanyPatch } from '@muster/domain/company/schemas';
import type { EmployeePatch } from '@muster/domain/employees/schemas';
import {
  startTestServer,
  type TestServerOptions,
} from '../../../server/test/support/test-server';
import { waitUntil } from '../../../server/test/support/wait-until';
import type { MemoryPush } from '../../stand-ins/memory-push';
import { startTestPhone, type TestPhone } from './test-phone';

export async function waitUntilSynchronized({
  services,
}: TestPhone): Promise<void> {
  await waitUntil(
    () => services.stream.isLive() && services.queryClient.isFetching() === 0,
  );
}

/** Starts one server and one company for a test file. */
export async function startPhoneFixture(
  companyOverrides?: CompanyPatch,
  serverOptions?: TestServerOptions,
) {
  const server = await startTestServer(serverOptions);
  after(() => server.stop());
  const company = await server.createCompany(companyOverrides);

  /** A new employee on a new phone, whose first requests have completed. */
  async function startSignedInPhone(
    testContext: TestContext,
    employeeFields?: EmployeePatch,
    push?: MemoryPush,
  ) {
    const employee = await company.addEmployee(employeeFields);
    const phone = await startTestPhone(testContext, server, push);
    await phone.signIn(employee.email);
    await waitUntilSynchronized(phone);
    phone.proxy.forwardedRequests.length = 0;
    return { phone, employee };
  }

  return { server, company, startSignedInPhone };
}
