import type { FileChooser, Locator, ViewportSize } from 'playwright-core';
import type { TestServer } from '../../../server/test/support/test-server';
import { waitUntil } from '../../../server/test/support/wait-until';
import { collectConsoleProblems } from './console-problems';
import type { PagePool } from './page-pool';
import { buildPhoneStorage, type PhoneSetup } from './phone-storage';
import { createRemoteControls } from './remote-controls';

const ACTION_TIMEOUT_MS = 20_000;
const LAUNCH_TIMEOUT_MS = 60_000;

export interface PhoneOptions extends PhoneSetup {
  /** Defaults to 390 × 844. */
  viewport?: ViewportSize;
  /** The phone's own zone. It defaults to one that is not the company's. */
  timeZone?: string;
}

export type Phone = Awaited<ReturnType<typeof createPhone>>;

/** Creates a phone with its own storage. `restartApp` launches the app on it. */
export async function createPhone(
  pagePool: PagePool,
  server: TestServer,
  options: PhoneOptions,
) {
  const { page, releasePage } = await pagePool.acquirePage({
    viewport: options.viewport ?? { width: 390, height: 844 },
    timezoneId: options.timeZone ?? 'UTC',
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  await page.evaluate(
    items =>
      items.forEach(({ name, value }) => localStorage.setItem(name, value)),
    await buildPhoneStorage(server, options),
  );
  const ignoredPatterns: RegExp[] = [];

  // Screens lower in a navigation stack stay in the DOM, hidden.
  const getButton = (name: string | RegExp) =>
    page.getByRole('button', { name, exact: true });
  const getText = (text: string | RegExp) =>
    page.getByText(text, { exact: true }).filter({ visible: true });

  /** Runs a control that reloads the page, and waits for the new one. */
  async function reloadWith(script: string) {
    await Promise.all([
      page.waitForEvent('load', { timeout: LAUNCH_TIMEOUT_MS }),
      page.evaluate(script),
    ]);
    await page.locator('#splash').waitFor({ state: 'detached' });
  }

  return {
    page,
    controls: createRemoteControls(page),
    /** Must be empty when the test ends. */
    consoleProblems: collectConsoleProblems(page, server.url, ignoredPatterns),
    ignoreConsoleMessage: (pattern: RegExp) => ignoredPatterns.push(pattern),
    getButton,
    getText,
    getField: (name: string | RegExp) => page.getByRole('textbox', { name }),
    waitForText: (text: string | RegExp) => getText(text).first().waitFor(),

    /** Storage, files and the stand-ins' state survive, as on a phone. */
    async restartApp() {
      await page.goto('/app.html', { timeout: LAUNCH_TIMEOUT_MS });
      await page.locator('#splash').waitFor({ state: 'detached' });
    },

    closeApp: () =>
      reloadWith(
        "phoneControls.setState({ isAppClosed: true, lifecycle: 'background' })",
      ),
    reboot: () => reloadWith('phoneControls.rebootPhone()'),

    /** Submits `email` on the sign-in screen, then the code mailed to it. */
    async signIn(email: string) {
      const { mails } = server.mailCatcher;
      const earlierMailCount = mails.length;
      await page.getByRole('textbox').fill(email);
      await page.getByRole('textbox').press('Enter');
      const code = await waitUntil(
        () =>
          mails.slice(earlierMailCount).find(mail => mail.to === email)?.code,
      );
      await page.getByTestId('otp-input-hidden').fill(code);
    },

    /** Confirms the open picker with `YYYY-MM-DD` or `HH:mm`. */
    async pickDateTime(value: string) {
      const picker = page.getByTestId('date-time-picker');
      await picker.locator('input').fill(value);
      await picker.locator('[type=submit]').click();
    },

    /** Presses `trigger`, and answers the picker that it opens with `files`. */
    async chooseFiles(
      trigger: Locator,
      files: Parameters<FileChooser['setFiles']>[0],
    ) {
      const [chooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        trigger.click(),
      ]);
      await chooser.setFiles(files);
    },

    close: releasePage,
  };
}
