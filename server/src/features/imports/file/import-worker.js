// The parser process's entry when the server runs from source. build.js emits
// parse-file.ts under this file's name.
import { register } from 'tsx/esm/api';

register();

export const { parseFile } = await import('./parse-file.ts');
