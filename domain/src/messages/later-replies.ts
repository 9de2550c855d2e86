import type { Message } from './schemas';

/** The admin's replies that came after `lastReadId`. `messages` are newest first. */
export function countLaterReplies(messages: Message[], lastReadId?: string) {
  const replies = messages.filter(message => message.author_role === 'admin');
  const index = replies.findIndex(({ id }) => !lastReadId || id === lastReadId);
  return index === -1 ? replies.length : index;
}
