// The photo process's entry when the server runs from source. build.js emits
// photo-process.ts under this file's name.
import { register } from 'tsx/esm/api';

register();

await import('./photo-process.ts');
