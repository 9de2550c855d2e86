import { writeFile } from 'node:fs/promises';
import { OPENAPI_FILE, buildOpenApiDocument } from './openapi-document';

await writeFile(
  OPENAPI_FILE,
  `${JSON.stringify(buildOpenApiDocument(), null, 2)}\n`,
);
