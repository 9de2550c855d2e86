import { createHash, randomUUID } from 'node:crypto';
import type { Media, MediaKind } from '@muster/domain/media/schemas';
import type { Actor, EmployeeActor } from '../../core/auth/actors';
import { assertApproved, assertNotLeaver } from '../../core/auth/authenticate';
import type { Context } from '../../core/context';
import {
  ServiceError,
  createStorageError,
  requireRecord,
} from '../../core/errors';
import type { UploadedFile } from '../../core/http/uploaded-file';
import { inspectUpload, type InspectedUpload } from './inspect-upload';
import {
  deleteMediaRows,
  findVisibleMedia,
  insertMediaWithinQuota,
} from './queries';
import {
  isLargePhoto,
  isPreparedSelfie,
  sanitizeUpload,
} from './sanitize-upload';

const MEGABYTE = 1024 * 1024;
export const DAILY_QUOTA_BYTES = {
  selfies: 50 * MEGABYTE,
  documents: 250 * MEGABYTE,
};
/** A file counts as at least this, which also bounds the number of files. */
const MIN_QUOTA_BYTES = 100 * 1024;
const QUOTA_RETRY_AFTER_SECONDS = 3600;
const LARGE_FILE_BYTES = 3 * MEGABYTE;

function selectQueue({ queues }: Context, upload: InspectedUpload) {
  if (isPreparedSelfie(upload)) {
    return queues.selfies;
  }
  return isLargePhoto(upload) || upload.file.length > LARGE_FILE_BYTES
    ? queues.largeFiles
    : queues.documents;
}

async function saveUpload(
  { db, clock, mediaStore }: Context,
  employeeId: string,
  upload: InspectedUpload,
): Promise<Media> {
  const { kind, image } = upload;
  const content = await sanitizeUpload(upload);
  const media: Media = image
    ? { path: `${randomUUID()}.jpg`, mime: 'image/jpeg' }
    : { path: `${randomUUID()}.pdf`, mime: 'application/pdf' };
  const quotaName = kind === 'selfie' ? 'selfies' : 'documents';

  // The row goes first, so that the cleanup of unattached uploads finds every
  // file. Nobody learns the path unless both steps succeed.
  const isInserted = await insertMediaWithinQuota(
    db,
    {
      ...media,
      kind,
      employeeId,
      digest:
        kind === 'receipt'
          ? createHash('sha256').update(content).digest()
          : null,
      quotaBytes: Math.max(content.length, MIN_QUOTA_BYTES),
      createdAt: new Date(clock.now()),
    },
    DAILY_QUOTA_BYTES[quotaName],
  );
  if (!isInserted) {
    throw new ServiceError(
      429,
      'upload_quota_exceeded',
      `An employee can upload ${DAILY_QUOTA_BYTES[quotaName] / MEGABYTE} MB of ${quotaName} in 24 hours.`,
      { retryAfterSeconds: QUOTA_RETRY_AFTER_SECONDS },
    );
  }
  await mediaStore.saveFile(media.path, content).catch(async cause => {
    // Otherwise retries against a full disk would use up the quota.
    await deleteMediaRows(db, [media.path]);
    throw createStorageError(cause);
  });
  return media;
}

export async function storeMedia(
  context: Context,
  actor: EmployeeActor,
  kind: MediaKind,
  file: UploadedFile,
): Promise<Media> {
  if (kind !== 'id_doc') {
    assertApproved(actor);
  }
  // A selfie can belong to a punch that was recorded before the last day ended.
  if (kind !== 'selfie') {
    assertNotLeaver(actor);
  }
  const upload = await inspectUpload(file, kind);
  return selectQueue(context, upload).runTask(actor.employeeId, () =>
    saveUpload(context, actor.employeeId, upload),
  );
}

export async function readMedia(context: Context, actor: Actor, path: string) {
  const media = requireRecord(
    await findVisibleMedia(context.db, actor, path),
    'file',
  );
  const content = await context.mediaStore.openFile(media.path).catch(cause => {
    throw createStorageError(cause);
  });
  return { mime: media.mime, content };
}
