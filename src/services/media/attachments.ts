import type { Attachment } from '@muster/domain/media/attachment';
import { mediaEndpoints } from '@muster/domain/media/endpoints';
import type { Media, MediaKind } from '@muster/domain/media/schemas';
import type { Query } from '@tanstack/query-core';
import { v4 as createUuid } from 'uuid';
import { DRAFT_DIRECTORY } from '../../constants/files';
import type { Files } from '../../device/files';
import type { PickedFile } from '../../device/pickers';
import { getErrorCode } from '../../utils/error-code';
import { assertOnline } from '../http/api-error';
import { buildQueryKey } from '../queries/query-key';
import type { Services } from '../types';

const buildUploadKey = ({ path }: Attachment) =>
  buildQueryKey('/media', { path });

/** The key under which the query cache holds an upload's progress, from 0 to 1. */
export const buildProgressKey = ({ path }: Attachment) => ['progress', path];

/** Copies a picker's file, which the system may delete. */
export async function importAttachment(
  files: Files,
  { uri, name, mime }: Omit<PickedFile, 'sizeBytes'>,
): Promise<Attachment> {
  // iOS appends ".png" to a local image URI that has no extension.
  const path = `${DRAFT_DIRECTORY}/${createUuid()}.${mime.split('/')[1]}`;
  await files.importFile(uri, path);
  return { location: 'phone', path, name, mime };
}

/**
 * An upload as a query, so that it runs once, outlives its screen and a restart,
 * and is retried on a reconnect.
 */
export function buildUploadQuery(
  { device, http, queryClient }: Services,
  kind: MediaKind,
  attachment: Attachment,
) {
  async function uploadFile(): Promise<Pick<Attachment, 'path' | 'mime'>> {
    assertOnline(device.network);
    return http.upload(
      mediaEndpoints.uploadMedia,
      { kind },
      attachment,
      progress =>
        queryClient.setQueryData(buildProgressKey(attachment), progress),
    );
  }

  return {
    queryKey: buildUploadKey(attachment),
    queryFn: uploadFile,
    initialData: attachment.location === 'server' ? attachment : undefined,
    staleTime: ({ state }: Pick<Query, 'state'>) =>
      state.data ? ('static' as const) : 0,
    retry: false,
  };
}

/** Undefined until `attachment` is uploaded. */
export function getUploadPath(
  { queryClient }: Services,
  attachment: Attachment,
) {
  return attachment.location === 'server'
    ? attachment.path
    : queryClient.getQueryData<Media>(buildUploadKey(attachment))?.path;
}

/** Finishes the uploads of `attachments`, and calls `send` with their paths. */
export async function sendWithUploads<Result>(
  services: Services,
  kind: MediaKind,
  attachments: Attachment[],
  send: (paths: string[]) => Promise<Result>,
): Promise<Result> {
  const { queryClient } = services;
  const uploads = attachments.map(file =>
    buildUploadQuery(services, kind, file),
  );

  async function uploadAndSend() {
    const results = await Promise.all(
      uploads.map(upload => queryClient.fetchQuery(upload)),
    );
    return send(results.map(({ path }) => path));
  }

  try {
    return await uploadAndSend();
  } catch (error) {
    if (getErrorCode(error) !== `unknown_${kind}`) {
      throw error;
    }
    // The server deletes an upload that stays unattached for too long.
    uploads.forEach(({ queryKey }) => queryClient.resetQueries({ queryKey }));
    return uploadAndSend();
  }
}
