import { once } from 'node:events';
import { access, constants, mkdir } from 'node:fs/promises';
import { closeContext, createContext } from './context';
import { startServer } from './server';
import { SettingsError, readSettings } from './settings';

async function prepareMediaDirectory(directory: string): Promise<void> {
  try {
    await mkdir(directory, { recursive: true });
    await access(directory, constants.W_OK);
  } catch {
    throw new SettingsError(
      `MEDIA_DIR is not a writable directory: ${directory}`,
    );
  }
}

async function serveUntilSignal(): Promise<void> {
  const settings = readSettings(process.env);
  await prepareMediaDirectory(settings.MEDIA_DIR);
  const context = createContext(settings);
  try {
    const server = await startServer(context);
    context.logger.info(
      { host: settings.HOST, port: server.port },
      'listening',
    );
    await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
    context.logger.info('stopping');
    await server.stop();
  } finally {
    await closeContext(context);
  }
}

try {
  await serveUntilSignal();
} catch (error) {
  console.error(error instanceof SettingsError ? error.message : error);
  process.exitCode = 1;
}
