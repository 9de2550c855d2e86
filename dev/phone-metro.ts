import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { openSync } from 'node:fs';
import { createRequire } from 'node:module';
import { PROJECT_ROOT } from './paths';
import type { DevSettings } from './settings';

/** Runs `react-native start`, from which debug phone builds load their bundle. */
export function startPhoneMetro(
  settings: DevSettings,
  logPath: string,
): { stop(): Promise<void> } {
  const logFile = openSync(logPath, 'w');
  const metro = spawn(
    process.execPath,
    [
      createRequire(import.meta.url).resolve('react-native/cli.js'),
      'start',
      '--no-interactive',
      `--host=${settings.HOST}`,
      `--port=${settings.METRO_PORT}`,
    ],
    { cwd: PROJECT_ROOT, stdio: ['ignore', logFile, logFile] },
  );
  const exit = once(metro, 'exit').then(([exitCode]) => {
    if (exitCode) {
      console.error(
        `Metro for phones exited with code ${exitCode}. See ${logPath}.`,
      );
    }
  });

  return {
    async stop() {
      metro.kill();
      await exit;
    },
  };
}
