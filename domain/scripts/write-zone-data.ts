import { writeFile } from 'node:fs/promises';
import { buildZoneData } from './zone-data';

await writeFile(
  new URL('../src/time/zone-data.json', import.meta.url),
  `${JSON.stringify(buildZoneData(), null, 2)}\n`,
);
