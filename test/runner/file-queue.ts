import {
  mkdtempSync,
  readdirSync,
  readFileSync,
  unlinkSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Returns a directory with one entry for each of `files`, which processes can share. */
export function createFileQueue(files: string[]): string {
  const queueDirectory = mkdtempSync(join(tmpdir(), 'muster-tests-'));
  files.forEach((file, index) =>
    writeFileSync(join(queueDirectory, String(index).padStart(4, '0')), file),
  );
  return queueDirectory;
}

/** Only one process can delete an entry, so no file is taken twice. */
export function takeNextFile(queueDirectory: string): string | undefined {
  for (const name of readdirSync(queueDirectory).sort()) {
    try {
      const file = readFileSync(join(queueDirectory, name), 'utf8');
      unlinkSync(join(queueDirectory, name));
      return file;
    } catch (error) {
      if ((error as NodeJS.ErrnoException).code !== 'ENOENT') {
        throw error;
      }
    }
  }
  return undefined;
}
