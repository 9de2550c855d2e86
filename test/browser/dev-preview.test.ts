import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { get, type IncomingMessage } from 'node:http';
import { after, test } from 'node:test';
import { createTemporaryDatabase, dropDatabase } from '../../dev/database';
import { DEMO_LOGINS } from '../../dev/demo/logins';
import { listenOnLoopback } from '../../dev/loopback-server';
import { PROJECT_ROOT } from '../../dev/paths';
import { PANEL_CONFIG_PATH } from '../../dev/preview/panel-api';
import { waitUntil } from '../../server/test/support/wait-until';
import { launchChromium } from './support/chromium';
import { collectConsoleProblems } from './support/console-problems';

const STARTUP_TIMEOUT_MS = 240_000;

async function findFreePorts(count: number): Promise<string[]> {
  const servers = await Promise.all(
    Array.from({ length: count }, () => listenOnLoopback(() => {}, 0)),
  );
  await Promise.all(servers.map(server => server.stop()));
  return servers.map(server => new URL(server.url).port);
}

const browser = await launchChromium();
const DATABASE_URL = await createTemporaryDatabase();
const [PORT, METRO_PORT, PREVIEW_PORT] = await findFreePorts(3);
const previewUrl = `http://localhost:${PREVIEW_PORT}`;

function spawnDevCommand() {
  const child = spawn(process.execPath, ['--import', 'tsx', 'dev/start.ts'], {
    cwd: PROJECT_ROOT,
    env: {
      ...process.env,
      HOST: '127.0.0.1',
      DATABASE_URL,
      PORT,
      METRO_PORT,
      PREVIEW_PORT,
    },
  });
  let output = '';
  child.stdout.on('data', chunk => (output += chunk));
  child.stderr.on('data', chunk => (output += chunk));
  return { child, closed: once(child, 'close'), getOutput: () => output };
}

const dev = spawnDevCommand();
after(async () => {
  await browser.close();
  dev.child.kill('SIGINT');
  await dev.closed;
  await dropDatabase(DATABASE_URL);
});

async function waitUntilReady(): Promise<void> {
  await waitUntil(() => {
    assert.equal(dev.child.exitCode, null, dev.getOutput());
    return dev.getOutput().includes(previewUrl);
  }, STARTUP_TIMEOUT_MS);
}

test('a test login signs in with the code that the panel shows', async () => {
  await waitUntilReady();
  const page = await browser.newPage();
  const problems = collectConsoleProblems(page, `http://127.0.0.1:${PORT}`);
  const app = page.frameLocator('iframe');
  await page.goto(previewUrl);

  await app
    .getByRole('textbox', { name: 'Work e-mail' })
    .fill(DEMO_LOGINS.office.email);
  await app.getByRole('button', { name: 'Send code' }).click();
  const code = await page.getByText(/^\d{6}$/).innerText();
  await app.getByRole('textbox', { name: 'Sign-in code' }).fill(code);
  await app.getByRole('button', { name: 'Continue' }).click();

  await app.getByRole('tab', { name: 'Home' }).waitFor();
  assert.deepEqual(problems, []);
});

test('the desk adds a guard without e-mail, who signs in with its activation code', async () => {
  await waitUntilReady();
  const page = await browser.newPage();
  const problems = collectConsoleProblems(page, `http://127.0.0.1:${PORT}`);
  const app = page.frameLocator('iframe');
  await page.goto(previewUrl);

  await page.getByRole('button', { name: /desk$/ }).click();
  await page.getByRole('button', { name: 'Employees' }).click();
  await page.getByLabel('Code', { exact: true }).fill('G1');
  await page.getByLabel('Name', { exact: true }).fill('Test Guard');
  await page.getByRole('button', { name: 'Add employee' }).click();
  await page.getByRole('button', { name: 'Sign-ins' }).click();
  await page
    .getByRole('combobox', { name: 'Employee' })
    .selectOption('Test Guard');
  await page.getByRole('button', { name: 'Issue code' }).click();
  const code = await page.getByText(/^\w{4}-\w{4}-\w{4}$/).innerText();
  await app.getByRole('button', { name: 'I have an activation code' }).click();
  await app.getByRole('textbox', { name: 'Activation code' }).fill(code);
  await app.getByRole('button', { name: 'Sign in', exact: true }).click();

  await app.getByText('Before your first punch').waitFor();
  assert.deepEqual(problems, []);
});

test('the desk voids a punch, and reverses that correction', async () => {
  await waitUntilReady();
  const page = await browser.newPage();
  const findRecord = (hasText: string) =>
    page.getByRole('article').filter({ hasText }).first();
  await page.goto(previewUrl);
  await page.getByRole('button', { name: /desk$/ }).click();

  await findRecord('Punch out').getByLabel('Reason').fill('Left earlier');
  await findRecord('Punch out').getByRole('button', { name: 'Void' }).click();
  await findRecord('voided').waitFor();
  await page.getByRole('button', { name: 'Regularizations' }).click();
  await findRecord('Left earlier')
    .getByRole('button', { name: 'Reverse' })
    .click();

  await findRecord('Left earlier').getByText('rejected').waitFor();
});

test('the panel reboots the phone, and runs the periodic task of a closed app', async () => {
  await waitUntilReady();
  const page = await browser.newPage();
  const problems = collectConsoleProblems(page, `http://127.0.0.1:${PORT}`);
  const welcome = page.frameLocator('iframe').getByText('Welcome to Muster');
  const pressButton = (name: string) =>
    page.getByRole('button', { name }).click();
  await page.goto(previewUrl);
  await welcome.waitFor();

  await pressButton('Reboot phone');
  await page.waitForFunction(
    'frames[0].phoneControls?.getState().boot.count === 2',
  );
  await welcome.waitFor();
  await page.getByText('Closed', { exact: true }).click();
  await welcome.waitFor({ state: 'detached' });
  await page.waitForFunction('frames[0].phoneControls');
  await pressButton('Run periodic task');
  await pressButton('Open Muster');

  await welcome.waitFor();
  assert.deepEqual(problems, []);
});

test('the admin key is not served under a foreign host name', async () => {
  await waitUntilReady();

  const response = await new Promise<IncomingMessage>(resolve =>
    get(
      previewUrl + PANEL_CONFIG_PATH,
      { headers: { host: 'example.com' } },
      resolve,
    ),
  );

  assert.equal(response.statusCode, 403);
});

test('a port that is in use is reported with its setting', async () => {
  await waitUntilReady();

  const second = spawnDevCommand();
  const [exitCode] = await second.closed;

  assert.equal(exitCode, 1);
  assert.match(second.getOutput(), /Port \d+ is in use.*PORT=\d+ npm run dev/s);
});
