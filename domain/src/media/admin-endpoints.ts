import { toAdminEndpoint } from '../api/endpoint';
import { mediaEndpoints } from './endpoints';

export const mediaAdminEndpoints = {
  downloadMedia: toAdminEndpoint({
    ...mediaEndpoints.downloadMedia,
    summary: "Download an upload of one of the company's employees",
  }),
};
