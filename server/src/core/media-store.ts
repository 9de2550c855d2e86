import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

/** Every `path` comes from the `media` table, never directly from a request. */
export interface MediaStore {
  /** Resolves once the content is flushed to disk. */
  saveFile(path: string, content: Buffer): Promise<void>;
  readFile(path: string): Promise<Buffer>;
  deleteFile(path: string): Promise<void>;
}

export function createDiskMediaStore(mediaDirectory: string): MediaStore {
  // Sharded by the first characters of the random name, to keep directories small.
  const resolvePath = (path: string) =>
    join(mediaDirectory, path.slice(0, 3), path);
  const deleteFile = (path: string) => rm(resolvePath(path), { force: true });

  return {
    async saveFile(path, content) {
      const filePath = resolvePath(path);
      await mkdir(dirname(filePath), { recursive: true });
      try {
        await writeFile(filePath, content, { flush: true, mode: 0o640 });
      } catch (error) {
        await deleteFile(path);
        throw error;
      }
    },
    readFile: path => readFile(resolvePath(path)),
    deleteFile,
  };
}
