import { defineEndpoint } from '../api/endpoint';
import { mediaEndpoints } from './endpoints';

export const mediaAdminEndpoints = {
  downloadMedia: defineEndpoint({
    ...mediaEndpoints.downloadMedia,
    path: '/admin/media/:path',
    summary: "Download an upload of one of the company's employees",
    access: 'admin',
  }),
};
