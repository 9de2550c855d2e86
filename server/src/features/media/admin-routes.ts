import { mediaAdminEndpoints } from '@muster/domain/media/admin-endpoints';
import { defineRoute } from '../../core/http/route';
import { readMedia } from './service';

export const mediaAdminRoutes = [
  defineRoute(mediaAdminEndpoints.downloadMedia, ({ context, actor, params }) =>
    readMedia(context, actor, params.path),
  ),
];
