import { access, constants, mkdir, readdir } from 'node:fs/promises';
import type { Context } from '../../core/context';
import { SettingsError } from '../../core/settings';
import { findAnyMedia } from './queries';

/** Creates MEDIA_DIR. Throws a `SettingsError` when it does not fit the migrated database. */
export async function prepareMediaDirectory({
  db,
  settings: { MEDIA_DIR },
}: Context): Promise<void> {
  try {
    await mkdir(MEDIA_DIR, { recursive: true });
    await access(MEDIA_DIR, constants.W_OK);
  } catch {
    throw new SettingsError(
      `MEDIA_DIR is not a writable directory: ${MEDIA_DIR}`,
    );
  }
  // With a mistyped path or an unmounted volume, new uploads would miss the backups.
  if ((await findAnyMedia(db)) && (await readdir(MEDIA_DIR)).length === 0) {
    throw new SettingsError(
      `MEDIA_DIR is empty, but this database has uploads. Correct the path, mount the volume or restore the files: ${MEDIA_DIR}`,
    );
  }
}
