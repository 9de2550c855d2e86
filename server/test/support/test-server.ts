import type { CompanyPatch } from '@muster/domain/company/schemas';
import { createAdjustableClock } from '../../../dev/adjustable-clock';
import { closeContext, createContext } from '../../src/core/context';
import { createLogger } from '../../src/core/logger';
import type { PushSender } from '../../src/core/push/push-sender';
import { prepareDatabase } from '../../src/prepare-database';
import { startJobServer, startServer } from '../../src/server';
import { readSettings } from '../../src/core/settings';
import { createTestClient, requireSuccess } from './test-client';
import { createTestCompany } from './test-company';
import {
  createTestEnvironment,
  type TestEnvironment,
} from './test-environment';

/** A Monday, at the start of the test company's shift. */
export const TEST_START_TIME = '2027-02-08T09:00:00+05:30';

export interface TestServerOptions {
  startTime?: string | number;
  /** Overrides settings, such as ALLOWED_ORIGINS. */
  environment?: Record<string, string>;
  /** Defaults to a new one. Stopping the server removes it. */
  testEnvironment?: TestEnvironment;
  pushSender?: PushSender;
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** Collects log lines, and prints those of an unexpected failure. */
function createTestLogger(logLines: string[]) {
  return createLogger('info', {
    write(line) {
      logLines.push(line);
      if (line.includes('"internal_error"')) {
        console.error(JSON.parse(line).err?.stack);
      }
    },
  });
}

/** Starts the real server in this process, on its own database and SMTP server. */
export async function startTestServer(options: TestServerOptions = {}) {
  const testEnvironment =
    options.testEnvironment ?? (await createTestEnvironment());
  const { mailCatcher, removeEnvironment } = testEnvironment;
  const environment = {
    ...testEnvironment.environment,
    ...options.environment,
  };
  const clock = createAdjustableClock();
  clock.setTime(options.startTime ?? TEST_START_TIME);
  const logLines: string[] = [];
  const context = createContext(readSettings(environment), {
    clock,
    logger: createTestLogger(logLines),
    pushSender: options.pushSender,
  });
  await prepareDatabase(context);
  // In this thread, so that jobs share the test's clock.
  const jobServer = await startJobServer(context);
  const server = await startServer(context, jobServer);
  const url = `http://127.0.0.1:${server.port}`;
  const anonymous = createTestClient(url);

  return {
    url,
    environment,
    context,
    clock,
    mailCatcher,
    logLines,
    anonymous,
    createClient: (token: string) => createTestClient(url, () => token),
    createCompany: (overrides?: CompanyPatch) =>
      createTestCompany(context, url, overrides),

    /** Requests a sign-in code, and returns the latest one that was mailed to `email`. */
    async requestCode(email: string): Promise<string | undefined> {
      await requireSuccess(anonymous.post('/auth/request-link', { email }));
      await context.backgroundTasks.waitForTasks();
      return mailCatcher.mails.findLast(mail => mail.to === email)?.code;
    },

    async stop() {
      await server.stop();
      await jobServer.stop();
      await closeContext(context);
      await removeEnvironment();
    },
  };
}
