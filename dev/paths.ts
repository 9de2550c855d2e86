import path from 'node:path';

export const PROJECT_ROOT = path.resolve(import.meta.dirname, '..');

/** Untracked state: media, keys, logs and screenshots. */
export const LOCAL_DIRECTORY = path.join(PROJECT_ROOT, '.local');
