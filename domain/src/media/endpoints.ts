import { z } from 'zod';
import { defineEndpoint } from '../api/endpoint';
import {
  MAX_MEDIA_BYTES,
  STORED_MIME_TYPES,
  mediaKindSchema,
  mediaPathSchema,
  mediaSchema,
} from './schemas';

export const mediaEndpoints = {
  uploadMedia: defineEndpoint({
    method: 'POST',
    path: '/media',
    summary: 'Upload a selfie, an ID photo or a receipt',
    access: 'employee',
    admitsLeavers: true,
    body: z.object({ kind: mediaKindSchema }),
    upload: { maxBytes: MAX_MEDIA_BYTES },
    response: mediaSchema,
    status: 201,
  }),
  downloadMedia: defineEndpoint({
    method: 'GET',
    path: '/media/:path',
    summary: "Download one of the employee's own uploads",
    access: 'employee',
    admitsLeavers: true,
    params: z.object({ path: mediaPathSchema }),
    download: { mimeTypes: STORED_MIME_TYPES },
  }),
};
