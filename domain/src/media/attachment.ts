import { z } from 'zod';

/** A form's file: an upload on the server, or a file on the phone. */
export const attachmentSchema = z.object({
  location: z.enum(['server', 'phone']),
  path: z.string(),
  /** Empty for an upload, whose name the server does not keep. */
  name: z.string(),
  mime: z.string(),
});

export type Attachment = z.infer<typeof attachmentSchema>;

export function toServerAttachment(
  path: string,
  mime = 'image/jpeg',
): Attachment {
  return { location: 'server', path, name: '', mime };
}
