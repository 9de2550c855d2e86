import { rename, rm, writeFile } from 'node:fs/promises';
import { dirname, extname } from 'node:path';
import type { Readable } from 'node:stream';
import {
  spreadsheetFormatSchema,
  type SpreadsheetFormat,
} from '@muster/domain/exports/schemas';
import { CommandError } from './command-error';

export function getSpreadsheetFormat(path: string): SpreadsheetFormat {
  const result = spreadsheetFormatSchema.safeParse(
    extname(path).slice(1).toLowerCase(),
  );
  if (!result.success) {
    throw new CommandError(`The file name must end in .csv or .xlsx: ${path}`);
  }
  return result.data;
}

/** `path` appears only once it is complete. It holds personal data, so only its owner may read it. */
export async function writeOutputFile(
  path: string,
  content: Buffer | Readable,
): Promise<void> {
  const partialPath = `${path}.${process.pid}.partial`;
  try {
    await writeFile(partialPath, content, { mode: 0o600, flush: true });
    await rename(partialPath, path);
  } catch (error) {
    await rm(partialPath, { force: true });
    throw (error as NodeJS.ErrnoException).code === 'ENOENT'
      ? new CommandError(`The directory does not exist: ${dirname(path)}`)
      : error;
  }
}
