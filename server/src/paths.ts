import { resolve } from 'node:path';

/** The `server` workspace: the parent of both `src` and the built `dist`. */
export const SERVER_DIRECTORY = resolve(import.meta.dirname, '..');
