import { createHash, randomUUID } from 'node:crypto';
import type { Media, MediaKind } from '@muster/domain/media/schemas';
import type { Actor, EmployeeActor } from '../../core/auth/actors';
import { assertApproved, assertNotLeaver } from '../../core/auth/authenticate';
import type { Context } from '../../core/context';
import { ServiceError, requireRecord } from '../../core/errors';
import { findVisibleMedia, insertMedia } from './queries';
import { sanitizeUpload } from './sanitize-upload';

function throwStorageError(cause: unknown): never {
  throw new ServiceError(
    503,
    'storage_unavailable',
    'The media storage is unavailable. Retry later.',
    { cause },
  );
}

export async function storeMedia(
  context: Context,
  actor: EmployeeActor,
  kind: MediaKind,
  upload: Buffer,
): Promise<Media> {
  if (kind !== 'id_doc') {
    assertApproved(actor);
  }
  // A selfie can belong to a punch that was recorded before the last day ended.
  if (kind !== 'selfie') {
    assertNotLeaver(actor);
  }
  const { content, mime, extension } = await sanitizeUpload(upload, kind);
  const path = `${randomUUID()}.${extension}`;

  // The row goes first, so that the cleanup of unattached uploads finds every
  // file. Nobody learns the path unless both steps succeed.
  await insertMedia(context.db, {
    path,
    mime,
    kind,
    digest:
      kind === 'receipt' ? createHash('sha256').update(content).digest() : null,
    employeeId: actor.employeeId,
    createdAt: new Date(context.clock.now()),
  });
  await context.mediaStore.saveFile(path, content).catch(throwStorageError);
  return { path, mime };
}

export async function readMedia(context: Context, actor: Actor, path: string) {
  const media = requireRecord(
    await findVisibleMedia(context.db, actor, path),
    'file',
  );
  const content = await context.mediaStore
    .readFile(media.path)
    .catch(throwStorageError);
  return { mime: media.mime, content };
}
