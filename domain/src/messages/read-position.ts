import { z } from 'zod';
import { idSchema } from '../api/fields';
import type { Message } from './schemas';

export const readPositionSchema = z.object({
  /** The newest reply that was read or, before any, the thread. Omitted, all were read. */
  last_read_id: idSchema.optional(),
});

/** The admin's replies that came after `lastReadId`. `messages` are newest first. */
export function countLaterReplies(messages: Message[], lastReadId?: string) {
  const replies = messages.filter(message => message.author_role === 'admin');
  const index = replies.findIndex(({ id }) => !lastReadId || id === lastReadId);
  return index === -1 ? replies.length : index;
}
