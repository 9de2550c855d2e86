import assert from 'node:assert/strict';
import { after, afterEach } from 'node:test';
import { seedDemoCompany } from '../../../dev/demo/company';
import type { PushSender } from '../../../server/src/core/push/push-sender';
import {
  startTestServer,
  type TestServer,
} from '../../../server/test/support/test-server';
import { startAppServer } from './app-server';
import { launchChromium } from './chromium';
import { createPagePool } from './page-pool';
import { createPhone, type Phone, type PhoneOptions } from './phone';

interface HarnessOptions {
  /** Defaults to `TEST_START_TIME`, a Monday at 09:00 in Kolkata. */
  startTime?: string | number;
  pushSender?: PushSender;
}

export type Harness = Awaited<ReturnType<typeof startHarness>>;

/** Starts Chromium and a real server on its own database. */
export async function startHarness({
  startTime,
  pushSender,
}: HarnessOptions = {}) {
  const appServer = await startAppServer(() => server.url);
  const browser = await launchChromium();
  const pagePool = createPagePool(browser, appServer.url);
  const server: TestServer = await startTestServer({
    startTime,
    pushSender,
    environment: { ALLOWED_ORIGINS: appServer.url },
  });
  const phones: Phone[] = [];

  /** Sets the server's clock, and every open phone's to match it. */
  async function setTime(instant: string | number) {
    server.clock.setTime(instant);
    await Promise.all(
      phones.map(phone => phone.controls.setClock(server.clock.now())),
    );
  }

  /** Throws if any phone logged a warning or an error. */
  async function closePhones() {
    const openPhones = phones.splice(0);
    const problems = openPhones.flatMap(phone => phone.consoleProblems);
    await Promise.all(openPhones.map(phone => phone.close()));
    assert.ok(problems.length === 0, `The app logged:\n${problems.join('\n')}`);
  }

  return {
    server,
    setTime,
    closePhones,

    async openPhone(options: PhoneOptions = {}): Promise<Phone> {
      const phone = await createPhone(pagePool, server, options);
      phones.push(phone);
      await phone.restartApp();
      return phone;
    },

    /** Adds the company of `npm run dev`; call it at most once. */
    async seedDemoCompany() {
      const company = await seedDemoCompany(server.context);
      return { ...company, admin: server.createClient(company.adminKey) };
    },

    /** The tracker and scheduled notifications run after each step. */
    async advanceTime(durationMs: number, stepMs = durationMs) {
      const startedAt = server.clock.now();
      for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += stepMs) {
        await setTime(startedAt + Math.min(elapsedMs + stepMs, durationMs));
      }
    },

    async stop() {
      try {
        await closePhones();
      } finally {
        await browser.close();
        await Promise.all([appServer.stop(), server.stop()]);
      }
    },
  };
}

/** `startHarness` for a test file: phones close after each test. */
export async function setUpHarness(options?: HarnessOptions) {
  const harness = await startHarness(options);
  afterEach(harness.closePhones);
  after(harness.stop);
  return harness;
}
