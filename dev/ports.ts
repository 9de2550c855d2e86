import { once } from 'node:events';
import { createServer } from 'node:net';
import { SettingsError } from '../server/src/core/settings';
import { LOOPBACK_ADDRESS } from './loopback-server';
import type { DevSettings } from './settings';

async function assertPortFree(
  settingName: string,
  port: number,
  host: string,
): Promise<void> {
  const probe = createServer().listen(port, host);
  await once(probe, 'listening').catch((error: NodeJS.ErrnoException) => {
    throw new SettingsError(
      error.code === 'EADDRINUSE'
        ? `Port ${port} is in use. Stop the program that uses it, or choose another port:\n\n  ${settingName}=${port + 1} npm run dev`
        : `Cannot listen on ${host}:${port} (${error.code}). Check HOST and ${settingName}.`,
    );
  });
  await once(probe.close(), 'close');
}

export async function assertPortsFree(settings: DevSettings): Promise<void> {
  await assertPortFree('PORT', settings.PORT, settings.HOST);
  await assertPortFree('METRO_PORT', settings.METRO_PORT, settings.HOST);
  await assertPortFree('PREVIEW_PORT', settings.PREVIEW_PORT, LOOPBACK_ADDRESS);
}
