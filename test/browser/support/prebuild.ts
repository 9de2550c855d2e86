import { buildWebBundle } from './web-bundle';

await buildWebBundle();
