import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { closeContext } from '../server/src/core/context';
import { prepareDatabase } from '../server/src/prepare-database';
import { startServer } from '../server/src/server';
import { SettingsError } from '../server/src/core/settings';
import { ensureDemoCompany, issuePanelKey } from './demo/ensure-company';
import { DEMO_LOGINS } from './demo/logins';
import { startMailCatcher } from './mail/mail-catcher';
import { LOCAL_DIRECTORY } from './paths';
import { startPhoneMetro } from './phone-metro';
import { assertPortsFree } from './ports';
import { startPreviewServer } from './preview/preview-server';
import { createDevContext } from './server-context';
import { readDevSettings } from './settings';

/** Run in reverse order of registration. */
const cleanupTasks: (() => Promise<void>)[] = [];
let isStopping = false;

async function stopEverything(exitCode: number): Promise<void> {
  if (isStopping) {
    return;
  }
  isStopping = true;
  for (const runCleanup of cleanupTasks.toReversed()) {
    await runCleanup().catch(console.error);
  }
  process.exit(exitCode);
}

function printSummary(
  previewUrl: string,
  serverUrl: string,
  metroPort: number,
): void {
  const logins = Object.values(DEMO_LOGINS).map(
    ({ email, description }) => `  ${email.padEnd(21)}${description}`,
  );
  console.log(`
Muster is ready. Open ${previewUrl}

Sign in with one of these addresses. The code appears beside the phone.
${logins.join('\n')}

Server: ${serverUrl} (log in .local/server.log)
Metro for phones: port ${metroPort} (log in .local/metro.log)
Press Ctrl+C to stop. "npm run dev -- --reset" rebuilds the demo company.`);
}

async function startEverything(): Promise<void> {
  const settings = readDevSettings();
  const serverHostname =
    settings.HOST === '0.0.0.0' ? 'localhost' : settings.HOST;
  const serverUrl = `http://${serverHostname}:${settings.PORT}`;
  await assertPortsFree(settings);
  await mkdir(LOCAL_DIRECTORY, { recursive: true });

  console.log('[1/4] Preparing the database and starting the server');
  const mailCatcher = await startMailCatcher();
  cleanupTasks.push(mailCatcher.stop);
  const context = await createDevContext(settings, mailCatcher.smtpUrl);
  cleanupTasks.push(() => closeContext(context));
  await prepareDatabase(context);
  const server = await startServer(context);
  cleanupTasks.push(server.stop);

  console.log('[2/4] Preparing the demo company');
  const companyId = await ensureDemoCompany(context, {
    shouldReset: process.argv.includes('--reset'),
  });
  const adminKey = await issuePanelKey(context, companyId);

  console.log('[3/4] Starting Metro');
  const phoneMetro = startPhoneMetro(
    settings,
    path.join(LOCAL_DIRECTORY, 'metro.log'),
  );
  cleanupTasks.push(phoneMetro.stop);

  console.log('[4/4] Starting the preview');
  const preview = await startPreviewServer({
    port: settings.PREVIEW_PORT,
    config: { serverUrl, adminKey },
    mails: mailCatcher.mails,
  });
  cleanupTasks.push(preview.stop);

  printSummary(preview.url, serverUrl, settings.METRO_PORT);
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signal, () => stopEverything(0));
}

try {
  await startEverything();
} catch (error) {
  if (!isStopping) {
    console.error(
      error instanceof SettingsError ? `\n${error.message}\n` : error,
    );
  }
  await stopEverything(1);
}
