import { z } from 'zod';

export const MAX_MEDIA_BYTES = 10 * 1024 * 1024;

const PHOTO_MIME_TYPES = ['image/jpeg', 'image/png', 'image/webp'];

export const mediaKindSchema = z.enum(['selfie', 'id_doc', 'receipt']);

export type MediaKind = z.infer<typeof mediaKindSchema>;

export const ACCEPTED_MIME_TYPES: Record<MediaKind, string[]> = {
  selfie: PHOTO_MIME_TYPES,
  id_doc: PHOTO_MIME_TYPES,
  receipt: [...PHOTO_MIME_TYPES, 'application/pdf'],
};

/** Every photo is re-encoded as JPEG. */
export const STORED_MIME_TYPES = ['image/jpeg', 'application/pdf'] as const;

export const mediaPathSchema = z.string().regex(/^[\w./-]{1,200}$/);

export const mediaSchema = z
  .object({ path: mediaPathSchema, mime: z.enum(STORED_MIME_TYPES) })
  .meta({ id: 'Media' });

export type Media = z.infer<typeof mediaSchema>;
