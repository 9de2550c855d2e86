import { mediaAdminEndpoints } from '@muster/domain/media/admin-endpoints';
import { defineRoutes } from '../../core/http/route';
import { readMedia } from './service';

export const mediaAdminRoutes = defineRoutes(mediaAdminEndpoints, {
  downloadMedia: ({ context, actor, params }) =>
    readMedia(context, actor, params.path),
});
