import path from 'node:path';

export const PROJECT_ROOT = path.resolve(import.meta.dirname, '..');

/** Untracked state: media, keys, logs, bundles and screenshots. */
export const LOCAL_DIRECTORY = path.join(PROJECT_ROOT, '.local');

export const WEB_METRO_CONFIG_PATH = path.join(
  PROJECT_ROOT,
  'dev/preview/metro.config.cjs',
);
