import { OUTBOX_DIRECTORY } from '../../constants/files';
import type { Files } from '../../device/files';

export function buildSelfiePath(employeeId: string, punchId: string): string {
  return `${OUTBOX_DIRECTORY}/${employeeId}/${punchId}.jpg`;
}

/** Never rejects, because a leftover file must not block an upload. */
export async function deleteSelfieFile(
  files: Files,
  path: string | null,
): Promise<void> {
  if (path) {
    await files
      .deletePath(path)
      .catch(error => console.warn('Deleting an outbox selfie failed.', error));
  }
}
