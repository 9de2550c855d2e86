import { mediaEndpoints } from '@muster/domain/media/endpoints';
import { defineRoute } from '../../core/http/route';
import { readMedia, storeMedia } from './service';

export const mediaRoutes = [
  defineRoute(mediaEndpoints.uploadMedia, ({ context, actor, body, file }) =>
    storeMedia(context, actor, body.kind, file),
  ),
  defineRoute(mediaEndpoints.downloadMedia, ({ context, actor, params }) =>
    readMedia(context, actor, params.path),
  ),
];
