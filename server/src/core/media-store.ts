import { constants } from 'node:fs';
import { mkdir, open, rm, statfs, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Readable } from 'node:stream';
import { MAX_MEDIA_BYTES } from '@muster/domain/media/schemas';

/** Flushes each 512 KB as it is written, which keeps the disk's queue short. */
const WRITE_FLAGS =
  // eslint-disable-next-line no-bitwise
  constants.O_WRONLY | constants.O_CREAT | constants.O_TRUNC | constants.O_SYNC;

/** Every `path` comes from the `media` table, never directly from a request. */
export interface MediaStore {
  /** Resolves once the content is flushed to disk. */
  saveFile(path: string, content: Buffer): Promise<void>;
  openFile(path: string): Promise<Readable>;
  deleteFile(path: string): Promise<void>;
  /** False while the largest upload would not fit, and after a save that failed. */
  canSaveFiles(): Promise<boolean>;
}

/** One byte, which is 1 after a save that failed. Threads can share it. */
export function createSaveFailureFlag(): Uint8Array {
  return new Uint8Array(new SharedArrayBuffer(1));
}

export function createDiskMediaStore(
  mediaDirectory: string,
  saveFailureFlag = createSaveFailureFlag(),
): MediaStore {
  // Sharded by the first characters of the random name, to keep directories small.
  const resolvePath = (path: string) =>
    join(mediaDirectory, path.slice(0, 3), path);
  const deleteFile = (path: string) => rm(resolvePath(path), { force: true });

  return {
    async saveFile(path, content) {
      const filePath = resolvePath(path);
      try {
        await mkdir(dirname(filePath), { recursive: true });
        await writeFile(filePath, content, { flag: WRITE_FLAGS, mode: 0o640 });
        saveFailureFlag[0] = 0;
      } catch (error) {
        saveFailureFlag[0] = 1;
        await deleteFile(path);
        throw error;
      }
    },

    openFile: async path => (await open(resolvePath(path))).createReadStream(),

    deleteFile,

    async canSaveFiles() {
      const freeBytes = await statfs(mediaDirectory).then(
        ({ bavail, bsize }) => bavail * bsize,
        () => 0,
      );
      // Free space shows neither a quota, nor a read-only mount, nor a lack of inodes.
      return freeBytes >= MAX_MEDIA_BYTES && saveFailureFlag[0] === 0;
    },
  };
}
