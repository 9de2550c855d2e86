import { mediaEndpoints } from '@muster/domain/media/endpoints';
import { defineRoutes } from '../../core/http/route';
import { readMedia, storeMedia } from './service';

export const mediaRoutes = defineRoutes(mediaEndpoints, {
  uploadMedia: ({ context, actor, body, file }) =>
    storeMedia(context, actor, body.kind, file),
  downloadMedia: ({ context, actor, params }) =>
    readMedia(context, actor, params.path),
});
